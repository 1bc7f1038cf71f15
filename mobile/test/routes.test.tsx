import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as realPause } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { root } from '@/locales/root';
import type { AppStore } from '@/store';
import { signedIn } from '@/store/session';
import { startDemoServer } from './demoServer';
import { network } from './network';
import { launch, pass } from './phone';

jest.useFakeTimers();

const appFolder = join(__dirname, '../app');
const routes = readdirSync(appFolder, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|\/index|\+|\.tsx$/g, '') || '/');

/** What fills each route's parameter: a word, or the id of the first row of an API list. */
const samples: Record<string, string> = {
  '/category/[category]': 'seeds',
  '/crop/[crop]': 'wheat',
  '/listing/[id]': '/rental-listings',
  '/offer/[id]': '/offers',
  '/orders/[id]': '/orders',
  '/payment/[orderId]': '/orders',
  '/product/[id]': '/products',
  '/rentals/[id]': '/rentals',
  '/reviews/[productId]': '/products?sort=rating',
  '/staff/order/[id]': '/orders',
  '/staff/rental/[id]': '/rentals',
  '/staff/ticket/[id]': '/tickets',
  '/tickets/[id]': '/tickets',
};

/** Routes that lead elsewhere when they are opened out of turn. */
const redirects: Record<string, string> = {
  '/code': '/sign-in',
  '/name': '/',
  '/payment': '/orders',
};

let server: Awaited<ReturnType<typeof startDemoServer>>;
beforeAll(async () => void (server = await startDemoServer()), 600_000);
afterAll(() => server.stop());

async function pathOf(route: string) {
  if (!route.includes('[')) return route;
  let sample = samples[route];
  if (!sample) throw new Error(`Add a sample for ${route}`);
  if (sample.startsWith('/')) {
    const headers = { authorization: `Bearer ${server.sessions.buyer.token}` };
    sample = JSON.parse((await server.answer({ url: sample, headers })).data).items[0].id;
  }
  return route.replace(/\[\w+\]/, sample);
}

function sessionFor(route: string) {
  const { buyer, courier, staff } = server.sessions;
  if (route.startsWith('/staff')) return staff;
  if (route.startsWith('/courier')) return courier;
  return ['/sign-in', '/code'].includes(route) ? null : buyer;
}

const queriesOf = (store: AppStore) => Object.values(store.getState().api.queries);

async function untilLoaded(store: AppStore) {
  do {
    await act(() => realPause(20));
    await pass();
  } while (queriesOf(store).some((query) => query?.status === 'pending'));
}

test.each(routes)('%s draws with the demo shop', async (route) => {
  const complaints = jest.spyOn(console, 'error').mockClear();
  const path = await pathOf(route);
  const session = sessionFor(route);
  network.answer = server.answer;
  const { store, wrapper } = await launch();
  await pass();
  if (session) store.dispatch(signedIn(session));

  renderRouter(appFolder, { initialUrl: path, wrapper });
  await untilLoaded(store);

  expect(complaints).not.toHaveBeenCalled();
  expect(queriesOf(store).filter((query) => query?.error)).toEqual([]);
  expect(screen.queryByText(root.en.crash.title)).toBeNull();
  expect(screen.getAllByText(/\w/)).not.toHaveLength(0);
  expect(screen).toHavePathname(path.replace(/^\/[\w-]+/, (start) => redirects[start] ?? start));
});
