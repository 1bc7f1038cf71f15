import { SECOND } from '@halbeej/core/values/time';
import {
  createRef,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, radius, shadows, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { OnOpen, Push, Tray } from './tray';

const SHOWN_FOR = 5 * SECOND;
const dismissLabel = { en: 'Dismiss notification', hi: 'नोटिफ़िकेशन छिपाएँ' };

type Show = (push?: Push) => void;

function Banner({ ref, onOpen }: { ref: Ref<Show>; onOpen: OnOpen }): ReactNode {
  const { local } = useLocale();
  const { top } = useSafeAreaInsets();
  const [push, setPush] = useState<Push>();
  useImperativeHandle(ref, () => (next) => setPush(next));
  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(() => setPush(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [push]);
  if (!push) return null;

  const open = (): void => {
    setPush(undefined);
    onOpen(push.about);
  };
  // It sits below the header, clear of the back arrow and of the app's own toast.
  return (
    <View style={[styles.place, { top: top + layout.touch + space.sm }]}>
      <View role="status" style={styles.banner}>
        <Touchable onPress={open} style={styles.message}>
          <IconDisc icon="notifications-outline" size={layout.compact} ink="white" fill="green" />
          <View style={styles.words}>
            <Text variant="strong">{push.title}</Text>
            <Text color="muted" numberOfLines={2}>
              {push.body}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="close" label={local(dismissLabel)} onPress={() => setPush(undefined)} />
      </View>
    </View>
  );
}

/** A notice inside the app. It needs no permission, but obeys a browser that blocks notifications. */
export function pageTray(onOpen: OnOpen): Tray & { banner: ReactNode } {
  const show = createRef<Show>();
  return {
    banner: <Banner ref={show} onOpen={onOpen} />,
    async requestPermission() {
      if (Platform.OS !== 'web' || !window.isSecureContext) return 'granted';
      const { state } = await navigator.permissions.query({ name: 'notifications' });
      return state === 'denied' ? 'denied' : 'granted';
    },
    show: async (push) => show.current?.(push),
    clear: async () => show.current?.(),
  };
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: layout.column,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.gold,
    borderRadius: radius.banner,
    backgroundColor: colors.page,
    boxShadow: shadows.dialog,
  },
  message: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
});
