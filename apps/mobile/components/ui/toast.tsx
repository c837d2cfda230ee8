import { colors, durationsMs, radii, sizes, space, strokes, widths } from '@sesafar/design-tokens';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { dismissToast, useToasts } from '@/stores/toasts';
import { Text } from './Text';
import { useKeyboardHeight } from './use-keyboard-height';

export { toast } from '@/stores/toasts';

export function ToastHost(): ReactElement | null {
  const id = useId();
  const keyboardHeight = useKeyboardHeight();
  const { current, shownCount, hostIds } = useToasts();
  useEffect(() => {
    // What was said before a sheet opened would only cover its form.
    useToasts.setState((state) => ({
      hostIds: [...state.hostIds, id],
      current: state.hostIds.length > 0 ? undefined : state.current,
    }));
    return () => useToasts.setState((state) => ({ hostIds: state.hostIds.filter((other) => other !== id) }));
  }, [id]);

  if (!current || hostIds.at(-1) !== id) return null;
  return (
    <Snackbar
      key={shownCount}
      visible
      elevation={0}
      pointerEvents={current.action ? 'box-none' : 'none'}
      duration={durationsMs.toast}
      onDismiss={dismissToast}
      action={current.action && { ...current.action, textColor: colors.cream }}
      wrapperStyle={[styles.place, { marginBottom: keyboardHeight }]}
      style={[styles.toast, current.tone === 'wrong' && styles.wrong]}
    >
      <Text variant="small" tone="inverse">
        {current.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a pinned footer.
  place: { bottom: sizes.tabBar + space.lg, alignItems: 'center' },
  toast: {
    width: '92%',
    maxWidth: widths.form,
    borderRadius: radii.control,
    borderWidth: strokes.hairline,
    borderColor: colors.cream,
    backgroundColor: colors.text,
  },
  wrong: { backgroundColor: colors.wrong },
});
