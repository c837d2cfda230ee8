import type { Conversation, Paged } from '@sesafar/contract';
import { type InboxView, inboxViews } from '@sesafar/rules';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminSections } from '@/components/admin/use-admin-sections';
import { ConsoleSplit } from '@/components/console/ConsoleSplit';
import { useChosen } from '@/components/console/use-chosen';
import { ConversationCard } from '@/components/conversation/ConversationCard';
import { ChoiceChips, EmptyState, PagedList } from '@/components/ui';
import { useQueues } from '@/hooks/use-admin';
import { nameAccount, withCount } from '@/lib/admin-words';
import { InboxTags } from './InboxTags';

interface InboxProps<Item> {
  kind: 'chats' | 'tickets';
  query: UseInfiniteQueryResult<Paged<Item>>;
  view: InboxView;
  onView: (view: InboxView) => void;
  previewOf: (item: Item) => string;
  /** `goOn` opens the next in the list. */
  renderDetail: (id: string, goOn: () => void) => ReactNode;
}

/** The team's chats or tickets, beside the one that is open. */
export function Inbox<Item extends Conversation>({
  kind,
  query,
  view,
  onView,
  previewOf,
  renderDetail,
}: InboxProps<Item>): ReactElement {
  const { t } = useTranslation('inbox');
  const [chosenId, choose] = useChosen();
  const waiting = useQueues().data?.[kind];
  const goOn = (): void => choose(query.data?.items.find(({ id, state }) => id !== chosenId && state === 'open')?.id);
  return (
    <ConsoleSplit
      sections={useAdminSections()}
      title={t(`${kind}.title`)}
      query={query}
      list={
        <PagedList
          query={query}
          gap="sm"
          header={
            <ChoiceChips
              scroll
              label={t('show')}
              options={inboxViews.map((value) => ({
                value,
                label: withCount(t(`views.${value}`), value === 'open' && waiting),
              }))}
              value={view}
              onChange={onView}
            />
          }
          empty={<EmptyState icon="checkmark-done" title={t(`empty.${view}.title`)} body={t(`empty.${view}.body`)} />}
          renderItem={(item) => (
            <ConversationCard
              title={nameAccount(item.user)}
              preview={previewOf(item)}
              at={item.since}
              unread={item.unread}
              chosen={item.id === chosenId}
              onPress={() => choose(item.id)}
            >
              <InboxTags conversation={item} />
            </ConversationCard>
          )}
        />
      }
      detail={chosenId && renderDetail(chosenId, goOn)}
      detailTitle={t(`${kind}.one`)}
      placeholder={
        <EmptyState
          icon={kind === 'chats' ? 'chatbubbles-outline' : 'help-buoy-outline'}
          title={t(`${kind}.choose`)}
          body={t('chooseHint')}
        />
      }
    />
  );
}
