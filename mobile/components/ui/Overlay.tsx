import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors } from '@/constants/theme';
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
  return (
    <Modal
      aria-label={label}
      aria-hidden={isCovered}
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
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onAccessibilityEscape={onDismiss} style={[styles.layer, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {!isCovered && <Toast />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  layer: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
});
