import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { useProblemText } from '@/hooks/useProblemText';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { type CartNotice, noticed, selectNotice, waitEnded } from '@/store/cart/draft';
import { useCartQuery } from '@/store/endpoints/cart';

function useNoticeText(): (notice: CartNotice) => string {
  const { t, local } = useLocale();
  const problemText = useProblemText();
  return (notice) => {
    if (notice.kind === 'refused') return problemText(notice.problem);
    if (!('name' in notice)) return t(`cart.notice.${notice.kind}`);
    const { kind, name, qty } = notice;
    return t(`cart.notice.${qty === 0 ? 'soldOut' : kind}`, { name: local(name), qty });
  };
}

/** Keeps the cart at hand for every card, and says so when a change to it did not hold. */
export function useCartUpkeep(): void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const noticeText = useNoticeText();
  const notice = useAppSelector(selectNotice);
  const isGuest = !useUser();
  const isSigningIn = useSegments()[0] === '(auth)';

  useCartQuery(undefined, { skip: isGuest });

  useEffect(() => {
    if (!notice) return;
    dispatch(noticed(null));
    toast(noticeText(notice));
  }, [dispatch, notice, noticeText, toast]);

  // What a guest tapped before backing out of sign-in must not reach the next person's cart.
  useEffect(() => {
    if (isGuest && !isSigningIn) dispatch(waitEnded());
  }, [dispatch, isGuest, isSigningIn]);
}
