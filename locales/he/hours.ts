import type { hours as english } from '../en/hours';
import type { HebrewTranslation } from '../translation';

export const hours: HebrewTranslation<typeof english> = {
  refusals: {
    jobEnded: 'העבודה הזו הסתיימה. כדי לשנות אותה צריך קודם למחוק את גמר החשבון.',
    overlap: 'יש חפיפה עם המשמרת שלך ב{{date}}, {{times}}.',
  },
};
