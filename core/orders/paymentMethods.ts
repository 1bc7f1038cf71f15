export const onlineMethods = ['upi', 'card', 'net_banking', 'wallet'] as const;
export type OnlineMethod = (typeof onlineMethods)[number];
