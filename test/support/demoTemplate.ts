import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { istDate } from '@halbeej/core/values/time';
import { prepareDemoDatabase } from '@halbeej/dev-server/demoDatabase';
import { administer, siblingUrl } from '@halbeej/dev-server/localDatabase';
import pg from 'pg';
import { createScratchDatabase, serverUrl } from './databases';

const KEPT_PREFIX = 'halbeej_test_demo_';
const KEPT_COPIES = 10;

/** Changes with the demo shop's source, the schema and the day, since deals end at midnight. */
function demoFingerprint() {
  const hash = createHash('sha256').update(istDate(new Date()));
  for (const folder of ['dev/server/demo', 'server/migrations']) {
    const root = join(import.meta.dirname, '../..', folder);
    for (const entry of readdirSync(root, { recursive: true, withFileTypes: true })) {
      if (entry.isFile()) hash.update(readFileSync(join(entry.parentPath, entry.name)));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

/** A demo shop that later runs use again, to save drawing its pictures. Old ones are dropped. */
function keptDemo() {
  const name = KEPT_PREFIX + demoFingerprint();
  async function dropOldCopies() {
    const client = new pg.Client(siblingUrl(serverUrl, 'postgres'));
    await client.connect();
    const { rows } = await client
      .query(
        'select datname from pg_database where starts_with(datname, $1) order by oid desc offset $2',
        [KEPT_PREFIX, KEPT_COPIES],
      )
      .finally(() => client.end());
    for (const { datname } of rows) {
      await administer(
        serverUrl,
        `drop database if exists ${pg.escapeIdentifier(datname)} with (force)`,
      );
    }
  }
  return { name, url: siblingUrl(serverUrl, name), drop: dropOldCopies };
}

/** The filled demo shop, to be copied. It is filled afresh for each run unless `KEEP_DEMO` is set. */
export async function demoTemplate() {
  const demo = process.env.KEEP_DEMO ? keptDemo() : await createScratchDatabase();
  await prepareDemoDatabase(demo.url).catch(async (error) => {
    await demo.drop();
    throw error;
  });
  return demo;
}
