import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { IconDisc } from './Disc';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useLargeText } from './use-text-scale';

interface BannerProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  body?: string;
  icon?: IconName;
  /** Stands at the right, in place of the round icon. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Such as billions of rupiah, which at full enlargement would break in two on a small phone. */
const LONG_WORD = /\S{13}/;

/** The cream panel that opens a screen with its one most important fact. */
export function Banner({ title, eyebrow, body, icon, trailing, children }: BannerProps): ReactElement {
  const largeText = useLargeText();
  return (
    <Card variant="cream" padding="lg" gap="md">
      <Row gap="md">
        <Column grow gap="xxs">
          {eyebrow ? <Text variant="small">{eyebrow}</Text> : null}
          <Text variant="title" level={2} maxScale={LONG_WORD.test(title) ? 1.3 : undefined}>
            {title}
          </Text>
          {body ? <Text variant="small">{body}</Text> : null}
          {largeText && trailing}
        </Column>
        {!largeText && (trailing ?? (icon && <IconDisc icon={icon} large />))}
      </Row>
      {children}
    </Card>
  );
}
