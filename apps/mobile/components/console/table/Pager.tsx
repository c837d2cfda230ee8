import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Spinner, Text } from '@/components/ui';

const ROWS_A_PAGE = 50;

/** A list that the server gives by cursor. */
export interface MoreRows {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface Paging {
  from: number;
  to: number;
  total: number;
  more?: MoreRows;
  back?: () => void;
  on?: () => void;
}

/** A page starts where the last one ended, so one that the server gave short skips nothing. */
export function usePaging(total: number, listKey: string, more?: MoreRows): Paging {
  const [turned, setTurned] = useState({ listKey, starts: [] as number[] });
  if (turned.listKey !== listKey) setTurned({ listKey, starts: [] });
  const starts = turned.starts.filter((start) => start < total);
  const from = starts.at(-1) ?? 0;
  const to = Math.min(total, from + ROWS_A_PAGE);

  function on(): void {
    setTurned({ listKey, starts: [...starts, to] });
    if (more?.hasNextPage && to + ROWS_A_PAGE > total) void more.fetchNextPage();
  }

  return {
    from,
    to,
    total,
    more,
    back: from > 0 ? () => setTurned({ listKey, starts: starts.slice(0, -1) }) : undefined,
    on: to < total || more?.hasNextPage ? on : undefined,
  };
}

export function Pager({ from, to, total, more, back, on }: Paging): ReactElement | null {
  const { t } = useTranslation(['table', 'kit']);
  if (!back && !on) return null;
  return (
    <Row justify="end">
      {more?.isFetchingNextPage ? (
        <Spinner size="sm" />
      ) : (
        more?.isFetchNextPageError && (
          <Text role="alert" variant="small" tone="wrong">
            {t('kit:moreFailed')}
          </Text>
        )
      )}
      <Text variant="small" tone="muted" aria-live="polite">
        {t(more?.hasNextPage ? 'rows' : 'rowsOf', { from: from + 1, to, total })}
      </Text>
      <IconButton icon="chevron-back" size="md" label={t('previous')} disabled={!back} onPress={() => back?.()} />
      <IconButton
        icon="chevron-forward"
        size="md"
        label={t('next')}
        disabled={!on || more?.isFetchingNextPage}
        onPress={() => on?.()}
      />
    </Row>
  );
}
