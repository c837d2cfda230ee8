import type { ReactElement } from 'react';
import { Badge } from './Badge';
import { Card } from './Card';
import { IconDisc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import type { Signal } from './tones';

interface ShortcutProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

interface IconTileProps extends ShortcutProps {
  count?: number;
  countTone?: Signal;
}

/** A door to another screen, for a `Grid`. */
export function IconTile({ icon, title, subtitle, count = 0, countTone, onPress }: IconTileProps): ReactElement {
  return (
    <Card variant="outlined" fill onPress={onPress} aria-label={subtitle ? `${title}, ${subtitle}` : title}>
      <Row justify="between">
        <IconDisc icon={icon} />
        <Badge count={count} tone={countTone} />
      </Row>
      <Column gap="xxs">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

/** The gold-edged olive door, such as Home's way into Umrah Mode. */
export function Shortcut({ icon, title, subtitle, onPress }: ShortcutProps): ReactElement {
  return (
    <Card variant="featured" onPress={onPress}>
      <Row gap="md" paddingX="xs">
        <Icon name={icon} size="lg" tone="inverse" />
        <Column grow gap="none">
          <Text variant="heading" tone="inverse">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="inverse">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" tone="inverse" />
      </Row>
    </Card>
  );
}
