import type { Readable } from 'node:stream';
import type { PinArea } from '@halbeej/core/places/api';
import { eq, sql } from 'drizzle-orm';
import type { Database, Db } from '../platform/database';
import { type Office, readOffices } from './pinFile';
import { pins } from './tables';

export async function areasOfPin(db: Db, pin: string): Promise<PinArea[]> {
  const [row] = await db.select().from(pins).where(eq(pins.pin, pin));
  return row?.areas ?? [];
}

function grouped(offices: Office[], keyOf: (office: Office) => string): [Office, ...Office[]][] {
  const groups = new Map<string, [Office, ...Office[]]>();
  for (const office of offices) {
    const group = groups.get(keyOf(office));
    if (group) group.push(office);
    else groups.set(keyOf(office), [office]);
  }
  return [...groups.values()];
}

/** A PIN can span districts and even states. The area with most offices is the likeliest. */
function areasOf(offices: Office[]): PinArea[] {
  const weight = (area: Office[]): number => area.filter((office) => office.state).length;
  return grouped(offices, ({ district, state }) => `${district}, ${state}`)
    .sort((a, b) => weight(b) - weight(a))
    .map((area) => ({
      district: area[0].district,
      state: area[0].state,
      villages: [...new Set(area.flatMap(({ village }) => village ?? []))].sort(),
    }));
}

/** Replaces the directory with the file's. A file that is refused leaves the old one in place. */
export async function loadPinDirectory(
  database: Database,
  file: Readable,
): Promise<{ pins: number; offices: number }> {
  const offices = await readOffices(file);
  const rows = grouped(offices, ({ pin }) => pin).map((ofPin) => ({
    pin: ofPin[0].pin,
    areas: areasOf(ofPin),
  }));
  await database.transaction(async (tx) => {
    await tx.execute(sql`lock table ${pins} in exclusive mode`);
    await tx.delete(pins);
    await tx
      .insert(pins)
      .select(sql`select * from json_populate_recordset(null::${pins}, ${JSON.stringify(rows)})`);
  });
  return { pins: rows.length, offices: offices.length };
}
