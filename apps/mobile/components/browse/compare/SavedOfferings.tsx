import { space, widths } from '@sesafar/design-tokens';
import { categories, type Category } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountPage } from '@/components/account/AccountPage';
import { OfferingCard, OfferingCardsSkeleton, useCardWidth } from '@/components/browse/catalog/OfferingCard';
import { SaveButton } from '@/components/browse/catalog/SaveButton';
import { Button, CheckboxRow, ChoiceChips, Column, EmptyState, PagedList, Text } from '@/components/ui';
import { useCompared } from '@/hooks/browse/use-compared';
import { useSavedOfferings } from '@/hooks/browse/use-saved-offerings';
import { comparisonLink, MOST_COMPARED } from '@/lib/browse/comparison';

/** One category at a time, since only offerings of one kind can be compared. */
export function SavedOfferings(): ReactElement {
  const { t } = useTranslation(['saved', 'catalog']);
  const query = useSavedOfferings();
  const cardWidth = useCardWidth();
  const [wanted, setWanted] = useState<Category>();

  const saved = query.data?.items ?? [];
  const present = categories.filter((kind) => saved.some((offering) => offering.category === kind));
  const category = present.find((kind) => kind === wanted) ?? present[0];
  const items = saved.filter((offering) => offering.category === category);
  const { ticked, toggle } = useCompared(items, MOST_COMPARED);

  const band = present.length > 1 && (
    <ChoiceChips
      label={t('catalog:category')}
      options={present.map((value) => ({ value, label: t(`catalog:categories.${value}`) }))}
      value={category}
      onChange={setWanted}
    />
  );
  const footer =
    ticked.length > 1 ? (
      <Button
        icon="git-compare-outline"
        label={t('compareChosen', { count: ticked.length })}
        onPress={() => router.push(comparisonLink(ticked))}
      />
    ) : (
      items.length > 1 && (
        <Text variant="small" align="center">
          {t('compareHint')}
        </Text>
      )
    );

  return (
    <AccountPage
      title={t('title')}
      back="/services"
      width="wide"
      scroll={false}
      query={query}
      band={band}
      footer={footer && <Column style={styles.footer}>{footer}</Column>}
    >
      <PagedList
        query={{ ...query, data: query.data && { items } }}
        minItemWidth={cardWidth}
        skeleton={<OfferingCardsSkeleton count={4} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t('empty.title')}
            body={t('empty.body')}
            action={{ label: t('empty.action'), onPress: () => router.dismissTo('/services') }}
          />
        }
        renderItem={(offering) => (
          <Column gap="none" role="group" aria-label={offering.title} style={styles.item}>
            <OfferingCard offering={offering} />
            <Column style={styles.heart}>
              <SaveButton key={offering.id} onPicture offeringId={offering.id} />
            </Column>
            {items.length > 1 && (
              <CheckboxRow
                label={t('compare')}
                value={ticked.includes(offering.id)}
                onChange={() => toggle(offering.id)}
              />
            )}
          </Column>
        )}
      />
    </AccountPage>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1 },
  heart: { position: 'absolute', top: space.xxs, left: space.xxs },
  footer: { width: '100%', maxWidth: widths.form, alignSelf: 'center' },
});
