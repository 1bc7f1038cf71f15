import { strings } from './strings';

export const root = strings({
  en: {
    notFound: {
      title: 'This page does not exist',
      hint: 'The link may be old or incomplete.',
      action: 'Go to the shop',
    },
    crash: { title: 'Something went wrong', hint: 'Your cart and orders are safe.' },
  },
  hi: {
    notFound: {
      title: 'यह पेज नहीं मिला',
      hint: 'हो सकता है लिंक पुराना या अधूरा हो।',
      action: 'दुकान पर जाएँ',
    },
    crash: { title: 'कुछ गड़बड़ हो गई', hint: 'आपका कार्ट और ऑर्डर सुरक्षित हैं।' },
  },
});
