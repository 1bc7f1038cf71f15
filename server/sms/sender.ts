import type { Language } from '@halbeej/core/values/language';

type SmsContent =
  | { template: 'sign_in_code'; variables: { code: string } }
  | { template: 'delivery_code'; variables: { code: string; order: string } };

export type SmsMessage = SmsContent & { to: string; language: Language };

export type SmsOutcome = 'accepted' | 'refused' | 'try_later';

export interface SmsSender {
  send(message: SmsMessage): Promise<SmsOutcome>;
}
