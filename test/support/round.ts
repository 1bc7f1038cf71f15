import type { JourneyServer } from './journey';
import { advanceOrder, placeOrder, placePaidOrder } from './orders';
import { newPerson } from './people';

const stops = [
  { name: 'Kamla Devi', line: 'Biswan', landmark: 'Behind the primary school' },
  {
    name: 'Chaudhary Raghuvendra Pratap Singh',
    line: 'Rampur Kalan',
    landmark: 'Near the canal bridge',
  },
  { name: 'Mohan Lal', line: 'biswan' },
];

/** A courier who is out with three parcels for two villages. The second was paid for online. */
export async function courierOnRound(server: JourneyServer) {
  const staff = await newPerson(server, 'staff', 'Sunita Verma');
  const courier = await newPerson(server, 'courier', 'Balwant Gill');
  const { items } = await server.guest.get('/products?category=fertilizers&maxPricePaise=100000');
  const goods = items.filter((product: { stock: number }) => product.stock >= stops.length);

  for (const [index, address] of stops.entries()) {
    const buyer = await newPerson(server, 'buyer', address.name);
    const lines = goods.slice(0, index + 1);
    const order = await (index === 1
      ? placePaidOrder(buyer, server.payments, lines, { address })
      : placeOrder(buyer, lines, { address }));
    await staff.post('/staff/orders/courier', { ids: [order.id], courierId: courier.id });
    await advanceOrder(buyer, staff, order, 'out_for_delivery');
  }
  return courier;
}
