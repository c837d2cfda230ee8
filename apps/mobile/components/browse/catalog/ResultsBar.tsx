import { catalogSorts } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ChipRow, ChoiceSheet, RemovableChip, Row, Text } from '@/components/ui';
import type { CatalogControls } from '@/hooks/browse/use-catalog-view';
import { unset } from '@/lib/browse/catalog-link';
import { activeFilters } from '@/lib/browse/filter-labels';
import { stayFilters } from './StaySearch';

/** The filters in force, how many offerings pass them, and their order. */
export function ResultsBar({ view, change, total }: CatalogControls & { total: number | undefined }): ReactElement {
  const { t } = useTranslation('catalog');
  const [sorting, setSorting] = useState(false);
  const shownAbove = view.category === 'hotel' ? stayFilters : [];
  const filters = activeFilters({ ...view, ...unset(shownAbove) });
  const sorts = view.q ? (['match', ...catalogSorts] as const) : catalogSorts;
  const sortName = t(`sorts.${view.sort}`);
  return (
    <ChipRow>
      {filters.map(({ label, names }) => (
        <RemovableChip key={names.join()} label={label} onRemove={() => change(unset(names))} />
      ))}
      <Row wrap justify="between" style={styles.rest}>
        <Text variant="small" tone="muted" aria-live="polite">
          {total === undefined ? '' : t('count', { count: total })}
        </Text>
        <Button
          variant="plain"
          icon="swap-vertical"
          label={sortName}
          accessibilityLabel={`${t('sortBy')}: ${sortName}`}
          onPress={() => setSorting(true)}
        />
      </Row>
      <ChoiceSheet
        visible={sorting}
        onClose={() => setSorting(false)}
        label={t('sortBy')}
        options={sorts.map((value) => ({ value, label: t(`sorts.${value}`) }))}
        value={view.sort}
        onChange={(sort) => change({ sort })}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ rest: { flexGrow: 1, maxWidth: '100%' } });
