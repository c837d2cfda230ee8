import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/use-online';
import { formatDateTime } from '@/lib/dates';
import { Button } from './Button';
import { ContentWidth } from './ContentWidth';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import type { QueryState } from './query-state';
import { Text } from './Text';

/** Says that what is on screen may be old, and how old. */
export function OfflineBanner({ query }: { query?: QueryState }): ReactElement | null {
  const { t } = useTranslation('kit');
  const online = useOnline();
  // With nothing saved, the page's body already says why it is empty.
  if (query && query.data === undefined) return null;
  if (online && !query?.error) return null;
  return (
    <Column role="status" ground="waitingGround">
      <ContentWidth paddingX="lg" paddingY="sm">
        <Row gap="md">
          <Icon name="cloud-offline" tone="waiting" />
          <Column grow gap="none">
            <Text variant="label" tone="waiting">
              {t(online ? 'notRefreshed' : 'offline.title')}
            </Text>
            {query?.dataUpdatedAt ? (
              <Text variant="caption" tone="waiting">
                {t('savedAt', { when: formatDateTime(query.dataUpdatedAt) })}
              </Text>
            ) : null}
          </Column>
          {online && query && (
            <Button
              variant="link"
              label={t('retry')}
              busy={query.fetchStatus === 'fetching'}
              onPress={() => void query.refetch()}
            />
          )}
        </Row>
      </ContentWidth>
    </Column>
  );
}
