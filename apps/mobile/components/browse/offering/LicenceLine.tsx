import type { PartnerSummary } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/ui';
import { dotted } from '@/lib/figures';

export function LicenceLine({ partner, detail }: { partner: PartnerSummary; detail: string }): ReactElement {
  const { t } = useTranslation('trust');
  return partner.verified ? (
    <IconText icon="shield-checkmark" iconTone="good">
      {dotted(t('licenceChecked'), detail)}
    </IconText>
  ) : (
    <IconText icon="warning" tone="waiting">
      {t('notSelling')}
    </IconText>
  );
}
