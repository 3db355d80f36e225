import type { board as english } from '../en/board';
import type { HebrewTranslation } from '../translation';

export const board: HebrewTranslation<typeof english> = {
  towns: {
    search: 'חיפוש יישוב',
    noMatch: 'לא מצאנו יישוב בשם הזה',
    noMatchHint: 'כדאי לבדוק את האיות, או לבחור את היישוב הקרוב ביותר.',
    credit: 'רשימת היישובים: GeoNames, ברישיון CC BY 4.0',
  },
};
