import { SECOND } from '@halbeej/core/values/time';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, shadows, space } from '@/constants/theme';
import { LayersProvider, useIsPageCovered } from './Layers';
import { Text } from './Text';

const SHOWN_FOR = 5 * SECOND;

type ShowToast = (message: string) => void;

const ShowContext = createContext<ShowToast>(() => undefined);
const MessageContext = createContext<string | undefined>(undefined);

export function useToast(): ShowToast {
  return use(ShowContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ message: string }>();
  const [show] = useState<ShowToast>(() => (message: string) => setToast({ message }));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowContext value={show}>
      <MessageContext value={toast?.message}>
        <LayersProvider>
          {children}
          <PageToast />
        </LayersProvider>
      </MessageContext>
    </ShowContext>
  );
}

function PageToast(): ReactNode {
  return useIsPageCovered() ? null : <Toast />;
}

/** A modal covers the whole app, so the one on top draws the toast itself. */
export function Toast(): ReactNode {
  const message = use(MessageContext);
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <View style={[styles.place, { top: top + space.sm }]}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" color="white" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: layout.column,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadows.dialog,
  },
});
