import type { Dashboard, Sales } from '@halbeej/core/dashboard/api';
import { istDate } from '@halbeej/core/values/time';
import { type SQL, sql } from 'drizzle-orm';
import { type Db, only, prepared } from '../platform/database';
import type { Job } from '../platform/jobs';
import { oneRow } from '../platform/json';
import type { Shop } from '../shop';
import { salesTally } from './tables';

/** The last `count` days or months, the quiet ones included. */
function salesBy(unit: 'day' | 'month', count: number): SQL<Sales[]> {
  const startOf = (day: unknown): SQL =>
    sql`date_trunc(${sql.raw(`'${unit}'`)}, ${day}::timestamp)`;
  const last = startOf(sql.placeholder('today'));
  const first = sql`${last} - ${sql.raw(`interval '${count - 1} ${unit}'`)}`;
  return sql`(
    select json_agg(json_build_object(
      'from', start::date,
      'orders', coalesce(orders, 0),
      'salesPaise', coalesce(sales_paise, 0)) order by start)
    from generate_series(${first}, ${last}, ${sql.raw(`interval '1 ${unit}'`)}) as start
    left join (
      select ${startOf(sql`day`)} as start, sum(orders) as orders, sum(sales_paise) as sales_paise
      from ${salesTally} where day >= ${first} group by 1
    ) as sums using (start))`;
}

const recentSales = prepared((db) =>
  db
    .select({ days: salesBy('day', 30), months: salesBy('month', 12) })
    .from(oneRow)
    .prepare('recent_sales'),
);

export async function readSales(db: Db, now: Date): Promise<Pick<Dashboard, 'days' | 'months'>> {
  return only(await recentSales(db).execute({ today: istDate(now) }));
}

export const foldSalesJob = {
  name: 'fold_sales_tally',
  schedule: '*/10 * * * *',
  async run({ db }: Shop): Promise<void> {
    await db.execute(sql`
      with folded as (
        delete from ${salesTally}
        where day in (select day from ${salesTally} group by day having count(*) > 1)
        returning *)
      insert into ${salesTally} select day, sum(orders), sum(sales_paise) from folded group by day`);
  },
} satisfies Job;
