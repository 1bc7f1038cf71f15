import { toAsciiDigits } from '../values/digits';
import { IndianState } from '../values/states';

/** The two digits that open a GSTIN and name a place of supply. */
export const gstStateCodes: Record<IndianState, string> = {
  'Jammu and Kashmir': '01',
  'Himachal Pradesh': '02',
  Punjab: '03',
  Chandigarh: '04',
  Uttarakhand: '05',
  Haryana: '06',
  Delhi: '07',
  Rajasthan: '08',
  'Uttar Pradesh': '09',
  Bihar: '10',
  Sikkim: '11',
  'Arunachal Pradesh': '12',
  Nagaland: '13',
  Manipur: '14',
  Mizoram: '15',
  Tripura: '16',
  Meghalaya: '17',
  Assam: '18',
  'West Bengal': '19',
  Jharkhand: '20',
  Odisha: '21',
  Chhattisgarh: '22',
  'Madhya Pradesh': '23',
  Gujarat: '24',
  'Dadra and Nagar Haveli and Daman and Diu': '26',
  Maharashtra: '27',
  Karnataka: '29',
  Goa: '30',
  Lakshadweep: '31',
  Kerala: '32',
  'Tamil Nadu': '33',
  Puducherry: '34',
  'Andaman and Nicobar Islands': '35',
  Telangana: '36',
  'Andhra Pradesh': '37',
  Ladakh: '38',
};

export function stateOfGstin(gstin: string): IndianState | undefined {
  return IndianState.options.find((state) => gstin.startsWith(gstStateCodes[state]));
}

/** Luhn's check in base 36, which catches any one mistyped character. */
function checkCharacter(body: string): string {
  const sum = [...body]
    .map((character, place) => parseInt(character, 36) * (place % 2 ? 2 : 1))
    .reduce((total, value) => total + Math.floor(value / 36) + (value % 36), 0);
  return ((36 - (sum % 36)) % 36).toString(36).toUpperCase();
}

export function parseGstin(typed: string): string | null {
  const gstin = toAsciiDigits(typed).replace(/[\s-]/g, '').toUpperCase();
  const isWellFormed = /^\d\d[A-Z]{5}\d{4}[A-Z][\dA-Z]{3}$/.test(gstin) && stateOfGstin(gstin);
  return isWellFormed && gstin.endsWith(checkCharacter(gstin.slice(0, -1))) ? gstin : null;
}
