import type { Offering } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '@/components/browse/catalog/SaveButton';
import { BookBar } from '@/components/browse/offering/BookBar';
import { OfferingBody } from '@/components/browse/offering/OfferingBody';
import { OfferingSkeleton } from '@/components/browse/offering/OfferingSkeleton';
import { SimilarOfferings } from '@/components/browse/offering/SimilarOfferings';
import { IconButton, Loaded, Page } from '@/components/ui';
import { useOffering } from '@/hooks/browse/use-catalog';
import { useShare } from '@/hooks/use-share';
import { slotToShow } from '@/lib/browse/availability';

function ShareAndSave({ offering: { id, title, partner, priceIdr, unit } }: { offering: Offering }): ReactElement {
  const { t } = useTranslation(['offering', 'catalog']);
  const share = useShare();
  const text = t('shareText', {
    title,
    partner: partner.companyName,
    price: formatRupiah(priceIdr),
    unit: t(`catalog:perUnit.${unit}`),
  });
  return (
    <>
      <IconButton icon="share-social-outline" label={t('share')} onPress={() => share(text, `/offerings/${id}`)} />
      <SaveButton offeringId={id} />
    </>
  );
}

export default function OfferingScreen(): ReactElement {
  const { t } = useTranslation(['offering', 'catalog']);
  const { id, slot: slotId } = useLocalSearchParams<{ id: string; slot?: string }>();
  return (
    <Loaded
      query={useOffering(id)}
      page={{ title: t('title'), back: '/services', width: 'wide' }}
      skeleton={<OfferingSkeleton />}
    >
      {(offering) => {
        const slot = slotToShow(offering.slots, slotId);
        return (
          <Page
            title={t(`catalog:categories.${offering.category}`)}
            back={`/services?category=${offering.category}`}
            width="wide"
            padded={false}
            actions={<ShareAndSave offering={offering} />}
            footer={<BookBar offering={offering} slot={slot} />}
          >
            <OfferingBody offering={offering} slot={slot} onChooseSlot={(chosen) => router.setParams({ slot: chosen })}>
              <SimilarOfferings id={id} />
            </OfferingBody>
          </Page>
        );
      }}
    </Loaded>
  );
}
