import { sql } from 'drizzle-orm';
import { pictures } from '../media/tables';
import type { Db } from '../platform/database';
import { Refusal } from '../platform/refusal';

/** Those of the paths that name no stored picture. */
async function missingPictures(db: Db, paths: string[]): Promise<string[]> {
  if (paths.length === 0) return [];
  const { rows } = await db.execute<{ path: string }>(sql`
    select distinct path from unnest(${sql.param(paths)}::text[]) path
    where not exists (select from ${pictures} where ${pictures.hash} = split_part(path, '/', 3))`);
  return rows.map((row) => row.path);
}

export async function requirePictures(db: Db, paths: string[]): Promise<void> {
  const missing = await missingPictures(db, paths);
  if (missing.length > 0) throw new Refusal('unknown_picture', { paths: missing.slice(0, 20) });
}
