import { formatRupees } from '@halbeej/core/values/money';
import type { Notice } from '../notifications/notify';
import type { RefundRow } from './tables';

export function refundStarted({ purpose, subjectId, amountPaise, reason }: RefundRow): Notice {
  const amount = formatRupees(amountPaise);
  const why =
    reason === 'late_payment'
      ? {
          en: 'Your payment failed, but the money reached us. ',
          hi: 'आपका पेमेंट फ़ेल हुआ था, पर पैसा हम तक आ गया। ',
        }
      : { en: '', hi: '' };
  return {
    about: { kind: purpose, id: subjectId },
    title: { en: `${amount} is on its way back to you`, hi: `${amount} आपको लौटाए जा रहे हैं` },
    body: {
      en: `${why.en}It goes back the way you paid, usually in 5 to 7 working days.`,
      hi: `${why.hi}जिस खाते से पेमेंट किया था, उसी में 5 से 7 कामकाजी दिनों में लौट आएगा।`,
    },
  };
}

export function refundSent({ purpose, subjectId, amountPaise, reference }: RefundRow): Notice {
  const amount = formatRupees(amountPaise);
  return {
    about: { kind: purpose, id: subjectId },
    title: { en: `${amount} has been refunded`, hi: `${amount} लौटा दिए गए हैं` },
    body: reference
      ? { en: `The reference number is ${reference}.`, hi: `रेफ़रेंस नंबर ${reference} है।` }
      : { en: 'It went back the way you paid.', hi: 'जिस खाते से पेमेंट किया था, उसी में भेजे हैं।' },
  };
}
