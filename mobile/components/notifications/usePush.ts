import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useShop } from '@/hooks/useShop';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { Notifier } from '@/services';
import { api } from '@/store/api';
import {
  selectUnread,
  useForgetDeviceMutation,
  useMarkReadMutation,
  useRegisterDeviceMutation,
} from '@/store/endpoints/notifications';
import { newsAwaited, pushChanged } from '@/store/push';
import { openSubject, subjects } from './subjects';

const followedPage = /^\/(orders|rentals|tickets)\/[\da-f-]{36}$/;

/** Pushes need someone signed in, a sender on the server and a notifier in the app. */
export function useNotifier(): Notifier | undefined {
  const { notifier } = useServices();
  const user = useUser();
  return useShop()?.features.push && user ? notifier : undefined;
}

/** Asks once there is news to wait for, and looks again on each return, as from Settings. */
function usePermission(notifier: Notifier | undefined): void {
  const dispatch = useAppDispatch();
  const isFollowing = followedPage.test(usePathname());
  const hasUnread = useAppSelector((state) => Boolean(selectUnread(state).data?.count));
  const isWanted = useAppSelector(
    ({ push, session }) => push.permission !== 'unasked' && session.user?.notificationsOn,
  );
  const isInFront = useAppSelector((state) => state.api.config.focused);

  useEffect(() => {
    if (notifier && (isFollowing || hasUnread)) dispatch(newsAwaited());
  }, [notifier, isFollowing, hasUnread, dispatch]);

  useEffect(() => {
    if (!isWanted || !isInFront) return;
    void notifier
      ?.requestPermission()
      .catch(() => 'denied' as const)
      .then((permission) => dispatch(pushChanged({ permission })));
  }, [notifier, isWanted, isInFront, dispatch]);
}

function useRegistration(notifier: Notifier | undefined): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const session = useAppSelector((state) => state.session.token);
  const { permission, token: savedToken } = useAppSelector((state) => state.push);
  const [register] = useRegisterDeviceMutation();
  const [forget] = useForgetDeviceMutation();

  useEffect(() => {
    if (!session || !isOnline || permission !== 'granted') return;
    notifier?.registerDevice().then(
      (token) => {
        dispatch(pushChanged({ token }));
        void register({ body: { token } });
      },
      // It is tried again at the next start, and whenever the link returns.
      () => undefined,
    );
  }, [notifier, session, isOnline, permission, dispatch, register]);

  // A sign-out with no signal leaves the session, and so its pushes, alive on the server.
  const unwanted = !session || permission === 'denied' ? savedToken : null;
  useEffect(() => {
    if (!unwanted || !isOnline) return;
    const request = forget({ body: { token: unwanted } });
    void request.then(({ data }) => data && dispatch(pushChanged({ token: null })));
    return () => request.abort();
  }, [unwanted, isOnline, dispatch, forget]);
}

function useMessages(notifier: Notifier | undefined): void {
  const dispatch = useAppDispatch();
  const [markRead] = useMarkReadMutation();
  useEffect(
    () =>
      notifier?.onMessage(({ about, opened }) => {
        dispatch(api.util.invalidateTags(['Notifications', subjects[about.kind].tag]));
        if (!opened) return;
        openSubject(about);
        void markRead({ body: { aboutId: about.id } });
      }),
    [notifier, dispatch, markRead],
  );
}

export function usePush(): void {
  const notifier = useNotifier();
  usePermission(notifier);
  useRegistration(notifier);
  useMessages(notifier);
}
