import * as z from 'zod';
import { Phone } from '../accounts/api';
import { ById, freeText, Instant, requiredText, Version } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';

export const SupplierInput = z.object({
  name: requiredText(120),
  phone: Phone,
  district: requiredText(80),
  verified: z.boolean(),
});
export type SupplierInput = z.output<typeof SupplierInput>;

export const SupplierEdit = SupplierInput.extend({ version: Version });
export type SupplierEdit = z.output<typeof SupplierEdit>;

const Supplier = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  district: z.string(),
  verified: z.boolean(),
  verifiedAt: Instant.nullable(),
  version: z.number(),
});
export type Supplier = z.output<typeof Supplier>;

export const SearchedPage = PageQuery.extend({ search: freeText(80).optional() });
export type SearchedPage = z.output<typeof SearchedPage>;

export const supplierRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/suppliers',
    access: 'staff',
    summary: 'Suppliers, newest first, searched by name, district or phone',
    query: SearchedPage,
    reply: pageOf(Supplier),
  }),
  read: route({
    method: 'GET',
    path: '/staff/suppliers/:id',
    access: 'staff',
    summary: 'A supplier',
    params: ById,
    reply: Supplier,
  }),
  add: route({
    method: 'POST',
    path: '/staff/suppliers',
    access: 'staff',
    summary: 'Add a supplier',
    body: SupplierInput,
    reply: Supplier,
  }),
  edit: route({
    method: 'PUT',
    path: '/staff/suppliers/:id',
    access: 'staff',
    summary:
      'Change a supplier. Losing verification hides their listings and rejects open requests',
    params: ById,
    body: SupplierEdit,
    reply: Supplier,
  }),
};
