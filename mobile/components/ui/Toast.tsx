import { SECOND } from '@halbeej/core/values/time';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, space } from '@/constants/theme';
import { Text } from './Text';

const SHOWN_FOR = 5 * SECOND;

type ShowToast = (message: string) => void;

const ShowContext = createContext<ShowToast>(() => undefined);
const OutletsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => undefined);
const CurrentContext = createContext<{ message?: string; outlet?: string }>({});

export function useToast(): ShowToast {
  return use(ShowContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ message: string }>();
  const [outlets, setOutlets] = useState<string[]>([]);
  const [show] = useState<ShowToast>(() => (message: string) => setToast({ message }));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowContext value={show}>
      <OutletsContext value={setOutlets}>
        <CurrentContext value={{ message: toast?.message, outlet: outlets.at(-1) }}>
          {children}
          {toast && outlets.length === 0 && <Toast message={toast.message} />}
        </CurrentContext>
      </OutletsContext>
    </ShowContext>
  );
}

/** A modal covers the whole app, so the one on top draws the toast itself. */
export function ToastOutlet(): ReactNode {
  const id = useId();
  const setOutlets = use(OutletsContext);
  const { message, outlet } = use(CurrentContext);

  useEffect(() => {
    setOutlets((outlets) => [...outlets, id]);
    return () => setOutlets((outlets) => outlets.filter((other) => other !== id));
  }, [id, setOutlets]);

  return message && outlet === id ? <Toast message={message} /> : null;
}

function Toast({ message }: { message: string }): ReactNode {
  const { top } = useSafeAreaInsets();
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
    backgroundColor: colors.toast,
  },
});
