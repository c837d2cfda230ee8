import { catalogFilters, MAX_SEARCH_LENGTH } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { categories } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Card, ChoiceChips, Column, Icon, Row, SearchField, Tag, Text, useWide } from '@/components/ui';
import type { CatalogControls } from '@/hooks/browse/use-catalog-view';
import { switchCategory, type Narrowing } from '@/lib/browse/catalog-link';
import { activeFilters } from '@/lib/browse/filter-labels';
import { FilterDrawer } from './FilterDrawer';
import { Folding } from './Folding';

const SEARCH_AFTER_MS = 300;

function CatalogSearch({ view, change }: CatalogControls): ReactElement {
  const { t } = useTranslation('catalog');
  const { q = '' } = view;
  const [typed, setTyped] = useState(q);
  const [linked, setLinked] = useState(q);
  const [sent, setSent] = useState(q);
  // The link echoes a search a moment later, which must not undo what was typed since. Any other change replaces the text.
  if (q !== linked) {
    setLinked(q);
    setSent(q);
    if (q !== sent) setTyped(q);
  }
  const search = useDebouncedCallback((text: string) => {
    const words = catalogFilters.shape.q.safeParse(text).data;
    setSent(words ?? '');
    change({ q: words });
  }, SEARCH_AFTER_MS);
  return (
    <SearchField
      grow
      label={t(`search.${view.category}`)}
      maxLength={MAX_SEARCH_LENGTH}
      value={typed}
      onChange={(text) => {
        setTyped(text);
        search(text);
      }}
      onBlur={search.flush}
    />
  );
}

function FilterButton({ view, change }: CatalogControls): ReactElement {
  const { t } = useTranslation('filters');
  const wide = useWide();
  const [open, setOpen] = useState(false);
  const count = activeFilters(view).length;
  const apply = (chosen: Narrowing): void => {
    setOpen(false);
    change(chosen);
  };
  return (
    <>
      <Card
        variant="featured"
        padding="none"
        aria-label={count > 0 ? t('inForce', { count }) : t('title')}
        onPress={() => setOpen(true)}
      >
        <Row grow paddingX="md" justify="center" style={styles.filters}>
          <Icon name="options-outline" size="lg" tone="inverse" />
          {wide && (
            <Text variant="label" tone="inverse">
              {t('title')}
            </Text>
          )}
          {count > 0 && <Tag label={String(count)} />}
        </Row>
      </Card>
      {open && <FilterDrawer view={view} onApply={apply} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Search, filters and categories. On a phone the categories fold away while the list is read. */
export function CatalogBand({ folded, ...controls }: CatalogControls & { folded: boolean }): ReactElement {
  const { t } = useTranslation('catalog');
  const wide = useWide();
  const { view, change } = controls;
  const search = (
    <Row align="stretch" grow={wide}>
      <CatalogSearch {...controls} />
      <FilterButton {...controls} />
    </Row>
  );
  const shelves = view.q || view.category === 'all' ? (['all', ...categories] as const) : categories;
  const chips = (
    <ChoiceChips
      label={t('category')}
      scroll={!wide}
      options={shelves.map((value) => ({ value, label: t(`categories.${value}`) }))}
      value={view.category}
      onChange={(category) => category !== view.category && change(switchCategory(view, category))}
    />
  );
  return wide ? (
    <Row gap="xl">
      <Column shrink>{chips}</Column>
      {search}
    </Row>
  ) : (
    <Column gap="none">
      {search}
      <Folding folded={folded}>{chips}</Folding>
    </Column>
  );
}

const styles = StyleSheet.create({ filters: { minWidth: sizes.target } });
