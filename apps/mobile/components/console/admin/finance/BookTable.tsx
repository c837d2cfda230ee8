import { type BookLine, bookLines, type Holder, holders, type MonthBooks } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '@/components/console/table/columns';
import { DeskTable } from '@/components/console/table/DeskTable';
import { ViewChips } from '@/components/console/ViewChips';
import { CardList, FactRow, Section, Text, useWide } from '@/components/ui';

const columnNames = [...holders, 'total'] as const;

const isBalance = (line: BookLine): boolean => line === 'opening' || line === 'closing';

/** Each line of a month for each holder: all at once on a desk, and one holder at a time on a phone. */
export function BookTable({ lines }: Pick<MonthBooks, 'lines'>): ReactElement {
  const { t } = useTranslation('finance');
  const [holder, setHolder] = useState<Holder>();
  const wide = useWide();
  const shown = wide ? columnNames : ([holder ?? 'total'] as const);
  const moved = bookLines.filter((line) => isBalance(line) || shown.some((name) => lines[line][name] !== 0));
  const set = (line: BookLine, text: string): ReactElement => (
    <Text variant={isBalance(line) ? 'label' : 'small'}>{text}</Text>
  );
  const columns: TableColumn<{ id: BookLine }>[] = [
    { key: 'line', title: t('inRupiah'), width: 165, cell: ({ id }) => set(id, t(`lines.${id}`)) },
    ...columnNames.map((key): TableColumn<{ id: BookLine }> => ({
      key,
      title: t(`holders.${key}`),
      width: 130,
      numeric: true,
      cell: ({ id }) =>
        set(id, lines[id][key] || isBalance(id) ? formatRupiah(lines[id][key]).replace('Rp ', '') : '–'),
    })),
  ];
  return (
    <Section title={t('whose')}>
      {wide ? (
        <DeskTable label={t('whose')} items={moved.map((id) => ({ id }))} columns={columns} openId="closing" />
      ) : (
        <>
          <ViewChips
            withAll
            views={holders}
            labelOf={(name) => t(`holders.${name}`)}
            value={holder}
            onChange={setHolder}
          />
          <CardList>
            {moved.map((line) => (
              <FactRow key={line} label={t(`lines.${line}`)} value={formatRupiah(lines[line][holder ?? 'total'])} />
            ))}
          </CardList>
        </>
      )}
    </Section>
  );
}
