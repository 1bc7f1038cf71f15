import { createLog } from '@halbeej/server/platform/log';
import { migrate } from '@halbeej/server/platform/migrate';
import { createScratchDatabase } from './databases';
import { demoTemplate } from './demoTemplate';

/** Makes the demo shop and an empty one for the run. Each journey then copies one of them. */
export default async function setup() {
  const demo = await demoTemplate();
  const empty = await createScratchDatabase();
  await migrate(empty.url, createLog('warn'));
  process.env.JOURNEY_TEMPLATES = JSON.stringify({ demo: demo.name, empty: empty.name });
  return () => Promise.all([demo.drop(), empty.drop()]);
}
