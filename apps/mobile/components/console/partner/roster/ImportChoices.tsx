import { columnFields, dateOrders, type ImportReport } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Grid, RadioGroup, SelectField } from '@/components/ui';
import type { RosterImport } from '@/hooks/console/partner/use-roster-import';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { useFieldWords } from './use-field-words';

interface ChoicesProps {
  report: ImportReport;
  importing: RosterImport;
}

/** Asked only when no date in the file tells. */
export function DateOrderQuestion({ report, importing: { choices, choose } }: ChoicesProps): ReactElement | null {
  const { t } = useTranslation('rosterImport', { keyPrefix: 'dateOrder' });
  const isOpen = report.rows.some(({ problems }) => problems.some(({ reason }) => reason === 'ambiguous_date'));
  if (!isOpen && !choices.dateOrder) return null;
  return (
    <Field label={t('question')}>
      <RadioGroup
        label={t('question')}
        options={dateOrders.map((value) => ({ value, label: t(value) }))}
        value={choices.dateOrder}
        onChange={(dateOrder) => choose({ ...choices, dateOrder })}
      />
    </Field>
  );
}

export function ImportColumns({ report, importing: { choices, choose } }: ChoicesProps): ReactElement {
  const { t } = useTranslation('rosterImport');
  const { nameOf } = useFieldWords();
  const fields = [
    { value: 'none' as const, label: t('leaveOut') },
    ...columnFields.map((value) => ({ value, label: nameOf(value) })),
  ];
  return (
    <>
      {report.sheets.length > 1 && (
        <SelectField
          label={t('sheet')}
          options={report.sheets.map((label, value) => ({ value, label }))}
          value={report.sheet}
          onChange={(sheet) => choose({ sheet })}
        />
      )}
      <Grid minItemWidth={widths.card} maxColumns={2}>
        {report.columns.map(({ letter, heading, sample, field }) => (
          <SelectField
            key={letter}
            label={dotted(letter, heading)}
            hint={t('sample', { sample: /^\d{4}-\d\d-\d\d$/.test(sample) ? formatDate(sample) : sample })}
            options={fields}
            value={choices.assigned?.[letter] ?? field ?? 'none'}
            onChange={(chosen) => choose({ ...choices, assigned: { ...choices.assigned, [letter]: chosen } })}
          />
        ))}
      </Grid>
    </>
  );
}
