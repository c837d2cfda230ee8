import { colors, radii, sizes, space, strokes, widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Column, Row } from './Layout';
import { Motion } from './Motion';
import { OnOlive } from './OnOlive';
import { Text } from './Text';
import { useKeyboardHeight } from './use-keyboard-height';
import { useWide } from './use-wide';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Keeps its full height, for content that changes as it is searched. */
  tall?: boolean;
  /** As wide as a reading column on a desk. */
  broad?: boolean;
}

type OverlayProps = SheetProps & { placement: 'bottom' | 'centre' | 'side'; asks?: boolean };

/** Shares of the window. */
const DIALOG_WIDTH = 0.92;
const DRAWER_WIDTH = 0.9;
const AROUND_DIALOG = 0.06;
const ABOVE_SHEET = 0.1;

/** Paper keeps it below the status bar, whose light icons would be lost on white. */
function Panel({ placement, tall, broad, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation('kit');
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const height = window.height - useKeyboardHeight();
  // In points, since on iOS Paper splits a style between two views, and a percentage would be of the wrong one.
  const measures = {
    bottom: { marginTop: height * ABOVE_SHEET, paddingBottom: insets.bottom },
    centre: {
      width: Math.min(window.width * DIALOG_WIDTH, broad ? widths.reading : widths.form),
      marginVertical: height * AROUND_DIALOG,
    },
    side: { width: Math.min(window.width * DRAWER_WIDTH, widths.drawer), paddingBottom: insets.bottom },
  };
  return (
    <Modal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel={t('returnToPage')}
      style={placement !== 'centre' && styles.toTheFoot}
      contentContainerStyle={[styles.panel, styles[placement], measures[placement], tall && styles.tall]}
    >
      {children}
    </Modal>
  );
}

function Overlay(props: OverlayProps): ReactElement {
  const { placement, asks, title, onClose, children, footer } = props;
  const { t } = useTranslation('kit');
  const shift = placement === 'side' ? 'translateX' : 'translateY';

  return (
    <Layer label={title} mayCloseParent={asks} onClose={onClose}>
      <OnOlive value={false}>
        <AboveKeyboard style={styles.screen}>
          <Motion from={{ opacity: 0 }} to={{ opacity: 1 }} style={styles.scrim} />
          <Motion
            from={{ transform: `${shift}(${sizes.target}px)` }}
            to={{ transform: `${shift}(0px)` }}
            style={styles.fill}
          >
            <Panel {...props}>
              <Row style={styles.head}>
                <Text variant="heading" level={2} grow>
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </Row>
              {/* Paper makes the whole modal a live region, which would read a form out as it changes. */}
              <ScrollView
                tabIndex={0}
                aria-live="off"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer ? <Column style={styles.footer}>{footer}</Column> : null}
            </Panel>
          </Motion>
        </AboveKeyboard>
      </OnOlive>
    </Layer>
  );
}

/** Rises from the bottom of a phone, and stands in the middle of a desk. */
export function Sheet(props: SheetProps): ReactElement | null {
  const wide = useWide();
  return props.visible ? (
    <Overlay {...props} broad={wide && props.broad} placement={wide ? 'centre' : 'bottom'} />
  ) : null;
}

export function Drawer(props: SheetProps): ReactElement | null {
  return props.visible ? <Overlay {...props} placement="side" /> : null;
}

export function Dialog(props: SheetProps): ReactElement | null {
  return props.visible ? <Overlay {...props} asks placement="centre" /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  toTheFoot: { justifyContent: 'flex-end', marginBottom: 0 },
  panel: {
    flexShrink: 1,
    maxHeight: '100%',
    borderColor: colors.olive,
    backgroundColor: colors.white,
    shadowOpacity: 0,
  },
  bottom: {
    borderWidth: strokes.outline,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  centre: { alignSelf: 'center', borderWidth: strokes.outline, borderRadius: radii.sheet },
  side: { height: '100%', alignSelf: 'flex-end', borderLeftWidth: strokes.outline },
  tall: { height: '100%' },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: strokes.hairline,
    borderColor: colors.rule,
  },
});
