import * as z from 'zod';
import { because, freeText } from '../api/fields';
import { keyIn, type Vocabulary } from '../values/vocabulary';
import { MAX_STOCK } from './productInput';

export const LOW_STOCK_UNITS = 10;

export const stockReasonLabels = {
  opening: { en: 'Opening stock', hi: 'शुरुआती स्टॉक' },
  received: { en: 'Goods received', hi: 'नया माल आया' },
  counted: { en: 'Stock count', hi: 'स्टॉक की गिनती' },
  damaged: { en: 'Damaged or expired', hi: 'खराब या एक्सपायर' },
  returned: { en: 'Returned', hi: 'वापस आया' },
  sold_at_counter: { en: 'Sold at the counter', hi: 'दुकान पर बिका' },
  other: { en: 'Other', hi: 'अन्य' },
} satisfies Vocabulary;

export const StockMovement = z
  .object({
    /** Units added, or taken away if negative. */
    change: z.int().min(-MAX_STOCK).max(MAX_STOCK),
    reason: keyIn(stockReasonLabels).exclude(['opening']),
    note: freeText(200).nullish(),
    /** The units on hand that staff saw. A count needs it, so that it cannot undo a sale. */
    expectedOnHand: z.int32().min(0).optional(),
  })
  .refine(({ reason, expectedOnHand }) => reason !== 'counted' || expectedOnHand !== undefined, {
    path: ['expectedOnHand'],
    ...because('required'),
  });
export type StockMovement = z.output<typeof StockMovement>;
