import { MAX_PAGE_SIZE } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcements } from '@/components/console/partner/departures/Announcements';
import { CardList, Column, ListRow, Loaded, Section, SkeletonRows, Text } from '@/components/ui';
import { useApiList } from '@/hooks/use-api';
import { useWholeList } from '@/hooks/use-whole-list';
import { formatDateRange, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import type { RosterProps } from './open-roster';

/** What the departure's pilgrims have been told: its announcements, and each move and revision. */
export function Notices({ roster: { departure } }: RosterProps): ReactElement {
  const { t } = useTranslation(['departureChanges', 'roster']);
  const query = useWholeList(useApiList('listDepartureChanges', { id: departure.id, limit: MAX_PAGE_SIZE }));
  return (
    <Column gap="xl" paddingY="sm">
      <Announcements departure={departure} />
      <Section title={t('history.title')} hint={query.data?.length === 0 ? t('history.none') : undefined}>
        <Loaded query={query} skeleton={<SkeletonRows count={1} />}>
          {(changes) =>
            changes.length > 0 && (
              <CardList>
                {changes.map(({ id, dates, note, actorName, people, at }) => (
                  <ListRow
                    key={id}
                    icon={dates ? 'calendar' : 'bed'}
                    title={
                      dates
                        ? t('history.moved', {
                            from: formatDateRange(dates.from.startDate, dates.from.endDate),
                            to: formatDateRange(dates.to.startDate, dates.to.endDate),
                          })
                        : t('history.revised')
                    }
                    subtitle={dotted(
                      formatMoment(at),
                      actorName ?? t('history.team'),
                      t('roster:people', { count: people }),
                    )}
                  >
                    <Text variant="small">{note}</Text>
                  </ListRow>
                ))}
              </CardList>
            )
          }
        </Loaded>
      </Section>
    </Column>
  );
}
