import type { spreadsheetRefusals } from '@halbeej/core/spreadsheets/refusals';
import type { RefusalStrings } from '../strings';

export const spreadsheetErrors: RefusalStrings<typeof spreadsheetRefusals> = {
  en: {
    sheet_too_large: 'A file may hold 50 MB, also when unpacked. Split it into smaller files.',
    too_many_rows: 'A file may have 1,00,000 rows. Split it into smaller files.',
    too_many_columns: 'A file may have 500 columns. Delete those that you do not need.',
    unreadable_sheet: 'This file cannot be read. Save it as xlsx or “CSV UTF-8”, with no password.',
    unclosed_quote:
      'A quotation mark in row {{row}} is never closed. Fix it and choose the file again.',
    empty_sheet: 'The file needs a header row with products below it.',
    unknown_column: 'The file has no column or sheet named “{{name}}”.',
    unmatched_columns: 'Match a column to the SKU or the name, and at least one more.',
    bad_default: 'The default “{{value}}” was not understood. Change it.',
    import_running: 'Another import is running. Try again when it ends.',
  },
  hi: {
    sheet_too_large: 'फ़ाइल खुलने के बाद भी 50 MB तक ही हो सकती है। इसे छोटी फ़ाइलों में बाँटें।',
    too_many_rows: 'फ़ाइल में 1,00,000 लाइनें तक हो सकती हैं। इसे छोटी फ़ाइलों में बाँटें।',
    too_many_columns: 'फ़ाइल में 500 कॉलम तक हो सकते हैं। बेकार कॉलम हटाएँ।',
    unreadable_sheet: 'यह फ़ाइल पढ़ी नहीं जा सकी। इसे बिना पासवर्ड के xlsx या “CSV UTF-8” में सेव करें।',
    unclosed_quote: 'लाइन {{row}} में " का निशान बंद नहीं हुआ। उसे ठीक करके फ़ाइल फिर चुनें।',
    empty_sheet: 'फ़ाइल में कॉलम के नामों की लाइन और उसके नीचे सामान होना चाहिए।',
    unknown_column: 'फ़ाइल में “{{name}}” नाम का कोई कॉलम या शीट नहीं है।',
    unmatched_columns: 'एक कॉलम को SKU या नाम से मिलाएँ, और कम से कम एक कॉलम और मिलाएँ।',
    bad_default: '“{{value}}” समझ नहीं आया। इसे बदलें।',
    import_running: 'एक और फ़ाइल चढ़ रही है। उसके बाद फिर कोशिश करें।',
  },
};
