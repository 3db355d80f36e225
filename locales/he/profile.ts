import type { profile as english } from '../en/profile';
import type { HebrewTranslation } from '../translation';

export const profile: HebrewTranslation<typeof english> = {
  setupTitle: 'הפרופיל שלך',
  setupIntro:
    'הגיל קובע את שכר המינימום ואת הזכויות שלך. שאר הפרטים עוזרים לנו למצוא עבודות שמתאימות לך.',
  fields: {
    name: 'שם (לא חובה)',
    displayName: 'שם לתצוגה',
    displayNameHint: 'זה השם שבני הנוער רואים ליד התשובות שלך.',
    birthDate: 'תאריך לידה',
    city: 'יישוב',
    prefTypes: 'עבודות שמעניינות אותך',
    minWage: 'שכר רצוי לשעה (לא חובה)',
    minWageHint: 'אם השדה ריק, נשתמש בשכר המינימום לגיל שלך.',
    maxDistanceKm: 'מרחק נסיעה מרבי, בק״מ',
    location: 'לחשב מרחקים לפי המיקום שלי',
    locationHint: 'המיקום נשאר בטלפון. בלעדיו נמדוד ממרכז היישוב שלך.',
    locationRefused: 'לא קיבלנו את המיקום, אז נמדוד ממרכז היישוב שלך.',
  },
  age: 'גיל {{age}}',
  minimumWage: 'שכר המינימום שלך הוא {{wage}}',
  staffMember: 'חשבון צוות',
  groups: { account: 'חשבון', preferences: 'העדפות', data: 'הנתונים שלך' },
  edit: 'עריכת הפרופיל',
  editSummary: 'יישוב, סוגי עבודה, שכר ומרחק',
  contact: {
    title: 'טלפון או אימייל',
    current: 'כך נכנסים לחשבון שלך היום',
    explanation: 'כדי לשנות, מזינים מספר או כתובת חדשים ואנחנו שולחים לשם קוד.',
    confirm: 'אישור השינוי',
    changed: 'הפרטים עודכנו. הכניסה הבאה תהיה עם הפרטים החדשים.',
  },
  appearance: 'מראה',
  appearances: { system: 'כמו בטלפון', light: 'בהיר', dark: 'כהה' },
  accent: 'צבע ראשי',
  accents: { orange: 'כתום', indigo: 'אינדיגו', emerald: 'ירוק' },
  language: 'שפה',
  signOut: {
    title: 'התנתקות',
    summary: 'הנתונים נשארים בחשבון שלך',
    question: 'להתנתק?',
    message: 'כדי להתחבר שוב יהיה צורך בקוד חדש.',
    pendingMessage:
      'חלק מהשינויים עוד לא גובו. הם יישארו בטלפון, מוסתרים מאחרים, ויישלחו בכניסה הבאה שלך מהטלפון הזה.',
  },
  deletion: {
    title: 'מחיקת הנתונים שלי',
    summary: 'מהטלפון ומהשרת שלנו',
    question: 'למחוק את כל הנתונים שלך?',
    message:
      'החשבון, העבודות, המשמרות והפניות שלך יימחקו לתמיד. המשמרות הן ההוכחה שלך, אז אם ייתכן שמגיע לך כסף כדאי להוריד אותן קודם.',
    staffMessage: 'החשבון שלך יימחק לתמיד, ואיתו הרשאת הצוות.',
    confirm: 'למחוק הכול',
  },
};
