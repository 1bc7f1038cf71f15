import { ticketRoutes } from '@halbeej/core/tickets/api';
import { api, read, readPages, write } from '../api';

export const {
  useTicketsInfiniteQuery,
  useTicketQuery,
  useReportProblemMutation,
  useTicketQueueInfiniteQuery,
  useStaffTicketQuery,
  useReplyToTicketMutation,
  useCloseTicketMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    tickets: readPages(build, ticketRoutes.list, {
      providesTags: ['Tickets'],
      extraOptions: { keep: 'personal' },
    }),
    ticket: read(build, ticketRoutes.read, {
      providesTags: ['Tickets'],
      extraOptions: { keep: 'personal' },
    }),
    reportProblem: write(build, ticketRoutes.report, { invalidatesTags: ['Tickets'] }),
    ticketQueue: readPages(build, ticketRoutes.queue, { providesTags: ['Tickets'] }),
    staffTicket: read(build, ticketRoutes.readAsStaff, { providesTags: ['Tickets'] }),
    replyToTicket: write(build, ticketRoutes.reply, { invalidatesTags: ['Tickets'] }),
    closeTicket: write(build, ticketRoutes.close, { invalidatesTags: ['Tickets', 'Orders'] }),
  }),
});
