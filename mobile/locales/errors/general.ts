import type { generalRefusals } from '@halbeej/core/api/refusals';
import type { RefusalStrings } from '../strings';

type General = typeof generalRefusals & Record<'timeout' | 'unreachable', unknown>;

export const generalErrors: RefusalStrings<General> = {
  en: {
    timeout: 'The server is taking too long. Try again.',
    unreachable: "Can't connect. Check your signal and try again.",
    malformed: 'Something here is not right. Check it and try again.',
    signed_out: 'Please sign in again.',
    forbidden: 'Your account cannot do this.',
    not_found: 'We could not find this. It may have been removed.',
    stale_edit: 'Someone else changed this after you opened it, so your change was not saved.',
    too_large: 'This is too large to send.',
    idempotency_key_reused: 'Your earlier try went through. Check it before you try again.',
    too_often: 'Too many tries. Wait a little and try again.',
    server_error: 'Something went wrong on our side. Try again.',
    busy: 'The shop is busy. Try again in a moment.',
  },
  hi: {
    timeout: 'दुकान से जवाब नहीं आया। फिर से कोशिश करें।',
    unreachable: 'कनेक्ट नहीं हो पा रहा। सिग्नल देखकर फिर से कोशिश करें।',
    malformed: 'इसमें कुछ गलती है। जाँचकर फिर से कोशिश करें।',
    signed_out: 'फिर से साइन इन करें।',
    forbidden: 'आपके खाते से यह काम नहीं हो सकता।',
    not_found: 'यह नहीं मिला। हो सकता है इसे हटा दिया गया हो।',
    stale_edit: 'आपके खोलने के बाद किसी और ने इसे बदल दिया, इसलिए आपका बदलाव सेव नहीं हुआ।',
    too_large: 'यह भेजने के लिए बहुत बड़ा है।',
    idempotency_key_reused: 'आपकी पिछली कोशिश पूरी हो चुकी है। दोबारा करने से पहले उसे देख लें।',
    too_often: 'बहुत बार कोशिश हो गई। थोड़ा रुककर फिर करें।',
    server_error: 'हमारी तरफ़ से कुछ गड़बड़ हुई। फिर से कोशिश करें।',
    busy: 'दुकान पर अभी भीड़ है। थोड़ी देर में कोशिश करें।',
  },
};
