import { PaymentsStandIn } from '@halbeej/dev-server/standIns/payments';
import { afterEach, expect } from 'vitest';
import { emptyShop } from './emptyShop';
import { brokenInvariants } from './invariants';
import { untilBlocked } from './locks';
import { newPerson } from './people';

/** An empty shop with a payment provider and staff. Its invariants are checked after every test. */
export async function payingShop(...[services, options]: Parameters<typeof emptyShop>) {
  const payments = new PaymentsStandIn();
  const server = await emptyShop({ payments, ...services }, options);
  payments.mount(server.app);
  const { pool } = server.shop;

  afterEach(async () => {
    payments.faults.clear();
    payments.refundOutcome = 'processed';
    expect(await brokenInvariants(pool)).toEqual([]);
  });

  return {
    ...server,
    payments,
    staff: await newPerson(server, 'staff', 'Sunita Verma'),

    async stockOf({ id }: { id: string }) {
      const query = 'select on_hand as "onHand", held from stock_levels where product_id = $1';
      return (await server.sql(query, [id]))[0];
    },

    /** The English titles of what the buyer was told about a record, oldest first. */
    async noticesAbout({ id }: { id: string }) {
      const query = `select title ->> 'en' as title from notifications where about_id = $1 order by id`;
      return (await server.sql(query, [id])).map((notice) => notice.title);
    },

    /** The amounts that the provider has paid back on one payment. */
    paidOutOn({ reference }: { reference: string }) {
      return payments.paidOut
        .filter(({ chargeId }) => chargeId.endsWith(reference))
        .map(({ amountPaise }) => amountPaise);
    },

    /** Lets the calls, in this order, each run up against one locked row, then frees them together. */
    async raceAt<Result>(
      row: { table: string; column?: string; id: string },
      calls: (() => Promise<Result>)[],
    ) {
      const gate = await pool.connect();
      const running: Promise<Result>[] = [];
      try {
        await gate.query('begin');
        await gate.query(
          `select from ${row.table} where ${row.column ?? 'id'} = $1 for no key update`,
          [row.id],
        );
        for (const call of calls) {
          running.push(call());
          await untilBlocked(server, running.length);
        }
      } finally {
        await gate.query('commit');
        gate.release();
      }
      return Promise.all(running);
    },
  };
}
