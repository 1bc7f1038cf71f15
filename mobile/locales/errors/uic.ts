import type { uicRefusals } from '@halbeej/core/uic/refusals';
import type { RefusalStrings } from '../strings';

export const uicErrors: RefusalStrings<typeof uicRefusals> = {
  en: {
    uic_not_offered: 'This shop does not offer UIC recharge.',
    uic_refused:
      'The card company did not accept this card. Check the digits, and that the card is linked to your mobile number.',
    uic_missing: 'Save your card first.',
    uic_replaced: 'Your saved card has changed. Check it, then pay.',
    recharge_unpayable: 'A recharge needs online payment, which this shop does not take yet.',
  },
  hi: {
    uic_not_offered: 'इस दुकान पर UIC रिचार्ज नहीं होता।',
    uic_refused: 'कार्ड कंपनी ने यह कार्ड नहीं माना। अंक जाँच लें, और देखें कि कार्ड आपके मोबाइल नंबर से जुड़ा है।',
    uic_missing: 'पहले अपना कार्ड सेव करें।',
    uic_replaced: 'आपका सेव किया कार्ड बदल गया है। उसे देखकर पेमेंट करें।',
    recharge_unpayable: 'रिचार्ज के लिए ऑनलाइन पेमेंट चाहिए, जो इस दुकान पर अभी नहीं चलता।',
  },
};
