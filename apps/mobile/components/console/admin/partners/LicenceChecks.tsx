import type { PartnerRecord } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, ConfirmButton, Fact, Notice, ReasonButton, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';

export function SameLicence({ partner: { sameLicence } }: { partner: PartnerRecord }): ReactElement | null {
  const { t } = useTranslation('moderation');
  if (sameLicence.length === 0) return null;
  return (
    <Notice tone="wrong" title={t('sameLicence.title')} body={t('sameLicence.body')}>
      <ChipRow>
        {sameLicence.map(({ id, companyName, state }) => (
          <Chip
            key={id}
            label={dotted(companyName, t(`partners.states.${state}`))}
            onPress={() => router.push(`/admin/partners?id=${id}`)}
          />
        ))}
      </ChipRow>
    </Notice>
  );
}

/** A new name or licence number. Key it by when it was asked, so that an open dialog never approves a later one. */
export function WaitingChange({ partner }: { partner: PartnerRecord }): ReactElement | null {
  const { t } = useTranslation('moderation');
  const [approve, refuse] = [useApiMutation('approveCompanyChange'), useApiMutation('refuseCompanyChange')];
  if (!partner.change) return null;
  const { askedAt, ...asked } = partner.change;
  const seen = { id: partner.id, ...asked };
  return (
    <Card variant="outlined" gap="md">
      <Text variant="heading" level={3}>
        {t('change.title')}
      </Text>
      <Text variant="small">{t('change.body', { when: formatMoment(askedAt) })}</Text>
      {(['companyName', 'licenseNo'] as const).map(
        (field) =>
          asked[field] !== partner[field] && <Fact key={field} label={t(`change.${field}`)} value={asked[field]} />,
      )}
      <Row wrap>
        <ReasonButton
          small
          {...t('change.refuse', { returnObjects: true })}
          reasons={t('refuse.reasons', { returnObjects: true })}
          onConfirm={(note) => refuse.mutateAsync({ ...seen, note })}
        />
        <ConfirmButton
          small
          {...t('change.approve', { ...asked, returnObjects: true })}
          onConfirm={() => approve.mutateAsync(seen)}
        />
      </Row>
    </Card>
  );
}
