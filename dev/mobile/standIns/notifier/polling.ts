import { SECOND } from '@halbeej/core/values/time';
import { isRunningInExpoGo } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Notifier, NotifierMessage } from '@/services';
import { pageTray } from './pageTray';
import { systemTray } from './systemTray';
import type { OnOpen, Push, Tray } from './tray';

const POLL_EVERY = 3 * SECOND;

const newToken = (): string => `dev_${Math.random().toString(36).slice(2)}`;
const carryOn = (): undefined => undefined;

// Loading expo-notifications throws in Expo Go on Android, and Metro treats that as fatal.
function chooseTray(onOpen: OnOpen): Tray & { banner?: ReactNode } {
  return Platform.OS === 'web' || (Platform.OS === 'android' && isRunningInExpoGo())
    ? pageTray(onOpen)
    : systemTray(() => import('expo-notifications'), onOpen);
}

/** Push with no vendor: it polls the server's stand-in, and raises what it finds on this device. */
export function createNotifierStandIn(apiUrl: string): { notifier: Notifier; banner: ReactNode } {
  let token = newToken();
  let isRegistered = false;
  let listener: ((message: NotifierMessage) => void) | undefined;
  const tray = chooseTray((about) => listener?.({ about, opened: true }));

  async function poll(): Promise<void> {
    const askedFor = listener;
    const reply = await fetch(`${apiUrl}/dev/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token }),
    });
    const { items }: { items: Push[] } = await reply.json();
    if (listener !== askedFor) return;
    for (const push of items) {
      listener?.({ about: push.about, opened: false });
      await tray.show(push);
    }
  }

  const notifier: Notifier = {
    requestPermission: tray.requestPermission,
    async registerDevice() {
      isRegistered = true;
      return token;
    },
    onMessage(handler) {
      listener = handler;
      const timer = setInterval(() => isRegistered && poll().catch(carryOn), POLL_EVERY);
      return () => {
        listener = undefined;
        // What is still held for one person must not reach the next on this phone.
        token = newToken();
        isRegistered = false;
        clearInterval(timer);
        tray.clear().catch(carryOn);
      };
    },
  };
  return { notifier, banner: tray.banner };
}
