import type { Language } from '@halbeej/core/values/language';
import type { Problem } from '@/store/problem';
import { accountErrors } from './accounts';
import { cartErrors } from './cart';
import { catalogueErrors } from './catalogue';
import { orderErrors } from './orders';
import { rentalErrors } from './rentals';
import { reviewErrors } from './reviews';
import { shopErrors } from './shop';
import { spreadsheetErrors } from './spreadsheets';
import { supportErrors } from './support';
import { uicErrors } from './uic';
import { generalErrors } from './general';

function errorsIn(language: Language): Record<Problem['code'], string> {
  return {
    ...generalErrors[language],
    ...accountErrors[language],
    ...cartErrors[language],
    ...catalogueErrors[language],
    ...orderErrors[language],
    ...rentalErrors[language],
    ...reviewErrors[language],
    ...shopErrors[language],
    ...spreadsheetErrors[language],
    ...supportErrors[language],
    ...uicErrors[language],
  };
}

export const errors = { en: errorsIn('en'), hi: errorsIn('hi') };
