import { typeScale, widths } from '@sesafar/design-tokens';
import {
  convertMoney,
  currencies,
  type Currency,
  decimalsOf,
  formatRupiah,
  groupThousands,
  parseMoney,
  type Rates,
} from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Grid, Section, Text, TextField, useTextScale } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { regrouped } from '@/lib/umrah/regroup';

const RIYAL_NOTES = [5, 10, 50, 100, 200, 500];

/** Typing in any one currency fills in the other two. */
export function Converter({ rates }: { rates: Rates }): ReactElement {
  const { t } = useTranslation('tools', { keyPrefix: 'currency' });
  const language = useLanguage();
  const [typed, setTyped] = useState<{ currency: Currency; text: string }>({ currency: 'sar', text: '' });
  const figures = { fontSize: typeScale.amount.fontSize * useTextScale(), fontWeight: typeScale.amount.fontWeight };
  const amount = parseMoney(typed.text);

  function shown(currency: Currency): string {
    if (currency === typed.currency) return typed.text;
    if (amount === undefined) return '';
    const converted = convertMoney(amount, typed.currency, currency, rates);
    if (currency === 'idr') return groupThousands(converted);
    return converted.toLocaleString(language, { minimumFractionDigits: decimalsOf(currency) });
  }

  return (
    <Column>
      {currencies.map((currency) => (
        <TextField
          key={currency}
          selectTextOnFocus
          inputMode="decimal"
          placeholder="0"
          style={figures}
          label={t(`names.${currency}`)}
          leading={<Text strong>{t(`signs.${currency}`)}</Text>}
          value={shown(currency)}
          error={currency === typed.currency && typed.text.trim() && amount === undefined ? t('unreadable') : undefined}
          onChange={(text) => setTyped({ currency, text: regrouped(shown(currency), text) })}
        />
      ))}
    </Column>
  );
}

export function RiyalNotes({ rates }: { rates: Rates }): ReactElement {
  const { t } = useTranslation('tools', { keyPrefix: 'currency' });
  return (
    <Section title={t('notes')} hint={t('caution')}>
      <Grid minItemWidth={widths.fact} maxColumns={3} gap="sm">
        {RIYAL_NOTES.map((note) => (
          <Card key={note} fill gap="none">
            <Text variant="small" tone="muted">
              {t('riyals', { amount: note })}
            </Text>
            <Text variant="price">{formatRupiah(convertMoney(note, 'sar', 'idr', rates))}</Text>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}
