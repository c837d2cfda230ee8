import { widths } from '@sesafar/design-tokens';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfferingCard, OfferingCardsSkeleton, useCardWidth } from '@/components/browse/catalog/OfferingCard';
import { PartnerProfile } from '@/components/browse/offering/PartnerProfile';
import { NoReviews, ReviewCard } from '@/components/browse/offering/Reviews';
import { Column, EmptyState, Loaded, Page, PagedList, Segments } from '@/components/ui';
import { useOfferings, usePartnerPage, usePartnerReviews } from '@/hooks/browse/use-catalog';

interface ListProps {
  partnerId: string;
  header: ReactNode;
}

function PartnerOfferings({ partnerId, header }: ListProps): ReactElement {
  const { t } = useTranslation('trust');
  return (
    <PagedList
      query={useOfferings({ partnerId })}
      header={header}
      minItemWidth={useCardWidth()}
      skeleton={<OfferingCardsSkeleton count={4} />}
      empty={<EmptyState icon="storefront-outline" title={t('noOfferings')} />}
      renderItem={(offering) => <OfferingCard offering={offering} />}
    />
  );
}

function PartnerReviews({ partnerId, header }: ListProps): ReactElement {
  return (
    <PagedList
      query={usePartnerReviews(partnerId)}
      header={header}
      minItemWidth={widths.listPane}
      empty={<NoReviews />}
      renderItem={(review) => <ReviewCard withOffering review={review} />}
    />
  );
}

export default function PartnerScreen(): ReactElement {
  const { t } = useTranslation(['trust', 'offering']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const [shown, setShown] = useState('offerings');
  const List = shown === 'offerings' ? PartnerOfferings : PartnerReviews;
  const page = { title: t('partner'), back: '/services', width: 'wide' } as const;
  const lists = [
    { value: 'offerings', label: t('offerings') },
    { value: 'reviews', label: t('offering:reviews.title') },
  ];
  return (
    <Loaded query={usePartnerPage(id)} page={page}>
      {(partner) => (
        <Page {...page} scroll={false}>
          <List
            partnerId={id}
            header={
              <>
                <PartnerProfile partner={partner} />
                <Column style={styles.lists}>
                  <Segments label={partner.companyName} options={lists} value={shown} onChange={setShown} />
                </Column>
              </>
            }
          />
        </Page>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ lists: { maxWidth: widths.form } });
