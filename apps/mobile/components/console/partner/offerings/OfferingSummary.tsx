import type { Offering } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah, type OfferingStatus } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { Card, Column, Row, type Signal, Tag, Text } from '@/components/ui';

const tones: Record<OfferingStatus, Signal> = { draft: 'solid', published: 'good', archived: 'neutral' };

interface Standing {
  status: OfferingStatus;
  takedownReason?: string | null;
}

export function OfferingStatusTag({ status, takedownReason }: Standing): ReactElement {
  const { t } = useTranslation('ownOfferings');
  if (takedownReason) return <Tag tone="wrong" label={t('takenDown.tag')} />;
  return <Tag tone={tones[status]} label={t(`statuses.${status}`)} />;
}

interface OfferingSummaryProps {
  offering: Pick<Offering, 'id' | 'title' | 'category' | 'photos' | 'priceIdr' | 'unit'> & {
    daily?: boolean;
  } & Standing;
  /** Across from its status. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The head of an offering's pane, for its partner and for an admin. */
export function OfferingSummary({ offering, trailing, children }: OfferingSummaryProps): ReactElement {
  const { t } = useTranslation(['catalog', 'ownOfferings']);
  const { id, title, category, photos, priceIdr, unit, daily } = offering;
  const perDay = daily ? t(category === 'hotel' ? 'perNight' : 'ownOfferings:perDay') : '';
  return (
    <Card variant="outlined" padding="none" gap="none">
      <OfferingPicture
        offeringId={id}
        category={category}
        photo={photos[0]}
        quality="full"
        height={sizes.hero}
        radius="none"
      />
      <Column padding="lg">
        <Column gap="xs">
          <Row wrap justify="between">
            <OfferingStatusTag {...offering} />
            {trailing}
          </Row>
          <Text variant="title" level={2}>
            {title}
          </Text>
          <Text variant="price">{`${formatRupiah(priceIdr)} ${t(`perUnit.${unit}`)} ${perDay}`.trim()}</Text>
        </Column>
        {children}
      </Column>
    </Card>
  );
}
