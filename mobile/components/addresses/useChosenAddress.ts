import type { Address } from '@halbeej/core/addresses/api';
import { useState } from 'react';
import { useUser } from '@/hooks/useUser';
import { useAddressesQuery } from '@/store/endpoints/addresses';

/** The default address, until another is picked. */
export function useChosenAddress(): [Address | undefined, (address: Address) => void] {
  const user = useUser();
  const { data } = useAddressesQuery(undefined, { skip: !user });
  const [picked, setPicked] = useState<Address>();
  return [picked ?? data?.items[0], setPicked];
}
