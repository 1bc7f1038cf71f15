import { DAY, MINUTE, SECOND } from '@halbeej/core/values/time';
import { network } from '@/test/network';
import { launchWith, pass } from '@/test/phone';
import { sampleShop } from '@/test/sampleShop';
import { useNow } from './useNow';

jest.useFakeTimers();

const clock = { now: () => new Date(Date.now() - 400 * DAY) };

function useCountdown() {
  sampleShop.useSampleHomeQuery();
  return useNow(SECOND);
}

test("a phone set to last year shows the server's time, also after a restart offline", async () => {
  network.answer = () => ({ data: {}, headers: { date: new Date().toUTCString() } });
  const online = await launchWith(useCountdown, { clock });
  await pass(MINUTE);
  expect(Math.abs(+online.result.current - Date.now())).toBeLessThan(3 * SECOND);

  network.answer = () => 'no signal';
  const offline = await launchWith(useCountdown, { clock });
  await pass();
  expect(Math.abs(+offline.result.current - Date.now())).toBeLessThan(3 * SECOND);
});
