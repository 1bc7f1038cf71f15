import { RentalDates } from '@halbeej/core/rentals/api';
import type { ListingDetail } from '@halbeej/core/rentals/listings';
import {
  type DateRange,
  firstRentalDay,
  quoteRental,
  type RentalPrice,
} from '@halbeej/core/rentals/quote';
import { router } from 'expo-router';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useToast } from '@/components/ui/Toast';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useRequestRentalMutation } from '@/store/endpoints/rentals';

interface RentalRequestState {
  /** Either date is blank until it is chosen. */
  wanted: DateRange;
  firstDay: string;
  choose: (dates: DateRange) => void;
  price: RentalPrice | undefined;
  /** Why these dates will not do, or why sending failed. */
  problem: unknown;
  send: () => Promise<void>;
  isSending: boolean;
}

export function useRentalRequest(
  listing: ListingDetail,
  form: UseFormReturn<DateRange>,
  addressId: string | undefined,
): RentalRequestState {
  const { t } = useLocale();
  const toast = useToast();
  const now = useNow();
  const withKey = useIdempotencyKey(`rental/${listing.id}`);
  const [request, { error, reset }] = useRequestRentalMutation();
  const { startDate = '', endDate = '' } = useWatch({ control: form.control });
  const wanted = { startDate, endDate };
  const quote = RentalDates.safeParse(wanted).success
    ? quoteRental(listing, wanted, now)
    : undefined;

  const { submit, isSubmitting } = useSubmit(form, async (dates) => {
    const body = {
      ...dates,
      listingId: listing.id,
      addressId,
      expectedTotalPaise: quote?.price?.totalPaise,
    };
    const { id } = await withKey((headers) => request({ headers, body }).unwrap());
    toast(t('rentals.sent'));
    router.replace(`/rentals/${id}`);
  });

  return {
    wanted,
    firstDay: firstRentalDay(now),
    choose: (dates) => {
      if (error) reset();
      form.setValue('startDate', dates.startDate);
      form.setValue('endDate', dates.endDate);
    },
    price: quote?.price,
    problem: quote?.refusal ? { code: quote.refusal } : error,
    send: submit,
    isSending: isSubmitting,
  };
}
