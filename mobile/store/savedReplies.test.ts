import { Buffer } from 'node:buffer';
import { HOUR, MINUTE } from '@halbeej/core/values/time';
import { act } from '@testing-library/react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useSavedAt } from '@/hooks/useSavedAt';
import { holdReplies, network, refusal, type Request } from '@/test/network';
import { launchWith, pass, signIn } from '@/test/phone';
import { disk } from '@/test/phoneStorage';
import { aCard, sampleShop } from '@/test/sampleShop';
import { languageChosen } from './language';
import { selectSavedCards } from './savedCards';

jest.useFakeTimers();

const { sampleBoard, sampleCart, sampleHome, sampleList, sampleProduct } = sampleShop.endpoints;

function useProductPage() {
  const query = sampleProduct.useQuery({ query: { id: 1 } });
  return { ...query, isOnline: useIsOnline(), savedAt: useSavedAt(query.currentData) };
}
const useList = () => sampleList.useInfiniteQuery({ query: {} });

async function open<Result>(useScreen: () => Result) {
  const app = await launchWith(useScreen);
  await pass();
  return app;
}

function seeProduct() {
  network.answer = () => ({ data: aCard(1), headers: { etag: 'W/"first"' } });
  return open(useProductPage);
}

function pageOfOne({ params, headers }: Request) {
  const page = Number(params.cursor ?? 1);
  const etag = `W/"page ${page}"`;
  if (headers['if-none-match'] === etag) return { status: 304, headers: { etag } };
  return { data: { items: [aCard(page)], nextCursor: String(page + 1) }, headers: { etag } };
}

const idsIn = ({ data }: ReturnType<typeof useList>) =>
  data?.pages.flatMap(({ items }) => items.map(({ id }: { id: string }) => id));

test('after a restart with no signal, a product that was seen shows with its age', async () => {
  const seenAt = Date.now();
  await seeProduct();
  jest.setSystemTime(seenAt + 3 * HOUR);
  network.answer = () => 'no signal';

  const { result } = await open(useProductPage);
  expect(result.current).toMatchObject({ data: aCard(1), isOnline: false, isFetching: false });
  expect(+result.current.savedAt! - seenAt).toBeLessThan(MINUTE);
});

test('a product seen only in an old list has the age of that list', async () => {
  const listedAt = Date.now();
  network.answer = () => ({ data: { items: [aCard(7)], nextCursor: null } });
  await open(useList);
  jest.setSystemTime(listedAt + 30 * HOUR);
  await seeProduct();

  network.answer = () => 'no signal';
  const { result } = await open(() => [useProductPage(), useSavedAt(aCard(7))] as const);
  expect(+result.current[1]! - listedAt).toBeLessThan(MINUTE);
});

test('a slow link shows the saved price first, then the new one', async () => {
  await seeProduct();
  const release = holdReplies();
  const { result } = await open(useProductPage);
  expect(result.current).toMatchObject({ data: aCard(1), isLoading: false, isOnline: true });

  release({ data: aCard(1, 12_000) });
  await pass();
  expect(result.current.data).toEqual(aCard(1, 12_000));
});

test('an app killed in the middle of a request asks again, and gets the new price', async () => {
  await seeProduct();
  holdReplies();
  await open(useProductPage);

  network.answer = () => ({ data: aCard(1, 12_000) });
  const { result } = await open(useProductPage);
  expect(result.current).toMatchObject({ data: aCard(1, 12_000), isFetching: false });
});

test('a product left two minutes ago still opens once the signal is gone', async () => {
  network.answer = () => ({ data: aCard(1) });
  const { store } = await open(useIsOnline);
  const visit = () => store.dispatch(sampleProduct.initiate({ query: {} }, { subscribe: false }));
  await visit();
  await pass(2 * MINUTE);

  network.answer = () => 'no signal';
  await act(async () => expect(await visit()).toMatchObject({ data: aCard(1), isError: true }));
});

test('an unchanged reply is a 304, and counts as fresh', async () => {
  await seeProduct();
  jest.setSystemTime(Date.now() + HOUR);
  network.answer = () => ({ status: 304, headers: { etag: 'W/"first"' } });

  const { result } = await open(useProductPage);
  expect(network.requests.at(-1)?.headers['if-none-match']).toBe('W/"first"');
  expect(result.current).toMatchObject({ data: aCard(1), isSuccess: true });
  expect(Date.now() - +result.current.savedAt!).toBeLessThan(MINUTE);
});

test.each([
  ['a timeout', 'timeout' as const],
  ["a Wi-Fi network's sign-in page", { data: '<html>Welcome</html>' }],
])('%s leaves the saved copy under the Offline bar', async (_, reply) => {
  await seeProduct();
  network.answer = () => reply;
  const { result } = await open(useProductPage);
  expect(result.current).toMatchObject({ data: aCard(1), isOnline: false });
});

test('a product that the shop has withdrawn is forgotten', async () => {
  await seeProduct();
  network.answer = () => refusal(404, 'not_found');
  const { result, store } = await open(useProductPage);
  expect(result.current.currentData).toBeUndefined();
  expect(selectSavedCards(store.getState())).toEqual([]);
});

test('a list keeps its pages offline, and refreshes without repeating a row', async () => {
  network.answer = pageOfOne;
  const first = await open(useList);
  await act(() => first.result.current.fetchNextPage());

  network.answer = () => 'no signal';
  expect(idsIn((await open(useList)).result.current)).toEqual(['1', '2']);

  network.answer = pageOfOne;
  const { result } = await open(useList);
  expect(network.requests.at(-1)?.headers['if-none-match']).toBe('W/"page 1"');
  await act(() => result.current.fetchNextPage());
  await pass();
  expect(idsIn(result.current)).toEqual(['1', '2']);
});

test('the saved cart follows a change that the app put in its cache', async () => {
  network.answer = () => ({ data: { qty: 1 }, headers: { etag: 'W/"one"' } });
  const { store } = await open(useIsOnline);
  await signIn(store, 'Asha');
  await store.dispatch(sampleCart.initiate());
  await store.dispatch(sampleShop.util.upsertQueryData('sampleCart', undefined, { qty: 3 }));

  network.answer = () => 'no signal';
  expect((await open(() => sampleCart.useQuery())).result.current.data).toEqual({ qty: 3 });
  expect(network.requests.at(-1)?.headers['if-none-match']).toBeUndefined();
});

test('only endpoints that say so are saved', async () => {
  network.answer = () => ({ data: { buyer: 'Asha' } });
  const { store, result } = await open(() => sampleBoard.useQuery());
  await store.persistor.flush();
  expect(result.current.data).toEqual({ buyer: 'Asha' });
  expect([...disk.values()].join()).not.toContain('Asha');
});

const asOlderVersion = (saved: string) => saved.replace(/version\\":\d+/, 'version\\":0');

test.each([
  ['of another version', asOlderVersion],
  ['that was cut short', (saved: string) => saved.slice(0, 40)],
])('a catalogue %s is discarded, and the language stays', async (_, spoil) => {
  const { store } = await seeProduct();
  await act(async () => store.dispatch(languageChosen('hi')));
  await store.persistor.flush();
  disk.set('halbeej.catalogue', spoil(disk.get('halbeej.catalogue')!));
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});

  network.answer = () => 'no signal';
  const { result } = await open(() => [useProductPage().data, useLocale().language]);
  expect(result.current).toEqual([undefined, 'hi']);
});

test('the language and the session that an earlier release saved are kept', async () => {
  const { store } = await open(useIsOnline);
  await signIn(store, 'Asha');
  await act(async () => store.dispatch(languageChosen('hi')));
  await store.persistor.flush();
  for (const [key, saved] of disk) disk.set(key, asOlderVersion(saved));

  expect((await open(useIsOnline)).store.getState()).toMatchObject({
    language: { chosen: 'hi' },
    session: { user: { name: 'Asha' } },
  });
});

test('after browsing 5,000 products, Home, the cart, the language and the latest lists survive', async () => {
  const { store } = await open(useIsOnline);
  network.answer = () => ({ data: { from: 'the server' } });
  await store.dispatch(sampleHome.initiate(undefined, { subscribe: false }));
  await signIn(store, 'Asha');
  await store.dispatch(sampleCart.initiate());
  await act(async () => store.dispatch(languageChosen('hi')));
  network.answer = ({ params: { list } }) => ({
    data: { items: Array.from({ length: 100 }, (_, row) => aCard(`${list}.${row}`)) },
  });
  for (let list = 1; list <= 50; list++) {
    await store.dispatch(sampleList.initiate({ query: { list } }));
  }

  network.answer = () => 'no signal';
  const later = await open(() => [
    sampleHome.useQuery().data,
    sampleCart.useQuery().data,
    useLocale().language,
  ]);
  expect(later.result.current).toEqual([{ from: 'the server' }, { from: 'the server' }, 'hi']);
  const ids = selectSavedCards(later.store.getState()).map(({ id }) => id);
  expect(ids).toContain('50.0');
  expect(ids).not.toContain('1.0');
  expect(ids.length).toBeGreaterThan(2000);
  expect(Buffer.byteLength(disk.get('halbeej.catalogue')!)).toBeLessThan(1_250_000);
});

test('offline search is given each saved product once, at its latest price', async () => {
  network.answer = () => ({ data: { deals: [aCard(1)], rows: [{ products: [aCard(2)] }] } });
  await open(() => sampleHome.useQuery());
  network.answer = () => ({ data: { ...aCard(1, 12_000), description: 'Sow in November' } });
  const { store } = await open(useProductPage);
  expect(selectSavedCards(store.getState())).toMatchObject([aCard(1, 12_000), aCard(2)]);
});
