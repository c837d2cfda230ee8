import type { LostCard } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import {
  fieldsBesideStays,
  formatPhone,
  hotelLabel,
  isPhoneField,
  lostCardLabels,
  lostPlea,
  medicalConditionNames,
  type CardPhrase,
} from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArabicText, Card, CardList, Column, Divider, IconButton, Row, Text, useEnlargement } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { call } from '@/lib/call';
import { formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';

const zooms = { plea: 1.5, request: 0.9, label: 0.75 };

export function LostPlea(): ReactElement {
  const { title, request } = lostPlea;
  // The Arabic is large already, and for a stranger. Enlarged, it would push the hotel far down.
  const zoom = 1 / useEnlargement();
  return (
    <Card variant="cream" gap="xs">
      <Column gap="none">
        <ArabicText align="center" zoom={zooms.plea * zoom} style={styles.tight}>
          {title.ar}
        </ArabicText>
        <ArabicText align="center" zoom={zooms.request * zoom}>
          {request.ar}
        </ArabicText>
      </Column>
      <Divider strong />
      <Text variant="title" level={2} align="center">
        {title.id}
      </Text>
      <Text align="center">{request.id}</Text>
      <Text variant="small" tone="muted" align="center">{`${title.en}. ${request.en}`}</Text>
    </Card>
  );
}

export function Phrase({ phrase, warning }: { phrase: CardPhrase; warning?: boolean }): ReactElement {
  const own = phrase[useLanguage()];
  return (
    <Row wrap justify="between" gap="none">
      <Text variant={warning ? 'price' : 'small'} tone={warning ? 'wrong' : 'muted'}>
        {dotted(phrase.id, own !== phrase.id && own)}
      </Text>
      <ArabicText zoom={zooms.label} style={!warning && styles.tight} tone={warning ? 'wrong' : 'plain'}>
        {phrase.ar}
      </ArabicText>
    </Row>
  );
}

/** `stays` are the hotels to list with their dates. */
export function LostCardFacts({ card, stays = [] }: { card: LostCard } & Pick<LostCard, 'stays'>): ReactElement {
  const { t } = useTranslation('emergency');
  const language = useLanguage();
  return (
    <CardList variant="outlined">
      {fieldsBesideStays(card).map((field) => {
        const value = isPhoneField(field) ? formatPhone(card[field]) : card[field];
        return (
          <Column key={field} gap="none" paddingY="sm">
            <Phrase phrase={lostCardLabels[field]} />
            <Row>
              <Text grow selectable variant={field === 'name' ? 'total' : 'amount'}>
                {value}
              </Text>
              {isPhoneField(field) && (
                <IconButton
                  variant="solid"
                  icon="call"
                  label={t('call', {
                    name:
                      field === 'leaderPhone' && card.leaderName ? card.leaderName : lostCardLabels[field][language],
                    number: value,
                  })}
                  onPress={() => call(card[field])}
                />
              )}
            </Row>
          </Column>
        );
      })}
      {card.conditions.map((condition) => (
        <Phrase key={condition} warning phrase={medicalConditionNames[condition]} />
      ))}
      {stays.map(({ name, city, startDate, endDate }, index) => (
        <Column key={index} gap="none" paddingY="sm">
          <Phrase phrase={hotelLabel(city)} />
          <Text selectable>{dotted(name, formatDayRange(startDate, endDate))}</Text>
        </Column>
      ))}
    </CardList>
  );
}

// Unvowelled Arabic leaves much of its line empty, and the hotel should show without scrolling.
const styles = StyleSheet.create({ tight: { marginVertical: -space.md } });
