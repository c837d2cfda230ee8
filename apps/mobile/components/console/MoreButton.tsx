import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import type { MoreRows } from './table/Pager';

/** Ends a list that is one part of a page, and so cannot load as it scrolls. */
export function MoreButton({ query }: { query: MoreRows }): ReactElement | null {
  const { t } = useTranslation(['consoles', 'kit']);
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t(query.isFetchNextPageError ? 'kit:retry' : 'more')}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
