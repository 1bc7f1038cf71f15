import type { OrderStatus } from '@halbeej/core/orders/status';
import type { NewTicket, TicketClosing } from '@halbeej/core/tickets/api';
import { only } from '@halbeej/server/platform/database';
import { opinions } from './opinions';

/** One order, and all that became of it. */
export interface Sale {
  userId: string;
  daysAgo: number;
  /** Each is the smallest pack of an item. */
  lines: { code: string; qty: number; review?: { stars: number; text: string } }[];
  ends: OrderStatus;
  isOnline?: boolean;
  nobodyWasHome?: boolean;
  complaint?: Omit<NewTicket, 'about'> & { reply?: string; closing?: TicketClosing };
}

const goods = (quantities: Record<string, number>): Sale['lines'] =>
  Object.entries(quantities).map(([code, qty]) => ({ code, qty }));

const ofDemoBuyer: Omit<Sale, 'userId'>[] = [
  { daysAgo: 27, lines: goods({ UREA: 2, DAP: 1 }), ends: 'delivered' },
  {
    daysAgo: 11,
    lines: goods({ UREA: 3, ZINC: 2 }),
    ends: 'delivered',
    isOnline: true,
    complaint: {
      problem: 'damaged',
      text: 'One packet of zinc was torn and had gone damp.',
      reply: 'Sorry about that. We are checking with the courier.',
      closing: { text: 'The packet tore on the way, so we have refunded it.', refundPaise: 125_00 },
    },
  },
  { daysAgo: 2, lines: goods({ CLODINAFOP: 2, NPK19: 1 }), ends: 'out_for_delivery' },
];

const ofOthers: Omit<Sale, 'userId'>[] = [
  { daysAgo: 2, lines: goods({ UREA: 4 }), ends: 'out_for_delivery' },
  { daysAgo: 2, lines: goods({ MANCOZEB: 3, BORON: 2 }), ends: 'out_for_delivery', isOnline: true },
  { daysAgo: 7, lines: goods({ NPK12: 2 }), ends: 'shipped', nobodyWasHome: true },
  { daysAgo: 1, lines: goods({ SULPHUR: 2, IMIDA: 1 }), ends: 'shipped' },
  {
    daysAgo: 4,
    lines: goods({ 'CARROT-NANTES': 1, HUMIC: 1 }),
    ends: 'delivered',
    complaint: { problem: 'wrong', text: 'गाजर का बीज मँगाया था, पैकेट मूली का निकला।' },
  },
  { daysAgo: 2, lines: goods({ DAP: 1, UREA: 2 }), ends: 'delivered' },
  { daysAgo: 1, lines: goods({ 'OKRA-KOMALF1': 2 }), ends: 'confirmed', isOnline: true },
  { daysAgo: 0, lines: goods({ UREA: 5, ZINC: 4 }), ends: 'placed' },
  { daysAgo: 0, lines: goods({ 'SPRAYER-BATTERY': 1 }), ends: 'placed', isOnline: true },
  { daysAgo: 0, lines: goods({ CALCIUM: 4 }), ends: 'pending_payment', isOnline: true },
  { daysAgo: 9, lines: goods({ MOP: 1 }), ends: 'cancelled', isOnline: true },
  { daysAgo: 3, lines: goods({ COPPER: 2 }), ends: 'payment_failed', isOnline: true },
];

const REVIEWED_ORDERS = 26;

const reviewed = Array.from({ length: REVIEWED_ORDERS }, (_, order): Omit<Sale, 'userId'> => ({
  daysAgo: 4 + ((order * 7) % (REVIEWED_ORDERS - 1)),
  lines: opinions
    .filter((_, index) => index % REVIEWED_ORDERS === order)
    .map(([code, stars, text], line) => ({
      code,
      qty: line ? 1 : 1 + (order % 3),
      review: { stars, text },
    })),
  ends: 'delivered',
  isOnline: order % 3 === 0,
}));

export function pastSales(buyerId: string, farmerIds: string[]): Sale[] {
  const inTurn = (sale: Omit<Sale, 'userId'>, index: number): Sale => ({
    ...sale,
    userId: only(farmerIds.slice(index % farmerIds.length)),
  });
  return [
    ...ofDemoBuyer.map((sale) => ({ ...sale, userId: buyerId })),
    ...ofOthers.map(inTurn),
    ...reviewed.map(inTurn),
  ];
}
