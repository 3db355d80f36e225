import type { settlement as english } from '../en/settlement';
import type { HebrewTranslation } from '../translation';

export const settlement: HebrewTranslation<typeof english> = {
  title: 'גמר חשבון',
  total: 'ייתכן שמגיע לך',
  seniority: '{{months}} אצל {{employer}}',
  fractionalMonths: '{{months}} חודשים',
  hoursWorked: 'שעות שנרשמו',
  lastDay: 'היום האחרון',
  endings: {
    fired: { withNotice: 'פיטורים עם הודעה מוקדמת', withoutNotice: 'פיטורים בלי הודעה מוקדמת' },
    resigned: { withNotice: 'התפטרות עם הודעה מוקדמת', withoutNotice: 'התפטרות בלי הודעה מוקדמת' },
  },
  labels: {
    unpaidWages: 'שכר שלא שולם',
    shortfall: 'חודשים ששולמו בחסר',
    vacation: 'פדיון חופשה',
    notice: 'דמי הודעה מוקדמת',
    severance: 'פיצויי פיטורים',
    travel: 'נסיעות',
  },
  working: {
    unpaidMonth: '{{month}}: {{amount}}, בהנחה שלא שולם',
    noUnpaidMonths: 'אין חודשים שלא שולמו',
    shortMonth: '{{month}}: שולמו {{paid}} מתוך {{gross}}',
    noUnpaidTravel: 'אין נסיעות שלא שולמו',
    severance: '{{monthlyPay}} לחודש × {{months}} חלקי 12',
    monthlyPay: 'שווי חודש: {{pay}} חלקי {{days}}, כפול 365, חלקי 12',
  },
  notesTitle: 'כדאי לדעת',
  notes: {
    noticeReceived: 'הודיעו לך מראש, ולכן אין תשלום במקום הודעה מוקדמת.',
    noticeNeedsDismissal: 'תשלום במקום הודעה מוקדמת מגיע רק בפיטורים.',
    resignedWithoutNotice:
      'עזבת בלי הודעה מוקדמת. לא הורדנו כלום, אבל המעסיק יכול לדרוש תשלום על {{days}}.',
    severanceNeedsDismissal: 'בהתפטרות בדרך כלל לא מקבלים פיצויים.',
    severanceTooEarly:
      'הזכות לפיצויים בפיטורים מתחילה אחרי {{minMonths}}; הוותק שלך הוא {{months}}.',
    sickDaysNotPaidOut: 'על יתרת המחלה ({{days}}) לא מקבלים תשלום בסיום העבודה.',
  },
  claimsTitle: 'ייתכן שמגיע לך גם',
  claimsHint: 'זה תלוי בפרטים שאין לנו, ולכן לא נכלל בסכום. אפשר לשאול אותנו.',
  claims: {
    convalescence: {
      label: 'דמי הבראה',
      description: 'תוספת שנתית, אם היא עוד לא הופיעה בתלושים שלך.',
      working: '{{days}} × {{dayRate}} × {{weeklyHours}} חלקי {{fullTimeWeeklyHours}} שעות בשבוע',
    },
    severanceOnResigning: {
      label: 'פיצויים במקרים מיוחדים',
      description:
        'אם עזבת לקראת גיוס, שירות לאומי או שנת שירות, בגלל מצב בריאותי או בגלל הרעה ממשית בתנאים.',
    },
    nearSeverance: {
      label: 'פיצויים על פיטורים סמוך לזכאות',
      description: 'פיטורים רגע לפני שמתחילה הזכות לפיצויים יכולים להיחשב ניסיון להתחמק מתשלום.',
    },
    shortJob: {
      label: 'תמורת חופשה בעבודה קצרה',
      description: 'בעבודה של פחות מ־{{days}} אפשר לקבל את הסכום הזה במקום ימי חופשה, לא בנוסף.',
    },
  },
  wizard: {
    clockRunning: {
      title: 'שעון המשמרת עדיין פועל',
      message: 'צריך קודם לצאת מהמשמרת, כדי שגם היא תיספר.',
      action: 'לשעון המשמרת',
    },
    title: 'סיום עבודה',
    progress: 'שלב {{step}} מתוך {{stepCount}} · {{name}}',
    steps: { ending: 'היום האחרון', notice: 'הודעה מוקדמת', review: 'סיכום', confirm: 'אישור' },
    intro: 'כמה שאלות קצרות, ונחשב מה אולי מגיע לך.',
    endDate: 'תאריך סיום',
    endDateTooEarly: 'יש בעבודה הזו רישומים עד {{date}}, ולכן הסיום לא יכול להיות לפני כן.',
    reason: 'סיבה',
    reasons: { fired: 'פיטרו אותי', resigned: 'התפטרתי' },
    notice: {
      fired: {
        question: 'קיבלת הודעה מוקדמת?',
        hint: 'הודעה מוקדמת היא הודעה בכתב, לפני היום האחרון שלך.',
        yes: 'כן, הודיעו לי מראש',
        no: 'לא, העבודה הסתיימה מיד',
      },
      resigned: {
        question: 'נתת הודעה מוקדמת?',
        hint: 'הודעה מוקדמת היא הודעה בכתב למעסיק, לפני היום האחרון שלך.',
        yes: 'כן, הודעתי מראש',
        no: 'לא, עזבתי מיד',
      },
    },
    readOnlyTitle: 'העבודה תינעל לשינויים',
    readOnlyHint: 'עדיין אפשר לראות את השעות ואת התלושים.',
    savedTitle: 'גמר החשבון יישמר',
    savedHint: 'שום דבר לא נשלח למעסיק.',
    reopenTitle: 'אפשר להתחרט',
    reopenHint: 'מחיקת גמר החשבון פותחת את העבודה מחדש.',
    confirm: 'אישור וסיום העבודה',
  },
  assumedUnpaid: {
    title_one: 'הנחנו שחודש אחד לא שולם',
    title_two: 'הנחנו שחודשיים לא שולמו',
    title_other: 'הנחנו ש־{{count}} חודשים לא שולמו',
    hint: 'קיבלת תשלום? אפשר לסמן כאן, והסכום יתעדכן.',
    enterAmount: 'הזנת סכום',
    allPaid: 'כולם שולמו במלואם',
  },
  saved: {
    savedOn: 'נשמר ב־{{timestamp}}. העבודה הסתיימה והיא נעולה לשינויים.',
    changedTitle: 'הרישומים שלך השתנו מאז השמירה',
    changedMessage:
      'עכשיו הסכום הוא {{total}}. כדי לשמור את החישוב החדש צריך למחוק את גמר החשבון ולסיים את העבודה שוב.',
    payHistoryHint: 'בדיקת השכר של כל חודש',
    helpBody:
      'העבודה שלי אצל {{employer}} הסתיימה ב־{{endDate}} ({{ending}}). לפי ההערכה באפליקציה ייתכן שמגיעים לי {{total}}.',
    delete: 'מחיקת גמר החשבון',
    deleteHint: 'העבודה תיפתח מחדש',
    deleteTitle: 'למחוק את גמר החשבון?',
    deleteMessage: 'העבודה תחזור להיות פעילה. המשמרות והסכומים ששולמו יישארו כמו שהם.',
    deleteConfirm: 'למחוק ולפתוח מחדש',
    reopened: 'העבודה פעילה שוב',
  },
};
