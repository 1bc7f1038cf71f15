import type { ReactNode } from 'react';
import { Modal, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { useLayer } from './Layers';
import { Toast } from './Toast';

interface Props {
  label: string;
  /** Called for a tap outside, Android's back button and the Escape key. */
  onDismiss: () => void;
  /** Places the content in the window. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under sheets and dialogs. */
export function Overlay({ label, onDismiss, style, children }: Props): ReactNode {
  const { isCovered } = useLayer();
  // The keyboard can push a tall sheet all the way up.
  const belowStatusBar = { marginTop: useSafeAreaInsets().top };
  return (
    <Modal
      aria-label={label}
      // A phone does this itself, and there the covering modal is inside this one.
      aria-hidden={isCovered && Platform.OS === 'web'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={styles.scrim}
      />
      <AboveKeyboard>
        <View onAccessibilityEscape={onDismiss} style={[styles.layer, belowStatusBar, style]}>
          {children}
        </View>
      </AboveKeyboard>
      {!isCovered && <Toast />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  layer: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
});
