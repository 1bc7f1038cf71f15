import { userInfo } from 'node:os';
import pg from 'pg';
import { afterEach, expect, test, vi } from 'vitest';
import { databaseUrlOr } from './localDatabase';

afterEach(() => vi.unstubAllEnvs());

const me = userInfo().username;

test.for([
  ['', me, 'usual'],
  ['postgres://localhost/shop', me, 'shop'],
  ['postgres:///shop?host=/var/run/postgresql', me, 'shop'],
  ['postgres://anita@localhost/shop', 'anita', 'shop'],
  ['postgres://anita@/shop?host=/tmp', 'anita', 'shop'],
  ['postgres://localhost/shop?user=anita', 'anita', 'shop'],
])('DATABASE_URL "%s" names a user without the help of the shell', ([url, user, database]) => {
  vi.stubEnv('DATABASE_URL', url).stubEnv('PGUSER', undefined);
  const resolved = databaseUrlOr('usual');
  vi.stubEnv('PGUSER', 'the fallback of the driver');
  expect(new pg.Client(resolved)).toMatchObject({ user, database });
});
