import type { SlotDates } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ListRow, Loaded, Notice, SkeletonText, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';

interface ChangeImpactProps extends SlotDates {
  slotId: string;
  /** These are new dates, and not only the departure's own. */
  moves?: boolean;
}

/** Whom a change to a departure would reach, and whose documents would fail. */
export function ChangeImpact({ slotId: id, startDate, endDate, moves }: ChangeImpactProps): ReactElement {
  const { t } = useTranslation(['departureChanges', 'catalog']);
  const isAdmin = useUser()?.role === 'admin';
  const [listing, setListing] = useState(false);
  return (
    <Loaded
      query={useApiQuery('previewDepartureChange', { id, startDate, endDate }, { staleTime: 0 })}
      skeleton={<SkeletonText />}
    >
      {({ people, orders, holds, needsAdmin, obstacle }) => {
        const refusal = moves && (obstacle ?? (!isAdmin && needsAdmin));
        if (refusal) return <Notice tone="wrong" body={t(`cannot.${refusal}`)} />;
        const office = people.filter(({ orderCode }) => !orderCode).length;
        const failing = people.flatMap((person) => person.failing.map((fault) => ({ ...person, ...fault })));
        const reach = [
          orders + holds > 0 && t(moves ? 'impact.moved' : 'impact.revised', { count: orders + holds }),
          office > 0 && t('impact.office', { count: office }),
        ];
        return (
          <>
            <Notice
              icon="people"
              title={t('impact.people', { count: people.length })}
              body={reach.filter(Boolean).join(' ')}
            />
            {listing ? (
              <Text variant="small">{people.map(({ name }) => name).join(', ')}</Text>
            ) : (
              people.length > 0 && <Button variant="link" label={t('impact.who')} onPress={() => setListing(true)} />
            )}
            {moves && people.length > 0 && (
              <Notice
                flat
                tone={failing.length > 0 ? 'waiting' : 'good'}
                body={failing.length > 0 ? t('impact.failing', { count: failing.length }) : t('impact.allLast')}
              />
            )}
            {moves && failing.length > 0 && (
              <CardList>
                {failing.map((fault) => (
                  <ListRow
                    key={fault.id + fault.type}
                    title={dotted(fault.name, fault.orderCode)}
                    subtitle={dotted(
                      t('impact.mustLast', {
                        document: t(`catalog:documents.${fault.type}`),
                        date: formatDate(fault.validUntil),
                      }),
                      fault.already && t('impact.already'),
                    )}
                  />
                ))}
              </CardList>
            )}
          </>
        );
      }}
    </Loaded>
  );
}
