import { istDate } from '@halbeej/core/values/time';
import { sql } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Shop } from '../shop';
import type { SmsMessage, SmsOutcome } from './sender';
import { smsDays } from './tables';

/** Sends within the day's cap. It calls the gateway, so never use it inside a transaction. */
export async function sendSms(shop: Shop, message: SmsMessage): Promise<SmsOutcome> {
  const today = only(
    await shop.db
      .insert(smsDays)
      .values({ day: istDate(shop.now()), sent: 1 })
      .onConflictDoUpdate({ target: smsDays.day, set: { sent: sql`${smsDays.sent} + 1` } })
      .returning(),
  );
  // Anyone can ask for sign-in codes. Only staff cause delivery codes, which a flood must not stop.
  if (message.template === 'sign_in_code' && today.sent > shop.smsPerDay) {
    shop.log.warn('the daily SMS cap is reached');
    return 'try_later';
  }
  try {
    const outcome = await shop.services.sms.send(message);
    // Some gateways refuse a wrong password or template just as they do a wrong number.
    if (outcome === 'refused') {
      shop.log.warn(
        { template: message.template, language: message.language },
        'an SMS was refused',
      );
    }
    return outcome;
  } catch (err) {
    shop.log.error({ err }, 'the SMS sender failed');
    return 'try_later';
  }
}
