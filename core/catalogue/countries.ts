import type { Bilingual } from '../values/language';

const hindiNames = new Map(
  Object.entries({
    india: 'भारत',
    australia: 'ऑस्ट्रेलिया',
    belgium: 'बेल्जियम',
    brazil: 'ब्राज़ील',
    canada: 'कनाडा',
    chile: 'चिली',
    china: 'चीन',
    denmark: 'डेनमार्क',
    france: 'फ़्रांस',
    germany: 'जर्मनी',
    israel: 'इज़राइल',
    italy: 'इटली',
    japan: 'जापान',
    jordan: 'जॉर्डन',
    morocco: 'मोरक्को',
    netherlands: 'नीदरलैंड',
    norway: 'नॉर्वे',
    oman: 'ओमान',
    russia: 'रूस',
    'saudi arabia': 'सऊदी अरब',
    'south korea': 'दक्षिण कोरिया',
    spain: 'स्पेन',
    sweden: 'स्वीडन',
    switzerland: 'स्विट्ज़रलैंड',
    taiwan: 'ताइवान',
    thailand: 'थाईलैंड',
    uk: 'ब्रिटेन',
    'united kingdom': 'ब्रिटेन',
    'united states': 'अमेरिका',
    usa: 'अमेरिका',
    vietnam: 'वियतनाम',
  }),
);

/** A country as staff typed it, with its Hindi name if it is one that farm goods often come from. */
export function countryName(typed: string): Bilingual {
  return { en: typed, hi: hindiNames.get(typed.toLowerCase()) };
}
