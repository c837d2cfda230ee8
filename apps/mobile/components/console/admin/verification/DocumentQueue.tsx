import type { QueuedDocument } from '@sesafar/contract';
import { dayInRiyadh, daysBetween, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleSplit } from '@/components/console/ConsoleSplit';
import { DetailPane } from '@/components/console/DetailPane';
import { ItemCard } from '@/components/console/ItemCard';
import { EmptyState, Loaded, PagedList, Tag, Text, useWide } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatElapsed } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { DocumentPane } from './DocumentPane';
import { holderOf } from './queued-file';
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

export function DocumentQueue({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation(['verification', 'catalog']);
  const now = useServerNow(MINUTE_MS);
  const { query, waiting, id, current, next, choose, onDecided } = useDocumentQueue();
  const cleared = <EmptyState icon="checkmark-done" title={t('empty.title')} body={t('empty.body')} />;
  const saysSoBeside = useWide() && !id && query.data && waiting.length === 0;

  const list = (
    <PagedList
      query={{ ...query, data: query.data && { items: waiting } }}
      gap="sm"
      header={
        <>
          {tabs}
          {waiting.length > 0 && (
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
          caption={dotted(t(`catalog:documents.${document.type}`), formatElapsed(now - Date.parse(document.createdAt)))}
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
      detail={id && (current ? <DocumentPane document={current} next={next} onDecided={onDecided} /> : gone)}
      detailHeader={{ title: current ? t(`catalog:documents.${current.type}`) : title }}
      placeholder={saysSoBeside && cleared}
    />
  );
}
