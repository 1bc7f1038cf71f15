import {
  type FaqEntry,
  type FaqInput,
  type FaqOrder,
  MAX_FAQ_ENTRIES,
} from '@halbeej/core/faq/api';
import { eq, sql } from 'drizzle-orm';
import { type Db, only, type Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { faqEntries } from './tables';

export function listFaq(db: Db): Promise<FaqEntry[]> {
  return db.select().from(faqEntries).orderBy(faqEntries.order);
}

/** Edits are rare, so they take turns. Buyers' reads never wait for this lock. */
async function lockFaq(tx: Tx): Promise<FaqEntry[]> {
  await tx.execute(sql`lock table ${faqEntries} in share row exclusive mode`);
  return listFaq(tx);
}

export async function addFaqEntry(tx: Tx, input: FaqInput): Promise<FaqEntry> {
  const entries = await lockFaq(tx);
  if (entries.length >= MAX_FAQ_ENTRIES) throw new Refusal('too_many_questions');
  const entry = { ...input, order: (entries.at(-1)?.order ?? 0) + 1 };
  return only(await tx.insert(faqEntries).values(entry).returning());
}

export async function editFaqEntry(
  tx: Tx,
  id: string,
  input: FaqInput & { version: number },
): Promise<FaqEntry> {
  const { version } = found((await lockFaq(tx)).filter((entry) => entry.id === id));
  if (version !== input.version) throw new Refusal('stale_edit');
  const edited = { ...input, version: version + 1 };
  return only(await tx.update(faqEntries).set(edited).where(eq(faqEntries.id, id)).returning());
}

export async function removeFaqEntry(db: Db, id: string): Promise<void> {
  found(await db.delete(faqEntries).where(eq(faqEntries.id, id)).returning());
}

export async function reorderFaq(tx: Tx, { openedIds, ids }: FaqOrder): Promise<void> {
  const current = (await lockFaq(tx)).map((entry) => entry.id);
  if (current.join() !== openedIds.join()) throw new Refusal('stale_edit');
  if (current.toSorted().join() !== ids.toSorted().join()) throw new Refusal('malformed');
  await tx
    .update(faqEntries)
    .set({ order: sql`array_position(${sql.param(ids)}::uuid[], ${faqEntries.id})` });
}
