import type { SmsMessage, SmsOutcome, SmsSender } from '@halbeej/server/sms/sender';
import { smsText } from '@halbeej/server/sms/text';

export type SentSms = SmsMessage & { text: string };

export class SmsStandIn implements SmsSender {
  outcome: SmsOutcome = 'accepted';
  onSend?: (sms: SentSms) => void;
  private readonly inboxes = new Map<string, SentSms[]>();

  async send(message: SmsMessage): Promise<SmsOutcome> {
    if (this.outcome === 'accepted') {
      const sms = { ...message, text: smsText(message) };
      this.inboxes.set(message.to, [sms, ...this.sentTo(message.to).slice(0, 49)]);
      this.onSend?.(sms);
    }
    return this.outcome;
  }

  /** Newest first. */
  sentTo(phone: string): SentSms[] {
    return this.inboxes.get(phone) ?? [];
  }
}
