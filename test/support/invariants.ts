import { canMove, fulfilmentSteps, orderStatuses } from '@halbeej/core/orders/status';
import type { Pool } from 'pg';

const sold = `(${fulfilmentSteps.map((status) => `'${status}'`)})`;
const legalMoves = orderStatuses.flatMap((from) =>
  orderStatuses.filter((to) => canMove(from, to)).map((to) => `('${from}', '${to}')`),
);

/** Each query finds the records that break its rule. */
const invariants = {
  'opening stock and staff changes equal stock on hand and units sold': `
    select s.product_id as id from stock_levels s
    left join (select subject_id, sum(after::bigint - before::bigint) as units
      from changes where kind = 'stock' group by 1) stocked on stocked.subject_id = s.product_id
    left join (select product_id, sum(qty) as units from order_lines l join orders o on o.id = l.order_id
      where o.status in ${sold} group by 1) sales using (product_id)
    where coalesce(stocked.units, 0) <> s.on_hand + coalesce(sales.units, 0)`,

  'units held are those of orders awaiting payment': `
    select s.product_id as id from stock_levels s
    left join (select product_id, sum(qty) as units from order_lines l join orders o on o.id = l.order_id
      where o.status = 'pending_payment' group by 1) unpaid using (product_id)
    where s.held <> coalesce(unpaid.units, 0)`,

  "an order's amounts follow from its lines": `
    select o.id from orders o
    left join (select order_id, sum(price_paise * qty) as before, sum(sale_price_paise * qty) as after
      from order_lines group by 1) l on l.order_id = o.id
    where (o.subtotal_paise, o.discount_paise, o.total_paise)
      is distinct from (l.before, l.before - l.after, l.after + o.delivery_paise)`,

  'an online order and its payment agree on the amount and the outcome': `
    select p.id from payments p
    left join orders o on o.id = p.subject_id and o.payment_id = p.id
    where p.purpose = 'order' and (o.total_paise = p.amount_paise and case p.status
      when 'pending' then o.status = 'pending_payment'
      when 'paid' then o.status not in ('pending_payment', 'payment_failed')
      else o.status = 'payment_failed' end) is not true`,

  'captured money funds a live order or is refunded in full': `
    select p.id from payments p
    where p.purpose = 'order' and p.refunded_paise <> p.captured_paise
      and not exists (select from orders o where o.id = p.subject_id and o.status in ${sold})`,

  'a recharge and its payment agree on the amount and the outcome': `
    select p.id from payments p
    left join recharges r on r.id = p.subject_id and r.payment_id = p.id
    where p.purpose = 'recharge' and (r.amount_paise = p.amount_paise and case p.status
      when 'pending' then r.status = 'pending' and r.paid_at is null
      when 'paid' then r.paid_at is not null
      else r.status = 'failed' and r.paid_at is null end) is not true`,

  'money for a recharge is refunded in full if it failed, and otherwise not at all': `
    select r.id from recharges r join payments p on p.id = r.payment_id
    where p.refunded_paise <> case r.status when 'failed' then p.captured_paise else 0 end`,

  'refunds never add up to more than was paid': `
    select coalesce(r.subject_id, p.subject_id) as id
    from (select subject_id, sum(amount_paise) as paise from refunds group by 1) r
    full join payments p on p.subject_id = r.subject_id
    left join orders o on o.id = r.subject_id and o.status = 'delivered'
    where r.paise > coalesce(p.captured_paise, o.total_paise, 0)
      or p.refunded_paise <> coalesce(r.paise, 0)`,

  'no open payment or refund is forgotten': `
    select id from payments where status = 'pending' and next_check_at is null
    union all select id from refunds where status = 'pending' and next_check_at is null`,

  "an order's events form a legal path ending at its status": `
    select distinct o.id from orders o
    left join (select order_id, status, lag(status) over path as before, lead(status) over path as after
      from order_events window path as (partition by order_id order by position)) e on e.order_id = o.id
    where e.order_id is null
      or (e.before is null and e.status <>
        case o.payment_method when 'cod' then 'placed' else 'pending_payment' end)
      or (e.before is not null and (e.before, e.status) not in (${legalMoves}))
      or (e.after is null and e.status <> o.status)`,

  'no two bookings of a machine share a day': `
    select a.id from rentals a join rentals b on a.listing_id = b.listing_id and a.id <> b.id
    where a.status in ('confirmed', 'in_use') and b.status in ('confirmed', 'in_use')
      and a.start_date <= b.end_date and b.start_date <= a.end_date`,
};

/** What no run of the shop may ever leave behind. A sound database gives an empty list. */
export async function brokenInvariants(pool: Pick<Pool, 'query'>) {
  const broken = [];
  for (const [rule, query] of Object.entries(invariants)) {
    const { rows } = await pool.query(`${query} limit 5`);
    if (rows.length > 0) broken.push({ rule, ids: rows.map((row) => row.id) });
  }
  return broken;
}
