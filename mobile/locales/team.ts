import { strings } from './strings';

export const team = strings({
  en: {
    add: 'Add a person',
    addHint: 'They sign in with their own mobile number',
    phone: 'Mobile number',
    name: 'Name',
    nameHint: 'Used only if their account has no name yet.',
    role: 'Role',
    roles: { buyer: 'Buyer', courier: 'Courier', staff: 'Staff' },
    rolesHint:
      'A courier sees only the parcels given to them. Staff can see and change everything.',
    you: '{{name}} (you)',
    unnamed: 'No name yet',
    parcels: 'See their parcels',
    remove: 'Remove from team',
    removeTitle: 'Remove {{name}} from the team?',
    removeMessage: 'Their access ends at once, so give any parcels that they hold to someone else.',
  },
  hi: {
    add: 'किसी को जोड़ें',
    addHint: 'वे अपने मोबाइल नंबर से साइन इन करेंगे',
    phone: 'मोबाइल नंबर',
    name: 'नाम',
    nameHint: 'यह तभी लगेगा जब उनके खाते में अभी नाम न हो।',
    role: 'काम',
    roles: { buyer: 'ग्राहक', courier: 'डिलीवरी वाला', staff: 'स्टाफ़' },
    rolesHint: 'डिलीवरी वाले को सिर्फ़ अपने पार्सल दिखते हैं। स्टाफ़ सब कुछ देख और बदल सकता है।',
    you: '{{name}} (आप)',
    unnamed: 'अभी नाम नहीं है',
    remove: 'टीम से हटाएँ',
    removeTitle: '{{name}} को टीम से हटाएँ?',
    parcels: 'इनके पार्सल देखें',
    removeMessage: 'उन्हें दुकान का काम दिखना अभी बंद हो जाएगा। उनके पास पार्सल हों तो किसी और को सौंप दें।',
  },
});
