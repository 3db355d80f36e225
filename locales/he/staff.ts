import type { staff as english } from '../en/staff';
import type { HebrewTranslation } from '../translation';

export const staff: HebrewTranslation<typeof english> = {
  greeting: 'שלום, {{name}}',
  nameIsPublic: 'השם הזה מופיע בתשובות שלך לבני הנוער.',
  missingName: {
    title: 'בחירת שם תצוגה',
    message: 'השם מופיע בתשובות שלך לבני הנוער. הטלפון והאימייל שלך לא מוצגים להם.',
  },
  outdatedRates: {
    title: 'התעריפים לא עודכנו יותר משנה',
    message: 'הטבלה האחרונה היא מ־{{date}}, ושכר המינימום משתנה בכל 1 באפריל. צריך להוסיף טבלה.',
  },
  unconfirmedRates: {
    title: 'התעריפים האחרונים עוד לא אושרו',
    message: 'צריך לבדוק את הטבלה מ־{{date}} מול המקור שלה ולרשום את תאריך הבדיקה.',
  },
  deleted: 'נמחק',
  contentLanguage: 'שפה',
  toolsTitle: 'כלים',
  tools: {
    StaffInbox: 'תיבת פניות',
    StaffAds: 'מודעות',
    StaffQuestions: 'שאלות',
    StaffArticles: 'מאמרים',
    StaffRateTables: 'טבלאות תעריפים',
  },
};
