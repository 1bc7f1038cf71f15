import type { SmsMessage } from './sender';

/** Operators drop a message that differs from its registered template, so change these with care. */
export function smsText({ template, variables, language }: SmsMessage): string {
  switch (template) {
    case 'sign_in_code':
      return {
        en: `${variables.code} is your HalBeej sign-in code. Do not tell it to anyone.`,
        hi: `हल बीज में साइन इन का कोड ${variables.code} है। इसे किसी को न बताएँ।`,
      }[language];
    case 'delivery_code':
      return {
        en: `HalBeej order ${variables.order} is on its way. Give code ${variables.code} only when you have the goods.`,
        hi: `हल बीज ऑर्डर ${variables.order} आ रहा है। सामान मिलने पर ही कोड ${variables.code} दें।`,
      }[language];
  }
}
