import type { ItineraryDay } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, Column, Row, Section, Tag, Text } from '@/components/ui';

const DAYS_SHOWN_AT_FIRST = 3;

export function Itinerary({ days }: { days: readonly ItineraryDay[] }): ReactElement | null {
  const { t } = useTranslation('offering', { keyPrefix: 'itinerary' });
  const [expanded, setExpanded] = useState(false);
  if (days.length === 0) return null;
  const shown = expanded ? days : days.slice(0, DAYS_SHOWN_AT_FIRST);
  return (
    <Section title={t('title')}>
      <CardList>
        {shown.map(({ title, description }, index) => (
          <Column key={index} gap="xs" paddingY="md">
            <Row>
              <Tag tone="solid" label={t('day', { day: index + 1 })} />
              <Text variant="label">{title}</Text>
            </Row>
            {description ? (
              <Text variant="small" tone="muted">
                {description}
              </Text>
            ) : null}
          </Column>
        ))}
        {shown.length < days.length && (
          <Column paddingY="sm">
            <Button
              variant="plain"
              icon="chevron-down"
              label={t('showAll', { count: days.length })}
              onPress={() => setExpanded(true)}
            />
          </Column>
        )}
      </CardList>
    </Section>
  );
}
