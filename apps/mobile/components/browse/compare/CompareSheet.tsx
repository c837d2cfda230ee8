import type { Offering, OfferingCard } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { Button, CardList, CheckboxRow, Field, Sheet, Text } from '@/components/ui';
import { useSeenLately } from '@/hooks/browse/use-catalog';
import { useCompared } from '@/hooks/browse/use-compared';
import { useSavedOfferings } from '@/hooks/browse/use-saved-offerings';
import type { Choice } from '@/lib/browse/choice';
import { comparisonLink, MOST_COMPARED } from '@/lib/browse/comparison';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';

interface CompareSheetProps {
  offering: Offering;
  choice: Choice;
  similar: readonly OfferingCard[];
  onClose: () => void;
}

/** The pilgrim picks what to set beside this offering, from what they saved, what they saw and what is like it. */
export function CompareSheet({ offering, choice: { quote, room }, similar, onClose }: CompareSheetProps): ReactElement {
  const { t } = useTranslation(['saved', 'catalog', 'offering']);
  const sources = [
    { label: t('title'), cards: useSavedOfferings().data?.items ?? [] },
    { label: t('catalog:rails.seen'), cards: useSeenLately() },
    { label: t('offering:similar'), cards: similar },
  ];
  const others = sources
    .flatMap(({ cards }) => cards)
    .filter(({ id, category }) => id !== offering.id && category === offering.category)
    .filter((card, _, all) => card === all.find(({ id }) => id === card.id));
  const { ticked, toggle } = useCompared(others, MOST_COMPARED - 1);

  function compare(): void {
    onClose();
    router.push(
      comparisonLink([offering.id, ...ticked], { startDate: quote?.startDate, endDate: quote?.endDate, room }),
    );
  }

  const label = ticked.length > 0 ? t('compareChosen', { count: ticked.length + 1 }) : t('compare');
  const footer = <Button icon="git-compare-outline" label={label} disabled={ticked.length === 0} onPress={compare} />;
  return (
    <Sheet visible title={t('compareWith')} onClose={onClose} footer={footer}>
      <Text variant="small" tone="muted">
        {t('compareWithHint', { title: offering.title })}
      </Text>
      {sources.map((source) => {
        const cards = source.cards.filter((card) => others.includes(card));
        return (
          cards.length > 0 && (
            <Field key={source.label} label={source.label}>
              <CardList>
                {cards.map(({ id, category, title, partnerName, priceIdr, photo, daily, nextSlot }) => (
                  <CheckboxRow
                    key={id}
                    label={title}
                    hint={`${partnerName}\n${dotted(formatRupiah(priceIdr), !daily && nextSlot && formatDay(nextSlot.startDate))}`}
                    trailing={<OfferingPicture offeringId={id} category={category} photo={photo} size={sizes.target} />}
                    value={ticked.includes(id)}
                    onChange={() => toggle(id)}
                  />
                ))}
              </CardList>
            </Field>
          )
        );
      })}
    </Sheet>
  );
}
