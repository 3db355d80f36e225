import type { home as english } from '../en/home';
import type { HebrewTranslation } from '../translation';

export const home: HebrewTranslation<typeof english> = {
  job: {
    termsSince: '{{wage}} לשעה · מאז {{month}}',
    termsFrom: '{{wage}} לשעה · החל מ{{date}}',
    openHours: 'פתיחת השעות שלך בעבודה הזאת',
    monthSoFar: '{{month}} עד עכשיו',
    hours: 'שעות',
  },
  logging: {
    usualShift: 'לרשום היום, {{times}}',
    firstShift: 'לרשום משמרת ראשונה',
    anyShift: 'לרשום משמרת',
    otherHours: 'שעות אחרות',
    anotherShift: 'עוד משמרת',
    catchUp: 'השלמת משמרות',
    logged: 'המשמרת של היום נרשמה',
    loggedTimes: '{{times}} · {{duration}}',
    saved: 'המשמרת נשמרה, {{times}}',
  },
  clock: {
    clockIn: 'כניסה למשמרת',
    clockOut: 'יציאה מהמשמרת',
    startBreak: 'יציאה להפסקה',
    endBreak: 'חזרה מההפסקה',
    clockedInAt: 'במשמרת מ־{{time}}',
    onBreakSince: 'בהפסקה מ־{{time}}',
    noBreak: 'עוד לא הייתה הפסקה',
    breakTotal: '{{breakMinutes}} דק׳ הפסקה',
    forgotten: {
      title: 'שכחת לסמן יציאה?',
      message: 'נכנסת למשמרת ב{{date}} בשעה {{time}}.',
    },
    review: {
      title: 'בדיקת המשמרת',
      forgottenTitle: 'מתי סיימת?',
      forgotten: 'השעון רץ מאז {{date}}. צריך לבחור מתי המשמרת באמת נגמרה.',
      onBreak: 'ההפסקה שלך עוד לא נסגרה. כדאי לבדוק את האורך שלה לפני השמירה.',
      invalid: 'השעות האלה לא מסתדרות כמשמרת. אפשר לתקן אותן, או לחזור ולבטל את הכניסה.',
      save: 'שמירת המשמרת',
    },
    discard: {
      action: 'ביטול הכניסה',
      title: 'לבטל את הכניסה למשמרת?',
      message: 'השעון ייעצר, ולא תישמר משמרת.',
      confirm: 'לבטל את הכניסה',
      cancel: 'להשאיר את השעון',
    },
  },
  monthCheck: {
    title: 'השכר של {{month}} הגיע?',
    message: 'כדאי להשוות אותו לשעות שלך.',
    messageWithEmployer: 'כדאי להשוות אותו לשעות שלך אצל {{employer}}.',
  },
  week: { title: 'השבוע', noShift: 'אין משמרת' },
  reminder: {
    title: 'הגיע הזמן לבדוק את השכר',
    body: 'השכר של החודש שעבר הגיע? כדאי להשוות אותו לשעות שלך.',
    setting: 'תזכורת חודשית לבדיקת השכר',
    settingSummary: 'ב־10 בכל חודש',
    permissionRefused: 'כדי לקבל את התזכורת צריך לאשר התראות מהאפליקציה בהגדרות הטלפון.',
  },
  quickActions: {
    title: 'גישה מהירה',
    JobBoard: 'עבודות באזור שלך',
    MyJobs: 'שעות ותלושים',
    Library: 'הזכויות שלך, בקצרה',
    Help: 'לדבר עם הצוות שלנו',
  },
  firstRun: {
    title: 'טוב שבאת!',
    titleWithName: 'טוב שבאת, {{name}}!',
    subtitle: 'שלושה צעדים כדי לדעת מה מגיע לך',
    steps: {
      job: { title: 'מוסיפים את העבודה', subtitle: 'שם המעסיק והשכר לשעה' },
      shifts: { title: 'רושמים משמרות', subtitle: 'אחרי הראשונה, זו לחיצה אחת' },
      pay: { title: 'בודקים את השכר', subtitle: 'משווים את ההערכה שלנו לתלוש' },
    },
  },
  noActiveJob: {
    title: 'אין כרגע עבודה פעילה',
    subtitle: 'העבודות הקודמות והתלושים שלהן נמצאים ב״העבודות שלי״.',
    addJob: 'להוסיף את העבודה שלך',
    findJob: 'עוד בחיפוש? לעבודות באזור שלך',
  },
};
