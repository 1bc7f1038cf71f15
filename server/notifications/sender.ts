export interface PushMessage {
  deviceToken: string;
  notificationId: string;
  title: string;
  body: string;
  /** What a tap opens. */
  about: { kind: string; id: string };
}

export interface PushSender {
  /** Throws when it should be tried again. */
  send(message: PushMessage): Promise<'sent' | 'unknown_device'>;
}
