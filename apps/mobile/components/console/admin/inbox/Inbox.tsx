import type { Conversation, Paged } from '@sesafar/contract';
import { type InboxView, inboxViews } from '@sesafar/rules';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queuePlaces } from '@/components/console/admin/queue-places';
import { ConsoleList } from '@/components/console/ConsoleList';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { ConversationCard } from '@/components/support/conversation/ConversationCard';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { nameAccount, withCount } from '@/lib/console/admin/admin-words';
import { InboxTags } from './InboxTags';

/** Which of the team's conversations are listed, kept in the link. */
export function useInboxView(): [InboxView, (view: InboxView | undefined) => void] {
  const [view = 'open', setView] = useLinkedChoice('show', inboxViews);
  return [view, setView];
}

interface InboxProps<Item> {
  kind: 'chats' | 'tickets';
  query: UseInfiniteQueryResult<Paged<Item>>;
  previewOf: (item: Item) => string;
  /** `goOn` opens the next in the list. */
  renderDetail: (id: string, goOn: () => void) => ReactNode;
}

/** The team's chats or tickets, beside the one that is open. */
export function Inbox<Item extends Conversation>({
  kind,
  query,
  previewOf,
  renderDetail,
}: InboxProps<Item>): ReactElement {
  const { t } = useTranslation('inbox');
  const [view, setView] = useInboxView();
  const waiting = useQueues().data?.[kind];
  const nextAfter = (openId: string): string | undefined =>
    query.data?.items.find(({ id, state }) => id !== openId && state === 'open')?.id;

  return (
    <ConsoleList
      title={t(`${kind}.title`)}
      detailTitle={t(`${kind}.one`)}
      icon={queuePlaces[kind].icon}
      query={query}
      filters={
        <ViewChips
          views={inboxViews}
          labelOf={(name) => withCount(t(`views.${name}`), name === 'open' && waiting)}
          value={view}
          onChange={setView}
        />
      }
      empty={t(`empty.${view}`, { returnObjects: true })}
      // Opening one tells its writer that it was read.
      placeholder={{ title: t(`${kind}.choose`), body: t('chooseHint') }}
      renderItem={(item, choice) => (
        <ConversationCard
          {...choice}
          title={nameAccount(item.user)}
          preview={previewOf(item)}
          at={item.since}
          unread={item.unread}
        >
          <InboxTags conversation={item} />
        </ConversationCard>
      )}
      renderDetail={(id, choose) => renderDetail(id, () => choose(nextAfter(id)))}
    />
  );
}
