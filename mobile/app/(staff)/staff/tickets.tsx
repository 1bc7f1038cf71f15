export { TicketQueueScreen as default } from '@/components/ticketDesk/TicketQueueScreen';
