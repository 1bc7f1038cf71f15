import type { Page } from '@halbeej/core/api/paging';
import {
  type HistoryEntry,
  type HistoryQuery,
  type HistoryTopic,
  historyTopics,
} from '@halbeej/core/history/api';
import type { ChangeKind } from '@halbeej/core/history/kinds';
import { and, type Column, desc, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { products } from '../catalogue/tables';
import { orderEvents, orders } from '../orders/tables';
import type { Db } from '../platform/database';
import { before as olderThan, toPage } from '../platform/paging';
import { listings } from '../rentals/tables';
import { changes } from './tables';

type Entry = z.input<typeof HistoryEntry>;

const kindsOf: Record<HistoryTopic, Entry['kind'][]> = {
  price: ['price', 'mrp', 'daily_rate', 'deposit'],
  stock: ['stock'],
  order: ['order'],
  role: ['role'],
};

const authors = alias(users, 'authors');

function nameOf(account: { name: Column; phone: Column }): SQL<string | null> {
  return sql`coalesce(nullif(${account.name}, ''), ${account.phone})`;
}

async function readChanges(db: Db, ofKind: ChangeKind, query: HistoryQuery): Promise<Entry[]> {
  const { id, kind, subjectId, before, after, reason, note, at } = changes;
  const rows = await db
    .select({
      change: { id, kind, subjectId, before, after, reason, note, at },
      product: products.name,
      packSize: products.packSize,
      listing: listings.title,
      account: nameOf(users),
      by: nameOf(authors),
    })
    .from(changes)
    .leftJoin(products, eq(products.id, subjectId))
    .leftJoin(listings, eq(listings.id, subjectId))
    .leftJoin(users, eq(users.id, subjectId))
    .leftJoin(authors, eq(authors.id, changes.authorId))
    .where(
      and(
        eq(kind, ofKind),
        query.productId ? eq(subjectId, query.productId) : undefined,
        olderThan(id, query.cursor),
      ),
    )
    .orderBy(desc(id))
    .limit(query.limit + 1);
  return rows.map(({ change, product, listing, account, ...rest }) => ({
    ...change,
    ...rest,
    subject: account ? { en: account } : (product ?? listing),
  }));
}

async function readOrderMoves(db: Db, query: HistoryQuery): Promise<Entry[]> {
  if (query.productId) return [];
  const { id, orderId: subjectId, status: after, reason, at } = orderEvents;
  const rows = await db
    .select({
      id,
      subjectId,
      after,
      reason,
      at,
      subject: { en: orders.number },
      by: nameOf(authors),
    })
    .from(orderEvents)
    .innerJoin(orders, eq(orders.id, subjectId))
    .leftJoin(authors, eq(authors.id, orderEvents.authorId))
    .where(olderThan(id, query.cursor))
    .orderBy(desc(id))
    .limit(query.limit + 1);
  return rows.map((row) => ({ ...row, kind: 'order' }));
}

/** Each kind is one walk down an index. Ids grow with time in both tables, so the walks merge by id. */
export async function readHistory(db: Db, query: HistoryQuery): Promise<Page<Entry>> {
  const kinds = (query.kind ? [query.kind] : historyTopics).flatMap((topic) => kindsOf[topic]);
  const walks = await Promise.all(
    kinds.map((kind) =>
      kind === 'order' ? readOrderMoves(db, query) : readChanges(db, kind, query),
    ),
  );
  const newestFirst = walks.flat().sort((a, b) => (a.id < b.id ? 1 : -1));
  return toPage(newestFirst, query.limit);
}
