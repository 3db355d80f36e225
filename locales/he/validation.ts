import type { validation as english } from '../en/validation';
import type { HebrewTranslation } from '../translation';

export const validation: HebrewTranslation<typeof english> = {
  required: 'צריך למלא את השדה הזה.',
  invalid: 'זה לא נראה תקין.',
  notANumber: 'רק ספרות, למשל 32 או 32.50.',
  ambiguousNumber: 'אפשר להבין את המספר בשתי דרכים. אלפים כותבים 1000, ושבר כותבים 1.50.',
  negativeNumber: 'המספר לא יכול להיות שלילי.',
  wholeNumber: 'צריך מספר שלם.',
  twoDecimals: 'עד שתי ספרות אחרי הנקודה.',
  digitCount: 'צריך בדיוק {{limit}} ספרות.',
  textTooLong: 'עד {{limit, number}} תווים.',
  tooManyItems: 'אפשר להוסיף עד {{limit, number}}.',
  atMost: 'המספר לא יכול להיות גדול מ־{{limit, number}}.',
  atLeast: 'המספר צריך להיות לפחות {{limit, number}}.',
  greaterThan: 'המספר צריך להיות גדול מ־{{limit, number}}.',
  dateOutOfRange: 'כדאי לבדוק את השנה.',
  futureDate: 'התאריך הזה עוד לא הגיע.',
  endEqualsStart: 'שעת הסיום לא יכולה להיות זהה לשעת ההתחלה.',
  shiftTooLong: 'משמרת לא יכולה להיות ארוכה מ־16 שעות. כדאי לבדוק את ההתחלה ואת הסיום.',
  breakTooLong: 'ההפסקה צריכה להיות קצרה מהמשמרת.',
  endBeforeStart: 'היום האחרון לא יכול להיות לפני הראשון.',
  leaveTooLong: 'התקופה לא יכולה להיות ארוכה משנה.',
  notAscending: 'השורות צריכות להיות בסדר עולה, בלי חזרות.',
  firstTierMismatch: 'מדרגת השעות הנוספות הראשונה צריכה להתחיל בסוף יום העבודה הרגיל.',
};
