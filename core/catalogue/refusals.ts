import type { RefusalTable } from '../api/refusalTable';

export const catalogueRefusals = {
  not_a_picture: [422, 'That file is not a JPEG, PNG or WebP picture.'],
  sku_taken: [409, 'Another product has this SKU.'],
} as const satisfies RefusalTable;
