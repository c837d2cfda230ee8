import type { QueuedDocument } from '@sesafar/contract';
import { dayInRiyadh, daysBetween, MINUTE_MS, type DocumentState } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleSplit } from '@/components/console/ConsoleSplit';
import { DetailPane } from '@/components/console/DetailPane';
import { ItemCard } from '@/components/console/ItemCard';
import { EmptyState, Loaded, PagedList, Tag, Text, useWide } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatElapsed } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { DecidedPane, DocumentPane } from './DocumentPane';
import { holderOf, kindOf } from './queued-file';
import { useDocumentQueue } from './use-document-queue';

const URGENT_DAYS = 7;
const SOON_DAYS = 30;

function DepartureTag({ trip, now }: Pick<QueuedDocument, 'trip'> & { now: number }): ReactElement {
  const { t } = useTranslation('verification');
  if (!trip) return <Tag label={t('noOrder')} />;
  const days = daysBetween(dayInRiyadh(new Date(now)), trip.startDate);
  const tone = days <= URGENT_DAYS ? 'wrong' : days <= SOON_DAYS ? 'waiting' : 'neutral';
  return <Tag tone={tone} label={days > 0 ? t('leavesIn', { count: days }) : t('neededNow')} />;
}

interface DocumentQueueProps {
  title: string;
  filters: ReactNode;
  state: DocumentState;
  q: string | undefined;
}

export function DocumentQueue({ title, filters, state, q }: DocumentQueueProps): ReactElement {
  const { t } = useTranslation(['verification', 'consoles']);
  const now = useServerNow(MINUTE_MS);
  const { query, waiting, id, current, next, choose, onDecided } = useDocumentQueue(state, q);
  const undecided = state === 'uploaded';
  const Pane = undecided ? DocumentPane : DecidedPane;
  const nothing = t(q ? 'consoles:noMatch' : undecided ? 'empty' : 'noneDecided', { returnObjects: true });
  const cleared = <EmptyState icon={q ? 'search' : 'checkmark-done'} {...nothing} />;
  const saysSoBeside = useWide() && !id && query.data && waiting.length === 0;

  const list = (
    <PagedList
      query={{ ...query, data: query.data && { items: waiting } }}
      gap="sm"
      header={
        <>
          {filters}
          {undecided && waiting.length > 0 && (
            <Text variant="caption" tone="muted">
              {t('order')}
            </Text>
          )}
        </>
      }
      empty={!saysSoBeside && cleared}
      renderItem={(document) => (
        <ItemCard
          title={holderOf(document)}
          caption={dotted(kindOf(document), formatElapsed(now - Date.parse(document.createdAt)))}
          trailing={<DepartureTag trip={document.trip} now={now} />}
          chosen={document.id === id}
          onPress={() => choose(document.id)}
        />
      )}
    />
  );
  const gone = (
    <DetailPane centred>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="swap-horizontal"
            title={t('gone.title')}
            body={t('gone.body')}
            action={next && { label: t('gone.action'), onPress: () => choose(next.id) }}
          />
        )}
      </Loaded>
    </DetailPane>
  );
  return (
    <ConsoleSplit
      title={title}
      query={query}
      list={list}
      detail={id && (current ? <Pane document={current} next={next} onDecided={onDecided} /> : gone)}
      detailHeader={{ title: current ? kindOf(current) : title }}
      placeholder={
        saysSoBeside
          ? cleared
          : !undecided && <EmptyState icon="document-text" {...t('choose', { returnObjects: true })} />
      }
    />
  );
}
