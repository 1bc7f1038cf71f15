import type { ProductCard } from '@halbeej/core/catalogue/card';
import { PhoneOrder } from '@halbeej/core/orders/phoneOrder';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

export const PhoneOrderFields = PhoneOrder.omit({ expectedTotalPaise: true });

export type PhoneOrderForm = UseFormReturn<
  z.input<typeof PhoneOrderFields>,
  unknown,
  z.output<typeof PhoneOrderFields>
>;

/** The products that were picked, by id, since the form holds only their ids. */
export type Picked = Record<string, ProductCard>;
