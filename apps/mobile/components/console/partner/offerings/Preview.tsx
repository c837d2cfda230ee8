import type { Offering } from '@sesafar/contract';
import { formatRupiah, MINUTE_MS, roomsOf } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnpublishedPhotos } from '@/components/browse/catalog/OfferingPicture';
import { OfferingBody } from '@/components/browse/offering/OfferingBody';
import { Card, Column, Fact, Sheet } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import type { Wish } from '@/lib/browse/choice';
import { openSlotsOf } from '@/lib/console/partner/offering-preview';

/** The offering's page as it will look once it is published. */
export function Preview({ offering }: { offering: Offering }): ReactElement {
  const [wish, setWish] = useState<Wish>({});
  const slots = openSlotsOf(offering, useServerNow(MINUTE_MS));
  return (
    <UnpublishedPhotos value>
      <Column ground="paper">
        <OfferingBody
          narrow
          offering={{ ...offering, status: 'published', slots }}
          wish={wish}
          onWish={(change) => setWish({ ...wish, ...change })}
        />
      </Column>
    </UnpublishedPhotos>
  );
}

export function PreviewPrice({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation('offering');
  const { unit, daily, priceIdr } = offering;
  const bought = daily && unit === 'room' ? 'night' : (roomsOf(offering)[0]?.room ?? unit);
  return <Fact large label={t(`priceFor.${bought}`)} value={formatRupiah(priceIdr)} />;
}

export function PreviewSheet({ offering, onClose }: { offering: Offering; onClose: () => void }): ReactElement {
  const { t } = useTranslation('ownOfferings');
  return (
    <Sheet visible tall title={t('previewHint')} footer={<PreviewPrice offering={offering} />} onClose={onClose}>
      <Card padding="none">
        <Preview offering={offering} />
      </Card>
    </Sheet>
  );
}
