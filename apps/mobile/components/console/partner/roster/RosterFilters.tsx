import { widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips, ChoiceSheet, IconButton, Row, SearchField, useWide } from '@/components/ui';
import { filterRoster, type RosterFilter, rosterFilters } from '@/lib/console/partner/roster-filters';
import { formatNumber } from '@/lib/figures';
import type { RosterProps } from './open-roster';
import type { RosterView } from './use-roster-view';

const AT_HAND: RosterFilter[] = ['all', 'noPassport', 'owing'];

export function RosterFilters({ roster, view }: RosterProps & { view: RosterView }): ReactElement {
  const { t } = useTranslation('roster');
  const wide = useWide();
  const [choosing, setChoosing] = useState(false);
  const choice = { label: t('show'), value: view.filter, onChange: view.setFilter };
  const optionsOf = (filters: RosterFilter[]): { value: RosterFilter; label: string }[] =>
    filters.flatMap((value) => {
      const { length } = filterRoster(roster, value);
      return length > 0 || value === view.filter
        ? { value, label: `${t(`filters.${value}`)} ${formatNumber(length)}` }
        : [];
    });
  const chips = (
    <ChoiceChips
      {...choice}
      scroll={!wide}
      options={optionsOf(AT_HAND.includes(view.filter) ? AT_HAND : ['all', view.filter])}
    />
  );
  return (
    <>
      <Row wrap={wide} shrink gap="xxs">
        {wide && chips}
        {wide && <IconButton icon="filter" size="md" label={t('moreFilters')} onPress={() => setChoosing(true)} />}
        <View style={wide ? styles.onDesk : styles.onPhone}>
          <SearchField label={t('search')} value={view.search} onChange={view.setSearch} />
        </View>
        {!wide && <IconButton icon="filter" size="md" label={t('moreFilters')} onPress={() => setChoosing(true)} />}
      </Row>
      {!wide && chips}
      <ChoiceSheet
        {...choice}
        visible={choosing}
        options={choosing ? optionsOf(Object.keys(rosterFilters) as RosterFilter[]) : []}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ onDesk: { width: 2 * widths.smallTile }, onPhone: { flex: 1 } });
