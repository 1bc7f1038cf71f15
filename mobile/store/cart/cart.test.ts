import type { CartInput } from '@halbeej/core/cart/api';
import { qtyIn, toCartProduct } from '@halbeej/core/cart/edits';
import { priceCart } from '@halbeej/core/cart/pricing';
import { act } from '@testing-library/react-native';
import { useUser } from '@/hooks/useUser';
import { holdReplies, network, refusal, type Reply, type Request } from '@/test/network';
import { launchWith, pass, signIn } from '@/test/phone';
import { aCard } from '@/test/sampleShop';
import type { AppThunk } from '..';
import { useCartQuery } from '../endpoints/cart';
import { signOut } from '../sessionEffects';
import { addToCart, setQuantity } from './changes';
import { selectCart, selectNotice } from './draft';

jest.useFakeTimers();

const productOf = (id: string) => toCartProduct({ ...aCard(id), stock: 9 });
const [seed, urea] = [productOf('seed'), productOf('urea')];

/** A server that keeps one cart, as quantities by product. */
function cartServer(quantities: Record<string, number>) {
  const server = {
    quantities,
    version: 1,
    answer({ method, url, data }: Request): Reply {
      if (url !== '/cart') return { data: {} };
      if (method === 'put') {
        const { items, version }: CartInput = JSON.parse(data);
        if (version !== server.version) return refusal(409, 'stale_edit');
        server.quantities = Object.fromEntries(items.map((item) => [item.productId, item.qty]));
        server.version++;
      }
      const lines = Object.entries(server.quantities).map(([id, requestedQty]) => ({
        ...productOf(id),
        requestedQty,
      }));
      return { data: { ...priceCart(lines, null), version: server.version } };
    },
  };
  network.answer = server.answer;
  return server;
}

async function openApp(quantities: Record<string, number>, buyer?: string) {
  const server = cartServer(quantities);
  const { store } = await launchWith(() => useCartQuery(undefined, { skip: !useUser() }));
  if (buyer) await signIn(store, buyer);
  await pass();
  return {
    server,
    store,
    tap: (change: AppThunk<unknown>) => act(() => void store.dispatch(change)),
    shown: (productId: string) => qtyIn(selectCart(store.getState()), productId),
    notice: () => selectNotice(store.getState()),
  };
}

const saves = () => network.requests.filter(({ method }) => method === 'put');

test('quick taps show at once, with their total, and become one request', async () => {
  const { server, store, tap } = await openApp({ seed: 1 }, 'Asha');

  for (const qty of [2, 3, 4]) {
    await pass(300);
    tap(setQuantity(seed, qty));
  }
  expect(selectCart(store.getState())).toMatchObject({ totalPaise: 60_000, deliveryPaise: 0 });
  expect(saves()).toHaveLength(0);

  await pass(1000);
  expect(saves()).toHaveLength(1);
  expect(server.quantities).toEqual({ seed: 4 });
});

test('a tap made while a request is out survives its reply and is sent next', async () => {
  const { server, tap, shown } = await openApp({ seed: 1 }, 'Asha');
  const release = holdReplies();
  tap(setQuantity(seed, 2));
  await pass(1000);
  tap(setQuantity(seed, 3));
  await pass(1000);
  expect(saves()).toHaveLength(1);

  network.answer = server.answer;
  release(server.answer(saves()[0]!));
  await pass();
  expect(shown('seed')).toBe(3);
  await pass(1000);
  expect(server.quantities).toEqual({ seed: 3 });
});

test('a refusal rolls the cart back and says why', async () => {
  const { server, tap, shown, notice } = await openApp({ seed: 1 }, 'Asha');
  network.answer = (request) =>
    request.method === 'put' ? refusal(422, 'product_withdrawn') : server.answer(request);

  tap(addToCart([{ product: urea, qty: 1 }]));
  expect(shown('urea')).toBe(1);
  await pass(1000);

  expect([shown('seed'), shown('urea')]).toEqual([1, 0]);
  expect(notice()).toMatchObject({ problem: { code: 'product_withdrawn' } });
});

test('a refused product does not take the other taps of its request with it', async () => {
  const { server, tap } = await openApp({ seed: 1 }, 'Asha');
  const error = { code: 'product_withdrawn', details: { productId: 'urea' } };
  network.answer = (request) =>
    request.data?.includes('urea') ? { status: 422, data: { error } } : server.answer(request);

  tap(setQuantity(seed, 5));
  tap(addToCart([{ product: urea, qty: 1 }]));
  await pass(2000);

  expect(server.quantities).toEqual({ seed: 5 });
});

test('a change made on an old copy does not bring ordered lines back', async () => {
  const { server, tap, shown } = await openApp({ seed: 3 }, 'Asha');
  Object.assign(server, { quantities: {}, version: 2 });

  tap(addToCart([{ product: urea, qty: 1 }]));
  await pass(1000);

  expect(server.quantities).toEqual({ urea: 1 });
  expect(shown('seed')).toBe(0);
});

test("a guest's three join the eight in their cart once, cut to the nine in stock", async () => {
  const { server, store, tap, notice } = await openApp({ seed: 8, urea: 2 });
  tap(addToCart([{ product: seed, qty: 3 }]));

  await signIn(store, 'Asha');
  await pass(5000);

  expect(server.quantities).toEqual({ seed: 9, urea: 2 });
  expect(saves()).toHaveLength(1);
  expect(notice()).toMatchObject({ kind: 'stock', qty: 9 });
});

test("one buyer's unsent taps and late reply never reach the next", async () => {
  const { server, store, tap, shown, notice } = await openApp({ seed: 1 }, 'Asha');
  const release = holdReplies();
  tap(setQuantity(seed, 2));
  await pass(1000);
  tap(setQuantity(seed, 3));

  const nextServer = cartServer({});
  tap(signOut);
  await signIn(store, 'Bhola');
  await pass();
  tap(addToCart([{ product: urea, qty: 1 }]));
  release(server.answer(saves()[0]!));
  await pass(5000);

  expect(nextServer.quantities).toEqual({ urea: 1 });
  expect([shown('seed'), notice()]).toEqual([0, null]);
});
