import type { ShopDetails } from '../shop/api';
import { stateOfGstin } from '../shop/gstin';
import type { IndianState } from '../values/states';

export type Seller = Pick<ShopDetails, 'legalName' | 'address' | 'gstin' | 'licences'>;

/** The seller as an invoice names them, or null while the shop lacks what the law asks for. */
export function sellerOf({ legalName, address, gstin, licences }: ShopDetails): Seller | null {
  return legalName && address && gstin ? { legalName, address, gstin, licences } : null;
}

export function isInterState(seller: Seller, placeOfSupply: IndianState): boolean {
  return stateOfGstin(seller.gstin) !== placeOfSupply;
}

const territoriesWithoutLegislature: IndianState[] = [
  'Andaman and Nicobar Islands',
  'Chandigarh',
  'Dadra and Nagar Haveli and Daman and Diu',
  'Ladakh',
  'Lakshadweep',
];

/** What the state's half of the tax is called there. */
export function stateTaxName(state: IndianState): string {
  return territoriesWithoutLegislature.includes(state) ? 'UTGST' : 'SGST';
}
