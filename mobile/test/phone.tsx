import type { User } from '@halbeej/core/accounts/api';
import { act, cleanup, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Providers } from '@/components/root/Providers';
import type { Services } from '@/services';
import { type AppStore, createStore } from '@/store';
import { signedIn } from '@/store/session';

let running: AppStore | undefined;

/** Ends the app, leaving only what it has saved. */
async function quit() {
  cleanup();
  running?.persistor.pause();
  await running?.persistor.flush();
  running = undefined;
}

afterEach(quit);

/** Starts the app's state afresh from what the phone has saved. Render inside `wrapper`. */
export async function launch(overrides: Partial<Services> = {}) {
  await quit();
  const services = { apiUrl: 'http://shop.test', clock: { now: () => new Date() }, ...overrides };
  const store = createStore(services);
  running = store;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Providers services={services} store={store}>
      {children}
    </Providers>
  );
  return { store, wrapper };
}

/** Launches with a hook in place of the screens. */
export async function launchWith<Result>(useHook: () => Result, overrides?: Partial<Services>) {
  const { store, wrapper } = await launch(overrides);
  const useShown = jest.fn(useHook);
  const { result } = renderHook(() => useShown(), { wrapper });
  await waitFor(() => expect(useShown).toHaveBeenCalled());
  return { store, result };
}

export function signIn(store: AppStore, name: string) {
  const user = {
    id: `id of ${name}`,
    name,
    role: 'buyer',
    language: 'en',
    notificationsOn: true,
  } as User;
  return act(async () => void store.dispatch(signedIn({ token: `token of ${name}`, user })));
}

/** Moves Jest's fake timers on, and lets what they started finish. */
export function pass(ms = 100) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}
