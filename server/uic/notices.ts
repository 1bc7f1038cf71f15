import type { RechargeStage } from '@halbeej/core/uic/status';
import { formatRupees } from '@halbeej/core/values/money';
import type { Notice } from '../notifications/notify';
import type { RechargeRow } from './tables';

export type RechargeEnding = Exclude<RechargeStage, 'paying' | 'crediting'>;

function wording(amount: string, ending: RechargeEnding): Omit<Notice, 'about'> {
  switch (ending) {
    case 'credited':
      return {
        title: { en: `Your ${amount} recharge is done`, hi: `${amount} का रिचार्ज हो गया` },
        body: { en: 'The money is on your UIC card.', hi: 'पैसे आपके UIC कार्ड में आ गए हैं।' },
      };
    case 'refused':
      return {
        title: { en: `Your ${amount} recharge failed`, hi: `${amount} का रिचार्ज नहीं हो पाया` },
        body: {
          en: 'The card company refused it. You will get all of your money back.',
          hi: 'कार्ड कंपनी ने मना कर दिया। आपके पूरे पैसे वापस आएँगे।',
        },
      };
    case 'not_paid':
      return {
        title: {
          en: `Payment for your ${amount} recharge failed`,
          hi: `${amount} के रिचार्ज का पेमेंट नहीं हुआ`,
        },
        body: {
          en: 'Your card was not recharged. If money left your account, it will come back.',
          hi: 'कार्ड रिचार्ज नहीं हुआ। अगर खाते से पैसा कटा है, तो वापस आ जाएगा।',
        },
      };
  }
}

export function rechargeNotice({ id, amountPaise }: RechargeRow, ending: RechargeEnding): Notice {
  return { about: { kind: 'recharge', id }, ...wording(formatRupees(amountPaise), ending) };
}
