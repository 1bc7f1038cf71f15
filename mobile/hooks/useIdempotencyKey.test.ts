import { act } from '@testing-library/react-native';
import { network, refusal, type Reply } from '@/test/network';
import { launchWith } from '@/test/phone';
import { disk } from '@/test/phoneStorage';
import { sampleShop } from '@/test/sampleShop';
import { useIdempotencyKey } from './useIdempotencyKey';

jest.useFakeTimers();

/** Starts the app, places an order that meets this reply, and gives the key that it carried. */
async function keySent(reply: Reply, purpose = 'order') {
  const { result, store } = await launchWith(() => useIdempotencyKey(purpose));
  let savedAtSending = '';
  network.answer = () => {
    savedAtSending = [...disk.values()].join();
    return reply;
  };
  await act(() =>
    result
      .current((headers) =>
        store.dispatch(sampleShop.endpoints.sampleOrder.initiate({ headers })).unwrap(),
      )
      .catch(() => null),
  );
  const key = network.requests.at(-1)?.headers['idempotency-key'];
  expect(savedAtSending).toContain(key);
  return key;
}

test.each<[string, Reply]>([
  ['a timeout', 'timeout'],
  ['a lost signal', 'no signal'],
  ['a server fault', refusal(500, 'server_error')],
])('after %s and a restart, the retry carries the same key', async (_, reply) => {
  expect(await keySent(reply)).toBe(await keySent({ data: {} }));
});

test.each<[string, Reply]>([
  ['a placed order', { data: {} }],
  ['a refusal', refusal(409, 'cart_changed')],
])('after %s, the next order has a new key', async (_, reply) => {
  expect(await keySent(reply)).not.toBe(await keySent({ data: {} }));
});

test('an unanswered order does not lend its key to a rental', async () => {
  expect(await keySent('timeout')).not.toBe(await keySent({ data: {} }, 'rental'));
});
