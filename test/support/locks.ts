import { vi } from 'vitest';
import type { TestServer } from './server';

const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once this many of the server's statements are waiting for a lock. */
export async function untilBlocked(server: TestServer, count = 1) {
  await vi.waitUntil(async () => (await server.sql(waiting)).length === count, {
    interval: 5,
    timeout: 10_000,
  });
}
