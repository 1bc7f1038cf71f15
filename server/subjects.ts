import type { Subject } from './http/endpoint';
import { accountsSubject } from './accounts/routes';
import { addressesSubject } from './addresses/routes';
import { cartSubject } from './cart/routes';
import { catalogueSubject } from './catalogue/routes';
import { dashboardSubject } from './dashboard/routes';
import { deletionSubject } from './deletion/routes';
import { deliverySubject } from './delivery/routes';
import { faqSubject } from './faq/routes';
import { historySubject } from './history/routes';
import { homeSubject } from './home/routes';
import { housekeepingSubject } from './housekeeping/jobs';
import { invoicesSubject } from './invoices/routes';
import { mediaSubject } from './media/routes';
import { notificationsSubject } from './notifications/routes';
import { offersSubject } from './offers/routes';
import { ordersSubject } from './orders/routes';
import { paymentsSubject } from './payments/routes';
import { placesSubject } from './places/routes';
import { rentalsSubject } from './rentals/routes';
import { reviewsSubject } from './reviews/routes';
import { searchSubject } from './search/routes';
import { settingsSubject } from './settings/routes';
import { spreadsheetsSubject } from './spreadsheets/routes';
import { statusSubject } from './status/routes';
import { teamSubject } from './team/routes';
import { ticketsSubject } from './tickets/routes';
import { uicSubject } from './uic/routes';

const subjects: Subject[] = [
  accountsSubject,
  addressesSubject,
  cartSubject,
  catalogueSubject,
  dashboardSubject,
  deletionSubject,
  deliverySubject,
  faqSubject,
  historySubject,
  homeSubject,
  housekeepingSubject,
  invoicesSubject,
  mediaSubject,
  notificationsSubject,
  offersSubject,
  ordersSubject,
  paymentsSubject,
  placesSubject,
  rentalsSubject,
  reviewsSubject,
  searchSubject,
  settingsSubject,
  spreadsheetsSubject,
  statusSubject,
  teamSubject,
  ticketsSubject,
  uicSubject,
];

export const endpoints = subjects.flatMap((subject) => subject.endpoints);
export const jobs = subjects.flatMap((subject) => subject.jobs ?? []);
