import { EventEmitter, once } from 'node:events';
import { MINUTE } from '@halbeej/core/values/time';
import { runOnce } from 'graphile-worker';
import { expect, onTestFinished, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { enqueue } from '../platform/jobs';
import { workerOptions } from '../platform/worker';
import { freeLostJobs } from './lostJobs';

const { shop, clock } = await emptyShop();

const work = (run) => runOnce(workerOptions(shop, [{ name: 'errand', run }]));

test('a job whose server went silent is given to another after three minutes', async () => {
  await shop.transaction((tx) => enqueue(tx, 'errand', 'parcel'));
  const silent = new EventEmitter();
  const stuck = work(() => silent.emit('took') && once(silent, 'wake'));
  onTestFinished(() => silent.emit('wake') && stuck);
  await once(silent, 'took');

  const takenAfter = async (wait) => {
    const taken = [];
    clock.advance(wait);
    await freeLostJobs(shop);
    await work((_, id) => taken.push(id));
    return taken;
  };
  expect(await takenAfter(MINUTE)).toEqual([]);
  expect(await takenAfter(3 * MINUTE)).toEqual(['parcel']);
});
