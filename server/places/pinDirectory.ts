import type { PinArea } from '@halbeej/core/places/api';
import { eq } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { pins } from './tables';

export async function areasOfPin(db: Db, pin: string): Promise<PinArea[]> {
  const [row] = await db.select().from(pins).where(eq(pins.pin, pin));
  return row?.areas ?? [];
}
