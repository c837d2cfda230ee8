import type { Conversation, Paged } from '@sesafar/contract';
import { type ChatView } from '@sesafar/rules';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queuePlaces } from '@/components/console/admin/queue-places';
import { ConsoleList } from '@/components/console/ConsoleList';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { ConversationCard } from '@/components/support/conversation/ConversationCard';
import { SearchField } from '@/components/ui';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { nameAccount, withCount } from '@/lib/console/admin/admin-words';
import { dotted } from '@/lib/figures';
import { InboxTags } from './InboxTags';

interface InboxFilters<View> {
  kind: 'chats' | 'tickets';
  input: { view: View | 'open'; q: string | undefined };
  controls: ReactNode;
}

/** Which of the team's conversations are listed. A search looks through them all, so it puts the views away. */
export function useInboxFilters<View extends ChatView>(
  kind: 'chats' | 'tickets',
  views: readonly View[],
): InboxFilters<View> {
  const { t } = useTranslation('inbox');
  const [linked, setView] = useLinkedChoice<View | 'open'>('show', views);
  const view = linked ?? 'open';
  const [q, search] = useSearch();
  const waiting = useQueues().data?.[kind];
  const labelOf = (name: ChatView): string => withCount(t(`views.${name}`), name === 'open' && waiting);
  const controls = (
    <>
      <SearchField {...search} label={t(`${kind}.search`)} />
      {!q && <ViewChips<View | 'open'> views={views} labelOf={labelOf} value={view} onChange={setView} />}
    </>
  );
  return { kind, input: { view, q }, controls };
}

interface InboxProps<Item> {
  filters: InboxFilters<ChatView>;
  query: UseInfiniteQueryResult<Paged<Item>>;
  previewOf: (item: Item) => string;
  /** `goOn` opens the next in the list. */
  renderDetail: (id: string, goOn: () => void) => ReactNode;
}

/** The team's chats or tickets, beside the one that is open. */
export function Inbox<Item extends Conversation & { partnerName?: string | null }>({
  filters: {
    kind,
    input: { view, q },
    controls,
  },
  query,
  previewOf,
  renderDetail,
}: InboxProps<Item>): ReactElement {
  const { t } = useTranslation('inbox');
  const nextAfter = (openId: string): string | undefined =>
    query.data?.items.find(({ id, state, partnerName }) => id !== openId && state === 'open' && !partnerName)?.id;

  return (
    <ConsoleList
      title={t(`${kind}.title`)}
      detailTitle={t(`${kind}.one`)}
      icon={queuePlaces[kind].icon}
      query={query}
      filters={controls}
      searched={q}
      empty={t(`empty.${view}`, { returnObjects: true })}
      // Opening one tells its writer that it was read.
      placeholder={{ title: t(`${kind}.choose`), body: t('chooseHint') }}
      renderItem={(item, choice) => (
        <ConversationCard
          {...choice}
          title={dotted(nameAccount(item.user), item.partnerName)}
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
