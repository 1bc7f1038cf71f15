import type { ImportProgress } from '@halbeej/core/spreadsheets/api';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { importProgress } from '../tables';

/** Gives a function that adds rows to those done in this stage. */
export function progressCounter(
  db: Db,
  userId: string,
  stage: ImportProgress['stage'],
  total: number,
): (rows: number) => Promise<void> {
  let done = 0;
  return async (rows) => {
    done += rows;
    await db
      .insert(importProgress)
      .values({ userId, stage, done, total })
      .onConflictDoUpdate({ target: importProgress.userId, set: { stage, done, total } });
  };
}

export async function readProgress(db: Db, userId: string): Promise<ImportProgress> {
  const [progress] = await db
    .select()
    .from(importProgress)
    .where(eq(importProgress.userId, userId));
  return progress ?? { stage: 'reading', done: 0, total: 0 };
}

export async function clearProgress(db: Db, userId: string): Promise<void> {
  await db.delete(importProgress).where(eq(importProgress.userId, userId));
}
