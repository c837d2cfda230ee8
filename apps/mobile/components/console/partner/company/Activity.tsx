import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreButton } from '@/components/console/MoreButton';
import { Avatar, CardList, ListRow, Loaded, Section, SkeletonRows } from '@/components/ui';
import { useApiList } from '@/hooks/use-api';
import { formatDay, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';

const ACTS_AT_ONCE = 8;

export function Activity(): ReactElement {
  const { t } = useTranslation('company');
  const query = useApiList('listCompanyActs', { limit: ACTS_AT_ONCE }, { staleTime: 0 });
  const acts: Record<string, string | undefined> = t('acts', { returnObjects: true });
  return (
    <Section title={t('activity')} hint={t('activityHint')}>
      <Loaded query={query} skeleton={<SkeletonRows count={3} />}>
        {({ items }) => (
          <CardList>
            {items.map(({ id, action, actorName, title, startDate, at }) => (
              <ListRow
                key={id}
                leading={<Avatar name={actorName} />}
                title={acts[action] ?? t('otherAct')}
                subtitle={[
                  dotted(title, startDate && formatDay(startDate)),
                  dotted(actorName || t('formerStaff'), formatMoment(at)),
                ]
                  .join('\n')
                  .trim()}
              />
            ))}
            {items.length === 0 && <ListRow icon="time" title={t('noActivity')} />}
          </CardList>
        )}
      </Loaded>
      <MoreButton query={query} />
    </Section>
  );
}
