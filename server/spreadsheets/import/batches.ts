import { setImmediate } from 'node:timers/promises';
import { BATCH } from '../stored';

/** A long list in parts, with a turn for other requests after each. */
export async function* inBatches<Part>(
  all: { length: number; slice(from: number, to: number): Part },
  size = BATCH,
): AsyncGenerator<Part> {
  for (let done = 0; done < all.length; done += size) {
    yield all.slice(done, done + size);
    await setImmediate();
  }
}
