import type { Notifier, NotifierMessage } from '@/services';

export interface Push {
  notificationId: string;
  title: string;
  body: string;
  about: NotifierMessage['about'];
}

/** Somewhere to show a push. */
export interface Tray {
  requestPermission: Notifier['requestPermission'];
  show(push: Push): Promise<unknown>;
  clear(): Promise<unknown>;
}

export type OnOpen = (about: Push['about']) => void;
