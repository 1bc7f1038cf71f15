import type { Server } from '@halbeej/server/createServer';
import { addProducts } from './catalogue';
import { addFaq } from './faq';
import { ageInboxes } from './inbox';
import { addCampaigns, addMissingDeals, extendCampaigns } from './offers';
import { addPast } from './past/replay';
import { addPeople } from './people';
import { addRentals } from './rentals';
import { addSettings } from './settings';
import { addUic } from './uic';

/** Fills an empty database, one step for each subject, through the server's own functions. */
export async function fillDemoShop({ shop }: Server): Promise<void> {
  const { staff, courier, buyer } = await addPeople(shop);
  await addSettings(shop);
  await addFaq(shop);
  await addRentals(shop, staff.id, buyer.id);
  await addUic(shop, buyer.id);
  await addProducts(shop, staff.id);
  await addPast(shop, buyer.id, { staffId: staff.id, courierId: courier.id });
  await addMissingDeals(shop);
  await addCampaigns(shop);
  await ageInboxes(shop);
}

/** Run at each start, so that offers and deals are live however long ago the shop was filled. */
export async function keepDemoFresh({ shop }: Server): Promise<void> {
  await addMissingDeals(shop);
  await extendCampaigns(shop);
}
