import { MAX_RENTAL_DAYS } from '@halbeej/core/rentals/quote';
import type { rentalRefusals } from '@halbeej/core/rentals/refusals';
import type { RefusalStrings } from '../strings';

export const rentalErrors: RefusalStrings<typeof rentalRefusals> = {
  en: {
    rental_too_soon: 'A rental can start tomorrow at the earliest.',
    rental_ends_before_start: 'The end date cannot be before the start date.',
    rental_too_long: `You can rent for at most ${MAX_RENTAL_DAYS} days at a time.`,
    rental_days_taken: 'Some of these days are already booked. Choose other days.',
    rental_price_changed: 'The price has changed. The total is now {{totalPaise}}.',
    rental_moved: 'This rental has changed in the meantime. Check its status.',
    rental_lapsed: 'Its first day has come, so this request can no longer be confirmed.',
    listing_has_rentals:
      'This machine has rentals, so its supplier cannot change. Add a new listing.',
  },
  hi: {
    rental_too_soon: 'बुकिंग आने वाले कल से या उसके बाद ही शुरू हो सकती है।',
    rental_ends_before_start: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।',
    rental_too_long: `एक बार में ज़्यादा से ज़्यादा ${MAX_RENTAL_DAYS} दिन की बुकिंग हो सकती है।`,
    rental_days_taken: 'इनमें से कुछ दिन पहले से बुक हैं। दूसरे दिन चुनें।',
    rental_price_changed: 'किराया बदल गया है। अब कुल {{totalPaise}} है।',
    rental_moved: 'इस बीच यह बुकिंग बदल गई है। इसे दोबारा देख लें।',
    rental_lapsed: 'इसका पहला दिन आ चुका है, इसलिए अब यह पक्की नहीं हो सकती।',
    listing_has_rentals: 'इस मशीन की बुकिंग हो चुकी है, इसलिए सप्लायर नहीं बदल सकता। नई मशीन जोड़ें।',
  },
};
