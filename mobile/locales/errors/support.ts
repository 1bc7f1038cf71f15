import type { supportRefusals } from '@halbeej/core/support/refusals';
import type { RefusalStrings } from '../strings';

export const supportErrors: RefusalStrings<typeof supportRefusals> = {
  en: {
    too_many_questions: 'The FAQ is full. Remove a question first.',
    ticket_already_open:
      'Your complaint {{number}} about this is still open. Call us to add to it.',
    ticket_closed: 'This complaint is already closed.',
  },
  hi: {
    too_many_questions: 'सवाल बहुत हो गए हैं। पहले कोई एक हटाएँ।',
    ticket_already_open: 'इस बारे में आपकी शिकायत {{number}} अभी खुली है। कुछ जोड़ना हो तो हमें फ़ोन करें।',
    ticket_closed: 'यह शिकायत पहले ही बंद हो चुकी है।',
  },
};
