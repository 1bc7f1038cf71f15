import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';

/** Fills what the keyboard leaves: drawn edge to edge, Android no longer shrinks the window. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  // Android reports a closed keyboard as tall as the system bars, which would leave a gap.
  const enabled = useIsKeyboardOpen() || Platform.OS !== 'android';
  return (
    <KeyboardAvoidingView behavior="padding" enabled={enabled} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
