import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ToastHost } from './toast';

/** iOS refuses to present a modal while it is dismissing another, which takes a few frames even with no animation. */
const DISMISSAL_MS = 100;

const InsideLayer = createContext(false);
let lastClosedAtMs = 0;

function useMayPresent(): boolean {
  const [mayPresent, setMayPresent] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    const followsAnother = Math.abs(Date.now() - lastClosedAtMs) < DISMISSAL_MS;
    const timer = followsAnother ? setTimeout(() => setMayPresent(true), DISMISSAL_MS) : undefined;
    if (!followsAnother) setMayPresent(true);
    return () => {
      clearTimeout(timer);
      lastClosedAtMs = Date.now();
    };
  }, []);
  return mayPresent;
}

interface LayerProps {
  label: string;
  onClose: () => void;
  /** An answer given here may close the layer around it too. */
  mayCloseParent?: boolean;
  children: ReactNode;
}

// React Native's Modal, unlike Paper's, keeps focus inside, closes on Escape and passes context on.
function OwnWindow({ label, onClose, children }: LayerProps): ReactElement {
  // A screen stays mounted under the next one, and its sheet must not hang over that.
  const inFront = useIsFocused();
  const mayPresent = useMayPresent();
  return (
    <Modal
      visible={inFront && mayPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <InsideLayer value>
        <Portal.Host>{children}</Portal.Host>
      </InsideLayer>
      <ToastHost />
    </Modal>
  );
}

function InParentWindow({ label, onClose, children }: LayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}

/** Covers the whole app for as long as it is mounted. */
export function Layer(props: LayerProps): ReactElement {
  // When two stacked modals close at once, iOS dismisses only the upper, and the lower then blocks every touch.
  const shares = Platform.OS === 'ios' && props.mayCloseParent && use(InsideLayer);
  return shares ? <InParentWindow {...props} /> : <OwnWindow {...props} />;
}
