import { strings } from './strings';

export const notifications = strings({
  en: {
    title: 'Notifications',
    hint: 'Tell me on this phone when there is news',
    refused: 'This phone is blocking our notifications. Your orders and inbox still update here.',
    openSettings: 'Allow in Settings',
    new: 'New',
    unread: '{{number}} new',
    why: 'Sign in to see news of your orders, rentals and recharges.',
    empty: 'No news yet',
    emptyHint: 'When an order, refund, rental or recharge moves on, we tell you here.',
  },
  hi: {
    title: 'नोटिफ़िकेशन',
    hint: 'नई खबर आने पर इस फ़ोन पर बताएँ',
    refused: 'इस फ़ोन पर हमारे नोटिफ़िकेशन बंद हैं। ऑर्डर की खबर और संदेश ऐप में आते रहेंगे।',
    openSettings: 'सेटिंग में चालू करें',
    new: 'नया',
    unread: '{{number}} बिना पढ़े',
    why: 'अपने ऑर्डर, बुकिंग और रिचार्ज की खबर देखने के लिए साइन इन करें।',
    empty: 'अभी कोई संदेश नहीं',
    emptyHint: 'ऑर्डर, रिफ़ंड, बुकिंग या रिचार्ज की हर खबर यहाँ मिलेगी।',
  },
});
