import { MINUTE, SECOND } from '@halbeej/core/values/time';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { network } from '@/test/network';
import { launchWith, pass } from '@/test/phone';
import { sampleShop } from '@/test/sampleShop';

// The real NetInfo, on a phone that has joined a Wi-Fi network.
jest.mock('@react-native-community/netinfo', () => {
  Object.assign(jest.requireActual('react-native').NativeModules.RNCNetInfo, {
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
    configure() {},
    addListener() {},
    removeListeners() {},
  });
  return jest.requireActual('@react-native-community/netinfo');
});
jest.useFakeTimers();

const fetchDouble = jest.fn();
globalThis.fetch = fetchDouble;

function serverSays(status: string | null) {
  network.answer = () => (status ? { data: { status } } : 'no signal');
  fetchDouble.mockImplementation(async () => (status ? { ok: true } : Promise.reject(new Error())));
}

async function watchOrder(pollingInterval = 0) {
  serverSays('placed');
  const { result } = await launchWith(() => ({
    status: sampleShop.useSampleCartQuery(undefined, {
      pollingInterval,
      skipPollingIfUnfocused: true,
    }).data?.status,
    isOnline: useIsOnline(),
  }));
  await pass();
  return result;
}

function moveApp(status: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  return act(async () => listener(status));
}

test('Wi-Fi with no route to our server is offline, and no other host is asked', async () => {
  const screen = await watchOrder();
  expect(screen.current.isOnline).toBe(true);

  serverSays(null);
  await pass(2 * MINUTE);

  expect(screen.current).toEqual({ status: 'placed', isOnline: false });
  expect(new Set(fetchDouble.mock.calls.map(([url]) => url))).toEqual(
    new Set(['http://shop.test/health']),
  );
  expect(new Set(network.requests.map(({ baseURL }) => baseURL))).toEqual(
    new Set(['http://shop.test']),
  );
});

test('the screen refreshes by itself when the link returns', async () => {
  const screen = await watchOrder();
  serverSays(null);
  await pass(2 * MINUTE);

  serverSays('shipped');
  await pass(6 * SECOND);
  expect(screen.current).toEqual({ status: 'shipped', isOnline: true });
});

test('polling rests in the background, and the screen refreshes on return', async () => {
  const screen = await watchOrder(10 * SECOND);
  await moveApp('background');
  serverSays('shipped');
  network.requests = [];
  await pass(5 * MINUTE);
  expect(network.requests).toEqual([]);

  await moveApp('active');
  await pass();
  expect(screen.current.status).toBe('shipped');
});
