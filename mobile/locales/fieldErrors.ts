import type { FieldError } from '@halbeej/core/api/fields';
import { strings } from './strings';

type Limit =
  'too_long' | 'too_short' | 'too_big' | 'too_small' | 'not_above' | 'too_many' | 'too_few';
export type FieldErrorKey = FieldError | Limit | 'whole_number' | 'invalid';

export const fieldErrors = strings<Record<FieldErrorKey, string>>({
  en: {
    required: 'Fill this in.',
    bad_characters: 'This has a character that cannot be saved. Type it again.',
    bad_phone: 'Enter a 10-digit mobile number that starts with 6, 7, 8 or 9.',
    bad_pin: 'Enter a 6-digit PIN code.',
    bad_code: 'Enter every digit of the code.',
    bad_uic: 'Enter the 12 digits on the card.',
    bad_amount: 'Enter an amount in rupees, such as 1,250 or 19.50.',
    bad_number: 'Enter a number.',
    bad_date: 'Choose a date.',
    bad_gstin: 'Enter the 15-character GSTIN as it is on the certificate.',
    bad_hsn: 'An HSN code has 4, 6 or 8 digits.',
    whole_rupees: 'Enter whole rupees, without paise.',
    price_above_mrp: 'The price cannot be more than the MRP.',
    ends_before_start: 'The end cannot be before the start.',
    too_long: 'Use at most {{limit}} characters.',
    too_short: 'Use at least {{limit}} characters.',
    too_big: 'Enter {{limit}} or less.',
    too_small: 'Enter {{limit}} or more.',
    not_above: 'Enter more than {{limit}}.',
    too_many: 'Choose at most {{limit}}.',
    too_few: 'Choose at least {{limit}}.',
    whole_number: 'Enter a whole number.',
    invalid: 'This is not right. Check it.',
  },
  hi: {
    required: 'इसे भरें।',
    bad_characters: 'इसमें कोई ऐसा अक्षर है जो सेव नहीं हो सकता। दोबारा लिखें।',
    bad_phone: '6, 7, 8 या 9 से शुरू होने वाला 10 अंकों का मोबाइल नंबर डालें।',
    bad_pin: '6 अंकों का पिन कोड डालें।',
    bad_code: 'कोड के सारे अंक डालें।',
    bad_uic: 'कार्ड पर लिखे 12 अंक डालें।',
    bad_amount: 'रकम रुपये में लिखें, जैसे 1,250 या 19.50।',
    bad_number: 'अंकों में लिखें।',
    bad_date: 'तारीख चुनें।',
    bad_gstin: 'सर्टिफ़िकेट पर लिखा 15 अक्षरों का GSTIN डालें।',
    bad_hsn: 'HSN कोड 4, 6 या 8 अंकों का होता है।',
    whole_rupees: 'पूरे रुपये लिखें, पैसे नहीं।',
    price_above_mrp: 'दाम MRP से ज़्यादा नहीं हो सकता।',
    ends_before_start: 'आखिरी तारीख शुरू की तारीख से पहले नहीं हो सकती।',
    too_long: 'ज़्यादा से ज़्यादा {{limit}} अक्षर लिखें।',
    too_short: 'कम से कम {{limit}} अक्षर लिखें।',
    too_big: '{{limit}} या इससे कम लिखें।',
    too_small: '{{limit}} या इससे ज़्यादा लिखें।',
    not_above: '{{limit}} से ज़्यादा लिखें।',
    too_many: 'ज़्यादा से ज़्यादा {{limit}} चुनें।',
    too_few: 'कम से कम {{limit}} चुनें।',
    whole_number: 'पूरी संख्या लिखें।',
    invalid: 'यह सही नहीं है। जाँच लें।',
  },
});
