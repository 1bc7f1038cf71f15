import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../test/support/databases';
import { createLog } from './log';
import { migrate } from './migrate';

test('a database that cannot hold Hindi is refused before the shop opens', async () => {
  const database = await createScratchDatabase('template0', `encoding 'LATIN1' locale 'C'`);
  onTestFinished(database.drop);
  await expect(migrate(database.url, createLog('silent'))).rejects.toThrow('is in LATIN1');
});
