import type { ShopProfile } from '@halbeej/core/shop/api';
import { useShopQuery } from '@/store/endpoints/shop';

/** The shop's details, from the server or as last saved on the phone. */
export function useShop(): ShopProfile | undefined {
  return useShopQuery().data;
}
