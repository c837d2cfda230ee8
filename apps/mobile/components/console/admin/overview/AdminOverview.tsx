import { queueNames, type Queues } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { MINUTE_MS } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queuePlaces } from '@/components/console/admin/queue-places';
import { ConsolePage } from '@/components/console/ConsolePage';
import {
  Banner,
  Card,
  Column,
  Grid,
  IconDisc,
  IconText,
  Loaded,
  Row,
  Section,
  SkeletonRows,
  Text,
  useLargeText,
} from '@/components/ui';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { useServerNow } from '@/hooks/use-server-now';
import { formatWaiting } from '@/lib/console/admin/admin-words';
import { formatDayInFull, formatWeekday } from '@/lib/dates';
import { formatElapsed } from '@/lib/elapsed';
import { SalesTrend } from './SalesTrend';
import { SetUp } from './SetUp';

/** Each queue as it stands, the late ones first. */
function backlogOf(queues: Queues, now: number) {
  return queueNames
    .map((name) => {
      const { count, oldestAt } = queues[name];
      const waitedMs = oldestAt ? Math.max(1, now - Date.parse(oldestAt)) : 0;
      return { name, count, waitedMs, late: waitedMs > (queuePlaces[name].lateAfterMs ?? Infinity) };
    })
    .sort((one, other) => Number(other.late) - Number(one.late));
}

function QueueCard({ name, count, waitedMs, late }: ReturnType<typeof backlogOf>[number]): ReactElement {
  const { t } = useTranslation('admin');
  const { href, icon } = queuePlaces[name];
  return (
    <Card variant={late ? 'outlined' : 'hairline'} fill onPress={() => router.push(href)}>
      <Row grow gap="md">
        {!useLargeText() && <IconDisc icon={icon} />}
        <Column grow gap="xxs">
          <Text variant="label">{t(`queues.${name}`)}</Text>
          {waitedMs > 0 && (
            <IconText icon={late ? 'alert-circle' : 'time-outline'} tone={late ? 'wrong' : 'muted'}>
              {t('overview.oldest', { time: formatElapsed(waitedMs) })}
            </IconText>
          )}
        </Column>
        <Text variant="amount" tone={late ? 'wrong' : 'plain'}>
          {formatWaiting(count)}
        </Text>
      </Row>
    </Card>
  );
}

function ToDo({ queues }: { queues: Queues }): ReactElement {
  const { t } = useTranslation('admin');
  const now = useServerNow(MINUTE_MS);
  const all = backlogOf(queues, now);
  const waiting = all.filter(({ count }) => count > 0);
  const total = waiting.reduce((sum, { count }) => sum + count, 0);
  const longest = all.reduce((one, other) => (other.waitedMs > one.waitedMs ? other : one));
  const today = `${formatWeekday(now)}, ${formatDayInFull(now)}`;
  if (total === 0)
    return <Banner icon="checkmark-done" eyebrow={today} title={t('overview.clear')} body={t('overview.clearHint')} />;
  return (
    <>
      <Banner
        icon="speedometer"
        eyebrow={today}
        title={t('overview.waiting', { count: total, total: formatWaiting(total) })}
        body={
          longest.waitedMs > 0
            ? t('overview.longest', {
                queue: t(`queues.${longest.name}`).toLowerCase(),
                time: formatElapsed(longest.waitedMs),
              })
            : undefined
        }
      />
      <Section title={t('overview.todo')}>
        <Grid minItemWidth={widths.sideMenu} maxColumns={3}>
          {waiting.map((queue) => (
            <QueueCard key={queue.name} {...queue} />
          ))}
        </Grid>
        {waiting.length < all.length && (
          <IconText icon="checkmark-circle" iconTone="good">
            {t('overview.allClear')}
          </IconText>
        )}
      </Section>
    </>
  );
}

export function AdminOverview(): ReactElement {
  const query = useQueues();
  return (
    <ConsolePage query={query}>
      <Loaded query={query} skeleton={<SkeletonRows picture />}>
        {(queues) => <ToDo queues={queues} />}
      </Loaded>
      <SetUp />
      <SalesTrend />
    </ConsolePage>
  );
}
