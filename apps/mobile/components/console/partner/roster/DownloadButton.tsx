import { type RosterDownload, rosterDownloads } from '@sesafar/contract';
import { hasVisaDesk, PDF, XLSX, ZIP } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, type IconName, ListRow, Sheet } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { formatDate } from '@/lib/dates';
import { whenOnline } from '@/lib/when-online';
import type { RosterProps } from './open-roster';

const kinds: Record<RosterDownload, { icon: IconName; mediaType: string }> = {
  flight: { icon: 'airplane', mediaType: XLSX },
  rooming: { icon: 'bed', mediaType: XLSX },
  siskopatuh: { icon: 'business', mediaType: XLSX },
  cards: { icon: 'id-card', mediaType: PDF },
  copies: { icon: 'documents', mediaType: ZIP },
};

export function DownloadButton({ roster: { departure, people, hotels } }: RosterProps): ReactElement {
  const { t } = useTranslation('roster', { keyPrefix: 'downloads' });
  const saving = useSaveFile();
  const [open, setOpen] = useState(false);
  const copies = people.flatMap((person) => person.copies).length;
  const isTrip = hotels.length > 0;
  const offered = {
    flight: true,
    rooming: isTrip,
    siskopatuh: hasVisaDesk(departure.category),
    cards: isTrip,
    copies: true,
  };

  function download(kind: RosterDownload): void {
    setOpen(false);
    saving.mutate({
      title: `${t(`names.${kind}`)} ${departure.title} ${formatDate(departure.startDate)}`,
      mediaType: kinds[kind].mediaType,
      download: (api) => api.getRosterDownload({ id: departure.id, kind }),
    });
  }

  const drawRow = (kind: RosterDownload): ReactElement => {
    const isEmpty = kind === 'copies' && copies === 0;
    return (
      <ListRow
        key={kind}
        icon={kinds[kind].icon}
        title={t(`names.${kind}`)}
        subtitle={isEmpty ? t('noCopies') : t(`hints.${kind}`, { copies })}
        onPress={isEmpty ? undefined : () => download(kind)}
      />
    );
  };

  return (
    <>
      <Button
        small
        variant="outline"
        icon="download"
        label={t('action')}
        busy={saving.isPending}
        disabled={people.length === 0}
        onPress={whenOnline(() => setOpen(true))}
      />
      <Sheet visible={open} title={t('action')} onClose={() => setOpen(false)}>
        <CardList>{rosterDownloads.filter((kind) => offered[kind]).map(drawRow)}</CardList>
      </Sheet>
    </>
  );
}
