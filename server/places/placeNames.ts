import { IndianState } from '@halbeej/core/values/states';

/** Letters only, in lower case, so that spacing and punctuation do not tell names apart. */
export function bare(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function stateKey(name: string): string {
  return bare(name.replace(/\b(?:the|and)\b/gi, ''));
}

/** Spellings in editions of the directory before 2020. */
const formerNames: Record<string, IndianState> = {
  Chattisgarh: 'Chhattisgarh',
  Orissa: 'Odisha',
  Pondicherry: 'Puducherry',
  'Dadra and Nagar Haveli': 'Dadra and Nagar Haveli and Daman and Diu',
  'Daman and Diu': 'Dadra and Nagar Haveli and Daman and Diu',
};

const states = new Map([
  ...IndianState.options.map((state) => [stateKey(state), state] as const),
  ...Object.entries(formerNames).map(([name, state]) => [stateKey(name), state] as const),
]);

export function stateNamed(name: string): IndianState | null {
  return states.get(stateKey(name)) ?? null;
}

/** The directory writes most names in capitals, and `NA` for those that it lacks. */
export function readable(name: string): string | null {
  const tidy = name.replace(/\s+/g, ' ').trim();
  if (/^(?:n\/?a|null|-)?$/i.test(tidy)) return null;
  const isOneCase = tidy === tidy.toUpperCase() || tidy === tidy.toLowerCase();
  return isOneCase ? tidy.toLowerCase().replace(/\b[a-z]/g, (first) => first.toUpperCase()) : tidy;
}

// The office's rank, and whatever follows it: "Rajpur S.O (Alwar)" is in Rajpur.
const officeRank = /(?<=\S\s+|\))\(?(?:[BSHP]\.? ?O|G\.?P\.?O|MDG)\b.*$/i;
const rankRunOn = /(?<=[a-z])\.?[BS]\.?O\.?$/;
const sortingCentre = /\b(?:NDC|nodal delivery|parcel hub|BNPL)\b/i;

/** The place that a post office is named after. */
export function villageOf(office: string): string | null {
  return sortingCentre.test(office)
    ? null
    : readable(office.replace(officeRank, '').replace(rankRunOn, ''));
}
