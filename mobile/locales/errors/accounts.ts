import type { accountRefusals } from '@halbeej/core/accounts/refusals';
import type { RefusalStrings } from '../strings';

export const accountErrors: RefusalStrings<typeof accountRefusals> = {
  en: {
    code_wrong: 'That code is not right. Tries left: {{triesLeft}}.',
    code_expired: 'That code has expired. Ask for a new one.',
    code_locked: 'Too many wrong codes. Wait, then ask for a new one.',
    code_sent_too_often: 'We just sent a code to this number. Wait before asking again.',
    sms_refused: 'We cannot send an SMS to this number. Check it.',
    sms_unavailable: 'The SMS could not be sent. Try again shortly.',
    last_staff: 'The shop needs at least one staff account.',
    too_many_addresses: 'You have too many addresses. Remove one first.',
    deletion_blocked: 'Something is still under way, so the account cannot be deleted yet.',
  },
  hi: {
    code_wrong: 'कोड गलत है। {{triesLeft}} बार और डाल सकते हैं।',
    code_expired: 'इस कोड का समय खत्म हो गया। नया कोड मँगाएँ।',
    code_locked: 'कई बार गलत कोड डाला गया। थोड़ा रुककर नया कोड मँगाएँ।',
    code_sent_too_often: 'इस नंबर पर अभी कोड भेजा है। थोड़ा रुककर दोबारा मँगाएँ।',
    sms_refused: 'इस नंबर पर SMS नहीं जा रहा। नंबर जाँच लें।',
    sms_unavailable: 'SMS नहीं जा सका। थोड़ी देर में कोशिश करें।',
    last_staff: 'दुकान में कम से कम एक स्टाफ़ खाता रहना ज़रूरी है।',
    too_many_addresses: 'पते बहुत हो गए हैं। पहले कोई एक हटाएँ।',
    deletion_blocked: 'कुछ काम अभी चल रहा है, इसलिए खाता अभी नहीं मिट सकता।',
  },
};
