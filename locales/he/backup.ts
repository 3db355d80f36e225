import type { backup as english } from '../en/backup';
import type { HebrewTranslation } from '../translation';

export const backup: HebrewTranslation<typeof english> = {
  title: 'גיבוי',
  statuses: {
    backedUp: 'הכול מגובה',
    waiting: 'יש שינויים שממתינים לגיבוי',
    syncing: 'הגיבוי מתבצע…',
    offline: 'אין חיבור לרשת',
    refused: 'חלק מהשינויים לא התקבלו',
  },
  explanation: 'כל מה שמזינים נשמר קודם בטלפון, ומועתק לחשבון שלך כשיש קליטה.',
  lastSyncedAt: 'גיבוי אחרון: {{time}}',
  nothingWaiting: 'שום דבר לא ממתין לשליחה.',
  syncNow: 'לגבות עכשיו',
  pendingTitle: 'רק בטלפון הזה ({{changeCount}})',
  waiting: 'בהמתנה',
  refused: 'לא התקבל',
  refusals: {
    invalid: 'השרת לא הצליח לקרוא את הפריט. צריך לפתוח אותו ולשמור שוב.',
    parent_missing: 'העבודה שאליה הפריט שייך עוד לא גובתה. נמשיך לנסות.',
    clock_ahead: 'השעון של הטלפון ממהר. כדאי לבדוק את התאריך והשעה.',
    quota: 'החשבון שלך מלא. אפשר להסיר עבודה ישנה כדי לפנות מקום.',
  },
  lostEdit: 'שינוי חדש יותר מטלפון אחר החליף את השינוי הזה:',
  dismiss: 'הבנתי',
  kinds: {
    workplaces: 'עבודה',
    shifts: 'משמרת',
    leaves: 'היעדרות',
    monthChecks: 'בדיקת שכר',
    settlements: 'גמר חשבון',
  },
  deletedRecord: 'מחיקה: {{kind}}',
};
