import type { Zone, ZoneInput } from '@halbeej/core/places/api';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { type Db, only, type Tx } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { zonePrefixes, zones } from './tables';

const MAX_ZONES = 200;

export function listZones(db: Db): Promise<Zone[]> {
  return db
    .select({
      ...getTableColumns(zones),
      prefixes: sql<string[]>`array_agg(${zonePrefixes.prefix} order by ${zonePrefixes.prefix})`,
    })
    .from(zones)
    .innerJoin(zonePrefixes, eq(zonePrefixes.zoneId, zones.id))
    .groupBy(zones.id)
    .orderBy(zones.days, zones.id);
}

/** Zone edits are rare, so they take turns. Buyers' reads never wait for this lock. */
async function lockZones(tx: Tx): Promise<void> {
  await tx.execute(sql`lock table ${zones} in share row exclusive mode`);
}

async function setPrefixes(tx: Tx, zoneId: string, prefixes: string[]): Promise<void> {
  await tx.delete(zonePrefixes).where(eq(zonePrefixes.zoneId, zoneId));
  const [taken] = await tx
    .select({ prefix: zonePrefixes.prefix, zone: zones.name })
    .from(zonePrefixes)
    .innerJoin(zones, eq(zones.id, zonePrefixes.zoneId))
    .where(inArray(zonePrefixes.prefix, prefixes))
    .limit(1);
  if (taken) throw new Refusal('prefix_taken', taken);
  await tx.insert(zonePrefixes).values(prefixes.map((prefix) => ({ prefix, zoneId })));
}

export async function addZone(tx: Tx, { prefixes, ...fields }: ZoneInput): Promise<Zone> {
  await lockZones(tx);
  if ((await tx.$count(zones)) >= MAX_ZONES) throw new Refusal('too_many_zones');
  const zone = only(await tx.insert(zones).values(fields).returning());
  await setPrefixes(tx, zone.id, prefixes);
  return { ...zone, prefixes };
}

export async function editZone(tx: Tx, { id, prefixes, ...fields }: Zone): Promise<Zone> {
  await lockZones(tx);
  const { version } = found(await tx.select().from(zones).where(eq(zones.id, id)));
  if (version !== fields.version) throw new Refusal('stale_edit');
  const edited = { ...fields, version: version + 1 };
  await tx.update(zones).set(edited).where(eq(zones.id, id));
  await setPrefixes(tx, id, prefixes);
  return { ...edited, id, prefixes };
}

export async function removeZone(db: Db, id: string): Promise<void> {
  found(await db.delete(zones).where(eq(zones.id, id)).returning());
}
