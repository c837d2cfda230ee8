import type { BookedDeparture } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '@/components/console/use-filters';
import { MoreButton } from '@/components/console/MoreButton';
import { CardList, EmptyState, ListRow, Loaded, SearchField, Sheet } from '@/components/ui';
import { useAdminList } from '@/hooks/console/admin/use-admin';
import { formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';

interface DepartureSheetProps {
  onChoose: (departure: BookedDeparture) => void;
  onClose: () => void;
}

export function DepartureSheet({ onChoose, onClose }: DepartureSheetProps): ReactElement {
  const { t } = useTranslation('broadcast', { keyPrefix: 'departure' });
  const [q, search] = useSearch();
  const query = useAdminList('listBookedDepartures', { q });
  return (
    <Sheet visible tall title={t('choose')} onClose={onClose}>
      <SearchField label={t('search')} {...search} />
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="airplane" {...t('none', { returnObjects: true })} />
          ) : (
            <CardList>
              {items.map((departure) => (
                <ListRow
                  key={departure.id}
                  title={departure.title}
                  subtitle={dotted(formatDayRange(departure.startDate, departure.endDate), departure.partnerName)}
                  onPress={() => onChoose(departure)}
                />
              ))}
            </CardList>
          )
        }
      </Loaded>
      <MoreButton query={query} />
    </Sheet>
  );
}
