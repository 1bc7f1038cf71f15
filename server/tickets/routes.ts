import { ticketRoutes } from '@halbeej/core/tickets/api';
import { serve, type Subject } from '../http/endpoint';
import { closeTicket, replyToTicket } from './answer';
import { listQueue, listTickets, readStaffTicket, readTicket } from './reading';
import { reportProblem } from './report';

export const ticketsSubject: Subject = {
  endpoints: [
    serve(ticketRoutes.report, async ({ shop, user, body }) => {
      const id = await shop.transaction((tx) => reportProblem(tx, user.id, body, shop.now()));
      return readTicket(shop.db, user.id, id);
    }),
    serve(ticketRoutes.list, ({ shop, user, query }) => listTickets(shop.db, user.id, query)),
    serve(ticketRoutes.read, ({ shop, user, params }) => readTicket(shop.db, user.id, params.id)),

    serve(ticketRoutes.queue, ({ shop, query }) => listQueue(shop.db, query)),
    serve(ticketRoutes.readAsStaff, ({ shop, params }) => readStaffTicket(shop.db, params.id)),
    serve(ticketRoutes.reply, async ({ shop, user, params, body }) => {
      const author = { id: user.id, at: shop.now() };
      await shop.transaction((tx) => replyToTicket(tx, author, params.id, body.text));
      return readStaffTicket(shop.db, params.id);
    }),
    serve(ticketRoutes.close, async ({ shop, user, params, body }) => {
      const author = { id: user.id, at: shop.now() };
      await shop.transaction((tx) => closeTicket(tx, author, params.id, body));
      return readStaffTicket(shop.db, params.id);
    }),
  ],
};
