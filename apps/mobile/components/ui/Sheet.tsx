import { colors, radii, sizes, space, strokes, widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Column, Row } from './Layout';
import { Motion } from './Motion';
import { OnOlive } from './OnOlive';
import { Text } from './Text';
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

function Overlay({ placement, asks, title, onClose, children, footer, tall, broad }: OverlayProps): ReactElement {
  const { t } = useTranslation('kit');
  const insets = useSafeAreaInsets();
  const shift = placement === 'side' ? 'translateX' : 'translateY';
  const safeArea = {
    paddingTop: placement === 'side' ? insets.top : 0,
    paddingBottom: placement === 'centre' ? 0 : insets.bottom,
  };

  return (
    <Layer label={title} mayCloseParent={asks} onClose={onClose}>
      <OnOlive value={false}>
        <AboveKeyboard
          style={[
            styles.screen,
            placement === 'centre' && styles.centred,
            placement !== 'side' && { paddingTop: insets.top },
          ]}
        >
          <Motion
            from={{ opacity: 0 }}
            to={{ opacity: 1 }}
            style={styles.scrim}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Motion
            style={[styles.panel, styles[placement], safeArea, tall && styles.tall, broad && styles.broad]}
            from={{ transform: `${shift}(${sizes.target}px)` }}
            to={{ transform: `${shift}(0px)` }}
          >
            <Row style={styles.head}>
              <Text variant="heading" level={2} grow>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <Column style={styles.footer}>{footer}</Column> : null}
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
  centred: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: { flexShrink: 1, borderColor: colors.olive, backgroundColor: colors.white },
  bottom: {
    maxHeight: '90%',
    borderWidth: strokes.outline,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  centre: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: widths.form,
    maxHeight: '88%',
    borderWidth: strokes.outline,
    borderRadius: radii.sheet,
  },
  side: { flexGrow: 1, alignSelf: 'flex-end', width: '90%', maxWidth: widths.drawer, borderLeftWidth: strokes.outline },
  tall: { height: '88%' },
  broad: { maxWidth: widths.reading },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: strokes.hairline,
    borderColor: colors.rule,
  },
});
