import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/console/ConsolePage';
import { Button, EmptyState, Loaded, Section, TwoPanes } from '@/components/ui';
import { useBroadcasts } from '@/hooks/console/admin/use-broadcasts';
import { BroadcastCard } from './BroadcastCard';
import { BroadcastForm } from './BroadcastForm';

export function Broadcasts(): ReactElement {
  const { t } = useTranslation('broadcast');
  const history = useBroadcasts();

  return (
    <ConsolePage title={t('title')} query={history}>
      <TwoPanes
        lead={
          <Section title={t('new')}>
            <BroadcastForm />
          </Section>
        }
      >
        <Section title={t('history')}>
          <Loaded query={history}>
            {({ items }) =>
              items.length > 0 ? (
                items.map((item) => <BroadcastCard key={item.id} broadcast={item} />)
              ) : (
                <EmptyState icon="megaphone-outline" title={t('empty.title')} body={t('empty.body')} />
              )
            }
          </Loaded>
          {history.hasNextPage && (
            <Button
              variant="outline"
              label={t('older')}
              busy={history.isFetchingNextPage}
              onPress={() => void history.fetchNextPage()}
            />
          )}
        </Section>
      </TwoPanes>
    </ConsolePage>
  );
}
