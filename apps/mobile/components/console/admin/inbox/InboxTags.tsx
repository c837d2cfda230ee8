import type { Conversation } from '@sesafar/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText, type Signal, Tag } from '@/components/ui';
import { useTeamNames } from '@/hooks/support/use-support';
import { useServerNow } from '@/hooks/use-server-now';
import { formatElapsed } from '@/lib/elapsed';

function toneOf(waitedMs: number): Signal {
  if (waitedMs >= DAY_MS) return 'wrong';
  return waitedMs >= HOUR_MS ? 'waiting' : 'neutral';
}

export function InboxTags({
  conversation: { state, since, order, assigneeId, abroad },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('inbox');
  const waitedMs = useServerNow(MINUTE_MS) - Date.parse(since);
  const assignee = useTeamNames().get(assigneeId ?? '');
  return (
    <>
      {abroad && <Tag tone="solid" icon="airplane" label={t('abroad')} />}
      {state === 'open' && <Tag tone={toneOf(waitedMs)} label={t('waiting', { time: formatElapsed(waitedMs) })} />}
      {order && (
        <IconText icon="receipt-outline" variant="caption" tone="muted">
          {order.code}
        </IconText>
      )}
      {assignee && (
        <IconText icon="person-outline" variant="caption" tone="muted">
          {assignee}
        </IconText>
      )}
    </>
  );
}
