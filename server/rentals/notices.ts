import type { RentalMove, RentalReason } from '@halbeej/core/rentals/status';
import { inLanguage, type Language } from '@halbeej/core/values/language';
import type { Vocabulary } from '@halbeej/core/values/vocabulary';
import { eq } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import { only, type Tx } from '../platform/database';
import { listings, type RentalRow } from './tables';

type News = RentalMove | 'deposit_returned';

const titles: Vocabulary<News> = {
  confirmed: { en: 'Rental confirmed', hi: 'बुकिंग पक्की हो गई' },
  rejected: { en: 'Rental request not accepted', hi: 'बुकिंग नहीं हो पाई' },
  in_use: { en: 'Machine handed over', hi: 'मशीन आपको दे दी गई' },
  returned: { en: 'Machine returned', hi: 'मशीन वापस हो गई' },
  cancelled: { en: 'Rental cancelled', hi: 'बुकिंग रद्द हो गई' },
  deposit_returned: { en: 'Deposit returned', hi: 'ज़मानत लौटा दी गई' },
};

const nothingToPay = { en: 'You have nothing to pay.', hi: 'आपको कोई पैसा नहीं देना है।' };

const advice: Vocabulary<News | RentalReason> = {
  confirmed: {
    en: 'Call the supplier to fix a time. Pay at handover.',
    hi: 'सप्लायर को फ़ोन करके समय तय कर लें। पैसे मशीन मिलने पर दें।',
  },
  in_use: {
    en: 'Please return it on the last day of your rental.',
    hi: 'बुकिंग के आखिरी दिन मशीन लौटा दें।',
  },
  returned: { en: 'Thank you for renting with us.', hi: 'हमसे मशीन लेने के लिए धन्यवाद।' },
  deposit_returned: {
    en: 'If you have not got it, report a problem.',
    hi: 'पैसे न मिले हों तो शिकायत करें।',
  },
  days_taken: {
    en: 'Those days went to another booking. Try other days.',
    hi: 'उन दिनों की दूसरी बुकिंग पक्की हो गई। दूसरे दिन चुनें।',
  },
  unanswered: {
    en: 'Sorry, we could not confirm it in time.',
    hi: 'माफ़ करें, हम इसे समय पर पक्का नहीं कर पाए।',
  },
  supplier_unverified: {
    en: 'It is no longer for rent. Try another machine.',
    hi: 'यह अब किराए पर नहीं है। दूसरी मशीन देखें।',
  },
  rejected: nothingToPay,
  cancelled: nothingToPay,
  by_buyer: nothingToPay,
  by_shop: nothingToPay,
};

/** A farmer may have several requests for one machine, so a notice names the days. */
function daysOf({ startDate, endDate }: RentalRow, language: Language): string {
  const dayMonth = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  return new Intl.DateTimeFormat(`${language}-IN`, dayMonth).formatRange(
    new Date(startDate),
    new Date(endDate),
  );
}

export async function tellBuyer(
  tx: Tx,
  rental: RentalRow,
  news: News,
  now: Date,
  reason?: RentalReason,
): Promise<void> {
  const { title } = only(
    await tx
      .select({ title: listings.title })
      .from(listings)
      .where(eq(listings.id, rental.listingId)),
  );
  const bodyIn = (language: Language): string =>
    `${inLanguage(title, language)} (${daysOf(rental, language)}): ${advice[reason ?? news][language]}`;
  const body = { en: bodyIn('en'), hi: bodyIn('hi') };
  const about = { kind: 'rental', id: rental.id } as const;
  await notify(tx, rental.userId, { about, title: titles[news], body }, now);
}
