import { colors, sizes, space, strokes } from '@sesafar/design-tokens';
import { MAX_MESSAGE_LENGTH } from '@sesafar/rules';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputKeyPressEvent, View } from 'react-native';
import { ContentWidth, IconButton, Row, Text, TextField, useWide } from '@/components/ui';
import { editReplyDraft, useReplyDrafts } from '@/stores/reply-drafts';

const ONE_LINE = sizes.target - 2 * strokes.outline;

interface ComposerProps {
  /** The chat or ticket whose draft this edits. */
  id: string;
  label: string;
  /** Clearing the draft is left to the sender, once the text is safe. */
  onSend: (text: string) => void;
  busy?: boolean;
  /** Icon buttons at the left. */
  children?: ReactNode;
}

export function Composer({ id, label, onSend, busy, children }: ComposerProps): ReactElement {
  const { t } = useTranslation(['chat', 'errors']);
  const draft = useReplyDrafts(({ drafts }) => drafts[id] ?? '');
  const [textHeight, setTextHeight] = useState(0);
  const atDesk = useWide();
  const text = draft.trim();
  const tooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = text !== '' && !tooLong && !busy;

  // Only a browser says whether Shift is down. On a phone, Enter starts a new line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!atDesk || key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (canSend) onSend(text);
  }

  return (
    <View style={styles.bar}>
      <ContentWidth gap="xs" paddingX="sm" paddingY="md">
        {tooLong && (
          <Text role="alert" variant="small" tone="wrong" align="center">
            {t('errors:field.tooLong', { limit: MAX_MESSAGE_LENGTH })}
          </Text>
        )}
        <Row gap="xs" align="end">
          <Row gap="none">{children}</Row>
          <TextField
            grow
            round
            multiline
            scrollEnabled
            hideLabel
            label={label}
            placeholder={label}
            readOnly={busy}
            value={draft}
            onChange={(typed) => editReplyDraft(id, () => typed)}
            onKeyPress={sendOnEnter}
            // A phone's field grows with its text by itself.
            {...(Platform.OS === 'web' && {
              rows: 1,
              onContentSizeChange: ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height),
            })}
            style={[styles.input, draft !== '' && { minHeight: Math.min(Math.max(ONE_LINE, textHeight), sizes.hero) }]}
          />
          <IconButton
            icon="send"
            size="md"
            variant="solid"
            label={t('send')}
            disabled={!canSend}
            onPress={() => onSend(text)}
          />
        </Row>
      </ContentWidth>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: strokes.outline, borderColor: colors.olive, backgroundColor: colors.white },
  input: { minHeight: ONE_LINE, maxHeight: sizes.hero, paddingHorizontal: space.lg },
});
