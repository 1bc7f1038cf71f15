import * as z from 'zod';
import { bilingualInput, ById, freeText, Id, Paise, requiredText, Version } from '../api/fields';
import { pageOf, PageQuery } from '../api/paging';
import { route } from '../api/route';
import { PicturePath } from '../media/api';
import { Bilingual } from '../values/language';
import { EquipmentType } from './equipment';
import { SearchedPage } from './suppliers';

export const MAX_LISTING_PICTURES = 6;

export const ListingInput = z.object({
  supplierId: Id,
  equipmentType: EquipmentType,
  title: bilingualInput(120),
  dailyRatePaise: Paise.min(100),
  depositPaise: Paise,
  district: requiredText(80),
  images: z.array(PicturePath).max(MAX_LISTING_PICTURES).default([]),
  driverIncluded: z.boolean().default(false),
  fuelIncluded: z.boolean().default(false),
  active: z.boolean().default(true),
});
export type ListingInput = z.output<typeof ListingInput>;

export const ListingEdit = ListingInput.extend({ version: Version });
export type ListingEdit = z.output<typeof ListingEdit>;

const Listing = z.object({
  id: z.string(),
  supplierId: z.string(),
  supplier: z.object({ name: z.string(), verified: z.boolean() }),
  equipmentType: EquipmentType,
  title: Bilingual,
  dailyRatePaise: z.number(),
  depositPaise: z.number(),
  district: z.string(),
  images: z.array(z.string()),
  driverIncluded: z.boolean(),
  fuelIncluded: z.boolean(),
  active: z.boolean(),
});
export type Listing = z.output<typeof Listing>;

/** `isNear` marks those in the caller's own district. */
const ListedListing = Listing.extend({ isNear: z.boolean() });
export type ListedListing = z.output<typeof ListedListing>;

const ListingDetail = Listing.extend({
  taken: z.array(z.object({ startDate: z.string(), endDate: z.string() })),
});
export type ListingDetail = z.output<typeof ListingDetail>;

const StaffListing = Listing.extend({ version: z.number() });
export type StaffListing = z.output<typeof StaffListing>;

const ListingQuery = PageQuery.extend({
  district: freeText(80).optional(),
  equipmentType: freeText(40).toLowerCase().optional(),
});
export type ListingQuery = z.output<typeof ListingQuery>;

const ListingFilters = z.object({
  equipmentTypes: z.array(EquipmentType),
  districts: z.array(z.string()),
});
export type ListingFilters = z.output<typeof ListingFilters>;

export const listingRoutes = {
  list: route({
    method: 'GET',
    path: '/rental-listings',
    access: 'optional',
    summary: "Machines of verified suppliers, those in the caller's district first",
    query: ListingQuery,
    reply: pageOf(ListedListing),
  }),
  filters: route({
    method: 'GET',
    path: '/rental-filters',
    access: 'public',
    summary: 'The equipment types and districts that have a machine for rent',
    reply: ListingFilters,
  }),
  read: route({
    method: 'GET',
    path: '/rental-listings/:id',
    access: 'public',
    summary: 'A machine, with the days ahead on which it is booked',
    params: ById,
    reply: ListingDetail,
  }),
};

export const staffListingRoutes = {
  list: route({
    method: 'GET',
    path: '/staff/rental-listings',
    access: 'staff',
    summary: 'All listings, newest first, searched by title, district or supplier',
    query: SearchedPage,
    reply: pageOf(StaffListing),
  }),
  read: route({
    method: 'GET',
    path: '/staff/rental-listings/:id',
    access: 'staff',
    summary: 'A listing, shown to farmers or not',
    params: ById,
    reply: StaffListing,
  }),
  add: route({
    method: 'POST',
    path: '/staff/rental-listings',
    access: 'staff',
    summary: 'List one machine for rent',
    body: ListingInput,
    reply: StaffListing,
  }),
  edit: route({
    method: 'PUT',
    path: '/staff/rental-listings/:id',
    access: 'staff',
    summary: 'Change a listing, unless it changed after this version was read',
    params: ById,
    body: ListingEdit,
    reply: StaffListing,
  }),
};
