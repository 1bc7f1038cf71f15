import type { NoticeKind } from '@halbeej/core/notifications/kinds';
import type { Language } from '@halbeej/core/values/language';
import { and, eq, exists, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { newId } from '../platform/columns';
import { prepared, type Tx } from '../platform/database';
import { addJob } from '../platform/jobs';
import { SEND_PUSH } from './push';
import { devices, notifications } from './tables';

export interface Notice {
  about: { kind: NoticeKind; id: string };
  title: Record<Language, string>;
  body: Record<Language, string>;
}

// Every checkout runs this, so recording and queueing share one round trip.
const record = prepared((db) => {
  const [id, userId] = [sql.placeholder('id'), sql.placeholder('userId')];
  const wantsPush = exists(
    db
      .select({ token: devices.token })
      .from(devices)
      .innerJoin(users, eq(users.id, devices.userId))
      .where(and(eq(devices.userId, userId), users.notificationsOn)),
  );
  return db
    .insert(notifications)
    .values({
      id,
      userId,
      aboutKind: sql.placeholder('aboutKind'),
      aboutId: sql.placeholder('aboutId'),
      title: sql.placeholder('title'),
      body: sql.placeholder('body'),
      createdAt: sql.placeholder('now'),
    })
    .returning({
      jobId: sql`case when ${wantsPush} then (${addJob(SEND_PUSH, id, { canWait: true })}).id end`,
    })
    .prepare('notify');
});

/** Tells a buyer, in the transaction that makes the change. A deleted buyer is told nothing. */
export async function notify(
  tx: Tx,
  userId: string | null,
  { about, title, body }: Notice,
  now: Date,
): Promise<void> {
  if (!userId) return;
  const { kind: aboutKind, id: aboutId } = about;
  await record(tx).execute({ id: newId(), userId, aboutKind, aboutId, title, body, now });
}
