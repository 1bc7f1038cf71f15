import type { NoticeKind } from '@halbeej/core/notifications/kinds';
import type { Language } from '@halbeej/core/values/language';
import type { Tx } from '../platform/database';
import { notifications } from './tables';

export interface Notice {
  about: { kind: NoticeKind; id: string };
  title: Record<Language, string>;
  body: Record<Language, string>;
}

/** Tells a buyer, in the transaction that makes the change. A deleted buyer is told nothing. */
export async function notify(
  tx: Tx,
  userId: string | null,
  notice: Notice,
  now: Date,
): Promise<void> {
  if (!userId) return;
  const { about, title, body } = notice;
  await tx
    .insert(notifications)
    .values({ userId, aboutKind: about.kind, aboutId: about.id, title, body, createdAt: now });
}
