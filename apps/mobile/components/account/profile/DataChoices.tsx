import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow, Section, Spinner } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { whenOnline } from '@/lib/when-online';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function DataChoices(): ReactElement {
  const { t } = useTranslation('privacy');
  const [deleting, setDeleting] = useState(false);
  const saving = useSaveFile();
  return (
    <Section title={t('choices')}>
      <CardList>
        <ListRow
          icon="download"
          title={t('download.action')}
          subtitle={t('download.hint')}
          trailing={saving.isPending && <Spinner />}
          disabled={saving.isPending}
          onPress={() =>
            saving.mutate({
              title: t('download.fileName'),
              mediaType: 'application/json',
              download: (api) => api.downloadMyData(),
            })
          }
        />
        <ListRow
          icon="trash"
          tone="wrong"
          title={t('erase.action')}
          subtitle={t('erase.hint')}
          onPress={whenOnline(() => setDeleting(true))}
        />
      </CardList>
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Section>
  );
}
