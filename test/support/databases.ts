import { randomBytes } from 'node:crypto';
import { administer, databaseUrlOr, siblingUrl } from '@halbeej/dev-server/localDatabase';

export const serverUrl = databaseUrlOr('postgres');

/** A throw-away database beside the one that `DATABASE_URL` names, which is left untouched. */
export async function createScratchDatabase(template = 'template0', settings = `encoding 'UTF8'`) {
  const name = `halbeej_test_${randomBytes(6).toString('hex')}`;
  await administer(serverUrl, `create database ${name} template ${template} ${settings}`);
  return {
    name,
    url: siblingUrl(serverUrl, name),
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
