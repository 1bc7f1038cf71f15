/** What a notification can be about, which decides the screen that a tap opens. */
export const noticeKinds = ['order', 'recharge', 'rental', 'ticket'] as const;
export type NoticeKind = (typeof noticeKinds)[number];
