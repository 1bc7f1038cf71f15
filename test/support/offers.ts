import { OfferInput } from '@halbeej/core/offers/offerInput';
import { DAY, MINUTE } from '@halbeej/core/values/time';
import type { Server } from '@halbeej/server/createServer';
import { createOffer } from '@halbeej/server/offers/editing';
import type * as z from 'zod';

type Fields = Partial<z.input<typeof OfferInput>>;

/** The body of `POST /staff/offers` for 10% off, from just now until next week. */
export function anOffer({ shop }: Server, fields: Fields) {
  return {
    title: { en: 'Sowing sale', hi: 'बुवाई की सेल' },
    discountPct: 10,
    startsAt: new Date(+shop.now() - MINUTE).toISOString(),
    endsAt: new Date(+shop.now() + 7 * DAY).toISOString(),
    ...fields,
  };
}

export async function newOffer(server: Server, fields: Fields) {
  const input = OfferInput.parse(anOffer(server, fields));
  const id = await server.shop.transaction((tx) => createOffer(tx, server.shop.now(), input));
  return { id, ...input };
}
