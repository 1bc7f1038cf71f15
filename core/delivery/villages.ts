import type { AddressSnapshot } from '../addresses/api';

interface Addressed {
  addressSnapshot: Pick<AddressSnapshot, 'line' | 'pin'>;
}

export interface Village<Parcel> {
  id: string;
  name: string;
  pin: string;
  parcels: Parcel[];
}

/** Groups parcels by village, however its name was spaced or capitalised, with neighbours together. */
export function byVillage<Parcel extends Addressed>(parcels: Parcel[]): Village<Parcel>[] {
  const villages = new Map<string, Village<Parcel>>();
  for (const parcel of parcels) {
    const { line, pin } = parcel.addressSnapshot;
    const id = `${pin} ${line.toLowerCase().replace(/[\s.,-]/g, '')}`;
    const village = villages.get(id) ?? { id, name: line, pin, parcels: [] };
    village.parcels.push(parcel);
    villages.set(id, village);
  }
  return [...villages.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}
