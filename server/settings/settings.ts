import type { ShopDetails } from '@halbeej/core/shop/api';
import { eq } from 'drizzle-orm';
import { type Db, prepared } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { shopSettings } from './tables';

export type Settings = ShopDetails & { version: number };

const blank: Settings = {
  legalName: '',
  address: '',
  gstin: '',
  licences: { seeds: '', fertilizers: '', pesticides: '' },
  grievanceOfficer: { name: '', phone: '', email: '' },
  supportPhone: '',
  supportHours: { en: '' },
  version: 0,
};

const settingsRow = prepared((db) => db.select().from(shopSettings).prepare('shop_settings'));

export async function readSettings(db: Db): Promise<Settings> {
  const [row] = await settingsRow(db).execute();
  return row ? { ...row.details, version: row.version } : blank;
}

/** Saves over the version that was opened, and refuses if another has replaced it. */
export async function saveSettings(db: Db, { version, ...details }: Settings): Promise<Settings> {
  const next = { details, version: version + 1 };
  const { rowCount } = await db
    .insert(shopSettings)
    .values(next)
    .onConflictDoUpdate({
      target: shopSettings.id,
      set: next,
      setWhere: eq(shopSettings.version, version),
    });
  if (!rowCount) throw new Refusal('stale_edit');
  return { ...details, version: next.version };
}
