import type { auth as english } from '../en/auth';
import type { HebrewTranslation } from '../translation';

export const auth: HebrewTranslation<typeof english> = {
  tagline: 'לדעת מה מגיע לך',
  welcome: 'טוב שבאת',
  explanation: 'נשלח לך קוד בן 6 ספרות. בלי סיסמה.',
  channel: 'איך לקבל את הקוד',
  channels: { phone: 'טלפון', email: 'אימייל' },
  contactLabels: { phone: 'מספר הנייד שלך', email: 'כתובת האימייל שלך' },
  sendCode: 'שליחת קוד',
  codeSentTo: 'שלחנו קוד אל {{contact}}. הוא תקף ל־10 דקות.',
  codeLabel: 'קוד בן 6 ספרות',
  signIn: 'כניסה',
  resendCode: 'שליחת קוד חדש',
  codeResent: 'קוד חדש בדרך.',
  changePhone: 'שינוי המספר',
  changeEmail: 'שינוי הכתובת',
  reasons: {
    sessionExpired: 'צריך להתחבר מחדש. המשמרות שלך שמורות.',
    deleted: 'הנתונים שלך נמחקו מהטלפון ומהשרת שלנו.',
    deletionPending:
      'הנתונים שלך נמחקו מהטלפון. נמחק אותם מהשרת ברגע שהאפליקציה תהיה פתוחה ומחוברת לרשת, אז חשוב לא להסיר אותה עד אז.',
    deletionNeedsSignIn: 'כדי לסיים את מחיקת הנתונים מהשרת צריך להתחבר עוד פעם אחת.',
  },
};
