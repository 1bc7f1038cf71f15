import type { TicketStatus } from '@halbeej/core/tickets/api';
import type { Notice } from '../notifications/notify';
import type { TicketRow } from './tables';

// A notice shows on a locked screen, so none of them quotes the complaint or a reply.
const readIt = { en: 'Open it to read our reply.', hi: 'हमारा जवाब पढ़ने के लिए खोलें।' };

export function ticketNotice({ id, number }: TicketRow, status: TicketStatus): Notice {
  const wording: Record<TicketStatus, Omit<Notice, 'about'>> = {
    open: {
      title: { en: `We have your complaint ${number}`, hi: `आपकी शिकायत ${number} मिल गई` },
      body: { en: 'We will reply within 48 hours.', hi: 'हम 48 घंटे में जवाब देंगे।' },
    },
    acknowledged: {
      title: { en: `Complaint ${number} has a reply`, hi: `शिकायत ${number} का जवाब आया है` },
      body: readIt,
    },
    closed: {
      title: { en: `Complaint ${number} is closed`, hi: `शिकायत ${number} बंद कर दी गई` },
      body: readIt,
    },
  };
  return { about: { kind: 'ticket', id }, ...wording[status] };
}
