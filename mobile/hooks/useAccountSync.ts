import { useEffect } from 'react';
import { useEditMeMutation, useMeQuery } from '@/store/endpoints/session';
import { useIsOnline } from './useIsOnline';
import { useAppSelector } from './useStore';
import { useUser } from './useUser';

/** Keeps the saved user fresh, and the account's language (used for SMS) the same as the phone's. */
export function useAccountSync(): void {
  const user = useUser();
  const isOnline = useIsOnline();
  const language = useAppSelector((state) => state.language.chosen);
  const [editMe] = useEditMeMutation();
  useMeQuery(undefined, { skip: !user });

  const isBehind = user !== null && user.language !== language;
  useEffect(() => {
    if (isBehind && isOnline) void editMe({ body: { language } });
  }, [isBehind, isOnline, language, editMe]);
}
