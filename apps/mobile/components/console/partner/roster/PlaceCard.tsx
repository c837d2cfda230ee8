import type { RosterPerson } from '@sesafar/contract';
import { sizes, space, widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Grid, Icon, Row, Text, Touchable } from '@/components/ui';
import { sexAndAge } from '@/lib/console/partner/roster-words';
import { FirstFew } from './FirstFew';
import type { RosterProps } from './open-roster';

interface PlaceCardProps extends RosterProps {
  title: string;
  caption?: string;
  /** Beside the title. */
  trailing?: ReactNode;
  people: RosterPerson[];
  /** As wide as the page, with its people in columns. */
  broad?: boolean;
  waiting?: boolean;
  onMove: (person: RosterPerson) => void;
}

/** A room, a bus, or those who have none yet. Pressing a person moves them. */
export function PlaceCard({
  roster,
  title,
  caption,
  trailing,
  people,
  broad,
  waiting,
  onMove,
}: PlaceCardProps): ReactElement {
  const { t } = useTranslation('roster');
  const drawPerson = (person: RosterPerson): ReactElement => (
    <Touchable key={person.id} onPress={() => onMove(person)} style={styles.person}>
      <Icon name="swap-horizontal" size="xs" tone="muted" />
      <Text variant="small">{person.name}</Text>
      <Text variant="caption" tone="muted" style={styles.whole}>
        {sexAndAge(person, roster.departure.startDate)}
      </Text>
    </Touchable>
  );
  return (
    <Card
      fill={!broad}
      role="group"
      aria-label={title}
      variant={waiting ? 'dashed' : 'hairline'}
      padding="none"
      gap="none"
    >
      <Row paddingX="md" ground={waiting ? undefined : 'cream'} style={styles.head}>
        <Column grow gap="none" paddingY="xs">
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="muted">
            {caption ?? t('people', { count: people.length })}
          </Text>
        </Column>
        {trailing}
      </Row>
      {broad ? (
        <FirstFew of={people}>
          {(shown) => (
            <Grid minItemWidth={widths.card} gap="none">
              {shown.map(drawPerson)}
            </Grid>
          )}
        </FirstFew>
      ) : (
        people.map(drawPerson)
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: sizes.target + space.xs },
  person: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  whole: { flexShrink: 0 },
});
