import { colors, radii, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, IconText, Row, Text, type IconName } from '@/components/ui';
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
  /** Which of the team, or of a partner's people, wrote it. */
  author?: string;
  removed?: boolean;
  /** Beside the bubble. */
  aside?: ReactNode;
  mark?: keyof typeof markIcons;
  attachment?: ReactNode;
  /** Under the bubble. */
  note?: ReactNode;
}

export function Bubble({
  own,
  text,
  sentAt,
  author,
  mark,
  attachment,
  note,
  removed,
  aside,
}: BubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const tone = own ? 'inverse' : 'plain';
  return (
    <Column gap="xs" align={own ? 'end' : 'start'}>
      <Row gap="none" align="end" justify={own ? 'end' : 'start'} style={styles.line}>
        <View
          role="group"
          aria-label={t(own ? 'outgoing' : 'incoming')}
          style={[styles.bubble, own ? styles.own : styles.other]}
        >
          {removed && (
            <IconText icon="ban" variant="small" tone={tone}>
              {t('removed')}
            </IconText>
          )}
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
        {aside}
      </Row>
      {note}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch' },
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
