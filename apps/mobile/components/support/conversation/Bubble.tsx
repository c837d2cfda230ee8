import { colors, radii, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, type IconName, Row, Text } from '@/components/ui';
import { formatTime } from '@/lib/dates';
import { dotted } from '@/lib/figures';

const markIcons = { sending: 'time-outline', sent: 'checkmark', read: 'checkmark-done' } as const satisfies Record<
  string,
  IconName
>;

export interface BubbleProps {
  /** From the viewer's side. */
  own: boolean;
  text: string;
  sentAt: string;
  /** Which of the team wrote it. */
  author?: string;
  mark?: keyof typeof markIcons;
  attachment?: ReactNode;
  /** Under the bubble. */
  note?: ReactNode;
}

export function Bubble({ own, text, sentAt, author, mark, attachment, note }: BubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const tone = own ? 'inverse' : 'plain';
  return (
    <Column gap="xs" align={own ? 'end' : 'start'}>
      <View
        role="group"
        aria-label={t(own ? 'outgoing' : 'incoming')}
        style={[styles.bubble, own ? styles.own : styles.other]}
      >
        {attachment}
        {text ? (
          <Text selectable tone={tone}>
            {text}
          </Text>
        ) : null}
        <Row gap="xs" justify="end">
          <Text variant="caption" tone={tone}>
            {dotted(author, formatTime(sentAt))}
          </Text>
          {mark && (
            <View accessible role="img" aria-label={t(`marks.${mark}`)}>
              <Icon name={markIcons[mark]} size={mark === 'sending' ? 'xs' : 'sm'} tone={tone} />
            </View>
          )}
        </Row>
      </View>
      {note}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.sheet,
    borderWidth: strokes.outline,
    borderColor: colors.olive,
  },
  own: { backgroundColor: colors.olive, borderBottomRightRadius: space.xs },
  other: { backgroundColor: colors.cream, borderBottomLeftRadius: space.xs },
});
