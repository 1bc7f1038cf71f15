import type * as ExpoNotifications from 'expo-notifications';
import type { OnOpen, Push, Tray } from './tray';

type Library = typeof ExpoNotifications;

const CHANNEL = 'news';

/** The phone's own notifications. The library can throw as it loads, so it loads at first need. */
export function systemTray(load: () => Promise<Library>, onOpen: OnOpen): Tray {
  let started: Promise<Library> | undefined;

  async function start(): Promise<Library> {
    const library = await load();
    library.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    library.addNotificationResponseReceivedListener(({ notification }) =>
      onOpen(notification.request.content.data as Push['about']),
    );
    // Android 13 shows its question only to an app that has a channel.
    await library.setNotificationChannelAsync(CHANNEL, {
      name: 'HalBeej',
      importance: library.AndroidImportance.HIGH,
    });
    await library.requestPermissionsAsync();
    return library;
  }

  return {
    async requestPermission() {
      started ??= start();
      const { granted } = await (await started).getPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    show: async ({ notificationId, title, body, about }) =>
      (await started)?.scheduleNotificationAsync({
        identifier: notificationId,
        content: { title, body, data: about },
        trigger: { channelId: CHANNEL },
      }),
    clear: async () => (await started)?.dismissAllNotificationsAsync(),
  };
}
