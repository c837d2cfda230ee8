import type { DayRange } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { addDays, dayInJakarta, monthOf } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TableColumn } from '@/components/console/table/columns';
import {
  Chip,
  ChipRow,
  ChoiceSheet,
  FormSheet,
  type IconName,
  RemovableChip,
  Row,
  SearchField,
  type TextFieldProps,
  useWide,
  type ChoiceProps,
} from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatDay, formatDayRange } from '@/lib/dates';
import { serverNow } from '@/lib/server-clock';
import { DayFields } from './DayFields';
import { type Arrangement, orderedDays } from './use-admin-table';

const showDays = ({ from, to }: DayRange): void => router.setParams({ from, to });

function DaysSheet({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'days' });
  const today = dayInJakarta(new Date(serverNow()));
  const lastMonthsEnd = addDays(`${monthOf(today)}-01`, -1);
  const usual = [
    ['today', today, today],
    ['week', addDays(today, -6), today],
    ['thisMonth', `${monthOf(today)}-01`, today],
    ['lastMonth', `${monthOf(lastMonthsEnd)}-01`, lastMonthsEnd],
  ] as const;
  const form = useSchemaForm(orderedDays, {});
  const show = (days: DayRange): Promise<void> => Promise.resolve(showDays(days));
  return (
    <FormSheet form={form} title={t('inJakarta', { title })} submitLabel={t('show')} onSubmit={show} onClose={onClose}>
      <ChipRow>
        {usual.map(([name, from, to]) => (
          <Chip key={name} label={t(name)} onPress={() => void show({ from, to }).then(onClose)} />
        ))}
      </ChipRow>
      <DayFields control={form.control} max={today} />
    </FormSheet>
  );
}

function DaysChip({ label, days: { from, to } }: { label: string; days: DayRange }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'days' });
  const [choosing, setChoosing] = useState(false);
  const bound = from ?? to;
  const chosen = from && to ? formatDayRange(from, to) : bound && `${t(from ? 'from' : 'to')} ${formatDay(bound)}`;
  return (
    <>
      {chosen ? (
        <RemovableChip label={chosen} onRemove={() => showDays({})} />
      ) : (
        <Chip icon="calendar-outline" label={label} onPress={() => setChoosing(true)} />
      )}
      {choosing && <DaysSheet title={label} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** A chip that opens its choices, and names the one that is made. */
export function SelectChip<Value>({ icon, ...choice }: ChoiceProps<Value> & { icon: IconName }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const chosen = choice.options.find(({ value }) => value !== undefined && value === choice.value);
  return (
    <>
      <Chip icon={icon} label={(chosen ?? choice).label} onPress={() => setChoosing(true)} />
      <ChoiceSheet {...choice} visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}

type Table = Arrangement & { columns: readonly Omit<TableColumn<never>, 'cell'>[] };

/** A phone has no headings to press. */
function SortChip({ columns, sort, onSort }: Table): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'sort' });
  const sorts = columns
    .filter(({ sortBy }) => sortBy)
    .flatMap(({ key, title }) => [false, true].map((descending) => ({ key, title, descending })));
  return (
    <SelectChip
      icon="swap-vertical"
      label={t('label')}
      options={[
        { value: undefined, label: t('usual') },
        ...sorts.map((value) => ({
          value,
          label: t(value.descending ? 'descending' : 'ascending', { title: value.title }),
        })),
      ]}
      value={sorts.find(({ key, descending }) => key === sort?.key && descending === sort.descending)}
      onChange={onSort}
    />
  );
}

interface TableToolsProps {
  table: Table;
  search?: TextFieldProps;
  /** More chips. */
  children?: ReactNode;
}

/** The search, the days and on a phone the order of a table. The days are those of its `date` column. */
export function TableTools({ table, search, children }: TableToolsProps): ReactElement {
  const dated = table.columns.find(({ key }) => key === 'date');
  return (
    <Row wrap>
      {search && (
        <View style={styles.search}>
          <SearchField {...search} />
        </View>
      )}
      {children}
      {dated && <DaysChip label={dated.title} days={table.days} />}
      {!useWide() && <SortChip {...table} />}
    </Row>
  );
}

const styles = StyleSheet.create({ search: { width: '100%', maxWidth: widths.drawer } });
