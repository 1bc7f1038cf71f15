import { strings } from './strings';

export const auth = strings({
  en: {
    signIn: 'Sign in',
    prompt: 'Sign in to continue',
    tagline: 'Everything for the farm, at your door',
    tryAgainIn: 'You can try again in {{span}}.',
    number: {
      title: 'Sign in or create an account',
      hint: 'We will send a code to your phone by SMS.',
      label: 'Mobile number',
      submit: 'Send code',
    },
    code: {
      title: 'Enter the code',
      hint: 'We sent 6 digits by SMS to {{phone}}.',
      label: 'Code from the SMS',
      submit: 'Verify',
      resend: 'Resend code',
      resendIn: 'Resend in {{span}}',
      resent: 'A new code is on its way',
      changeNumber: 'Change number',
      haveOne: 'I already have a code',
    },
    name: {
      title: 'What is your name?',
      hint: 'It goes on your orders, so the courier knows who to ask for.',
      label: 'Your name',
    },
  },
  hi: {
    signIn: 'साइन इन करें',
    prompt: 'पहले साइन इन करें',
    tagline: 'खेती का हर सामान, आपके घर तक',
    tryAgainIn: '{{span}} बाद फिर कोशिश कर सकते हैं।',
    number: {
      title: 'साइन इन करें या खाता बनाएँ',
      hint: 'हम आपके फ़ोन पर SMS से कोड भेजेंगे।',
      label: 'मोबाइल नंबर',
      submit: 'कोड भेजें',
    },
    code: {
      title: 'कोड डालें',
      hint: '{{phone}} पर SMS से 6 अंकों का कोड भेजा है।',
      label: 'SMS में आया कोड',
      submit: 'कोड जाँचें',
      resend: 'कोड दोबारा भेजें',
      resendIn: 'नया कोड {{span}} बाद',
      resent: 'नया कोड भेज दिया है',
      changeNumber: 'नंबर बदलें',
      haveOne: 'मेरे पास कोड आ चुका है',
    },
    name: {
      title: 'आपका नाम क्या है?',
      hint: 'यह आपके ऑर्डर पर लिखा जाएगा, ताकि डिलीवरी वाला आपको ढूँढ सके।',
      label: 'आपका नाम',
    },
  },
});
