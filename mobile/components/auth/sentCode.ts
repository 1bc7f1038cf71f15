import { createContext } from 'react';

export interface SentCode {
  phone: string;
  resendAfterSeconds: number;
}

/** Passed this way, and not in the address, so that no browser history keeps the number. */
export const SentCodeContext = createContext<{
  sent?: SentCode;
  setSent: (sent: SentCode) => void;
}>({
  setSent: () => undefined,
});
