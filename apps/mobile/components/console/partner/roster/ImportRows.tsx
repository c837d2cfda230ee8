import { type ImportReport, type ImportRow, officeFields, stopsImport } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Column, Notice, Row, Tag, Text } from '@/components/ui';
import { dotted } from '@/lib/figures';
import { FirstFew } from './FirstFew';
import { useFieldWords } from './use-field-words';

const SKIPPED_SHOWN = 10;

function ReadRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation('rosterImport');
  const { nameOf, valueOf } = useFieldWords();
  const understood = officeFields.map((field) => {
    const value = field !== 'name' && valueOf(row, field);
    // These would be taken for the birth date, the birthplace or the pilgrim's own name.
    const needsName = field === 'passportExpiry' || field === 'passportIssuedOn' || field === 'fatherName';
    return value && (needsName ? t(`labelled.${field}`, { value }) : value);
  });
  return (
    <Column gap="xxs" paddingY="md">
      <Row wrap justify="between" gap="xs">
        <Text variant="label">{row.name || t('noName')}</Text>
        <Row shrink>
          {row.outcome !== 'new' && <Tag label={t(`outcomes.${row.outcome}`)} />}
          <Text variant="caption" tone="muted">
            {t('row', { row: row.row })}
          </Text>
        </Row>
      </Row>
      <Text variant="caption" tone="muted">
        {dotted(...understood)}
      </Text>
      {row.problems.map((problem) => (
        <Text key={problem.field + problem.reason} variant="small" tone={stopsImport(problem) ? 'wrong' : 'waiting'}>
          {t(`problems.${stopsImport(problem) ? problem.reason : 'left_blank'}`, {
            field: nameOf(problem.field),
            value: problem.value,
          })}
        </Text>
      ))}
    </Column>
  );
}

/** Rows with a problem come first. */
export function ImportRows({ report: { rows, skipped } }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('rosterImport');
  const ordered = [...rows].sort((one, other) => Math.sign(other.problems.length) - Math.sign(one.problems.length));
  const passedOver = skipped.slice(0, SKIPPED_SHOWN).map(({ row, text }) => `${t('row', { row })}: ${text}`);
  return (
    <>
      {rows.length > 0 && (
        <FirstFew of={ordered}>
          {(shown) => (
            <CardList>
              {shown.map((row) => (
                <ReadRow key={row.row} row={row} />
              ))}
            </CardList>
          )}
        </FirstFew>
      )}
      {skipped.length > 0 && (
        <Notice flat title={t('skipped', { count: skipped.length })} body={passedOver.join('\n')} />
      )}
    </>
  );
}
