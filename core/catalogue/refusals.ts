import type { RefusalTable } from '../api/refusalTable';

export const catalogueRefusals = {
  not_a_picture: [422, 'That file is not a JPEG, PNG or WebP picture.'],
  sku_taken: [409, 'Another product has this SKU.'],
  unknown_picture: [422, 'A picture has not been uploaded.'],
  unknown_product: [422, 'A product does not exist.'],
  stock_moved: [409, 'The stock changed after it was read.'],
  stock_out_of_range: [
    422,
    'Stock cannot go below the units held for open payments, or above the limit.',
  ],
  coupon_taken: [409, 'Another offer has this coupon code.'],
  deal_with_coupon: [422, 'A deal of the day cannot have a coupon code.'],
} as const satisfies RefusalTable;
