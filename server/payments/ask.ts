import type { Shop } from '../shop';
import type { PaymentProvider } from './provider';

/** The provider's answer, or null when it gives none. Never call this inside a transaction. */
export async function askProvider<Answer>(
  shop: Shop,
  question: (provider: PaymentProvider) => Promise<Answer>,
): Promise<Answer | null> {
  try {
    return shop.services.payments ? await question(shop.services.payments) : null;
  } catch (err) {
    shop.log.warn({ err }, 'the payment provider did not answer');
    return null;
  }
}
