export interface PushMessage {
  deviceToken: string;
  /** A message may be sent again after a failure. Use this as its collapse key. */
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
