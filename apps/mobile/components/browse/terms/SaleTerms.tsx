import type { CalendarDate, FeeTier } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList, Column, FactRow, IconText, Text } from '@/components/ui';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { describeDeposit, describeFees, describeLaterDocuments, type StatedTerms } from '@/lib/browse/term-words';

interface TermsProps<Terms = StatedTerms> {
  terms: Terms;
  /** Turns "30 days before" into a date. */
  startDate?: CalendarDate;
}

export function DepositTerms({ terms, startDate }: TermsProps): ReactElement | null {
  const deposit = describeDeposit(terms, { today: useSaleDay(), startDate });
  if (!deposit) return null;
  return (
    <Card variant="pale" gap="xxs">
      <IconText variant="label" tone="plain" icon="wallet" iconTone={deposit.offered ? 'good' : 'muted'}>
        {deposit.title}
      </IconText>
      <Text variant="small" tone="muted">
        {deposit.body}
      </Text>
    </Card>
  );
}

export function LaterDocuments({
  terms,
  startDate,
}: TermsProps<Pick<StatedTerms, 'laterDocs' | 'docsDueDays'>>): ReactElement | null {
  const words = describeLaterDocuments(terms, { today: useSaleDay(), startDate });
  if (!words) return null;
  return (
    <IconText variant="small" icon="id-card-outline">
      {words}
    </IconText>
  );
}

export function FeeTiers({
  tiers,
  startDate,
}: {
  tiers: readonly FeeTier[];
  startDate?: CalendarDate;
}): ReactElement | null {
  const { t } = useTranslation('terms');
  const rows = describeFees(tiers, { today: useSaleDay(), startDate });
  if (rows.length === 0) return null;
  return (
    <CardList role="group" aria-label={t('fees.title')}>
      {rows.map(({ when, fee }, index) => (
        <FactRow key={index} label={when} value={fee} />
      ))}
    </CardList>
  );
}

/** The deposit, the documents that can follow and the fees, as a pilgrim is told them. */
export function SaleTerms(props: TermsProps): ReactElement {
  const { t } = useTranslation('terms');
  const { cancelFees } = props.terms;
  return (
    <Column>
      <DepositTerms {...props} />
      <LaterDocuments {...props} />
      {cancelFees.length > 0 && <Text variant="label">{t('fees.title')}</Text>}
      <FeeTiers tiers={cancelFees} startDate={props.startDate} />
    </Column>
  );
}
