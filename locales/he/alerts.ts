import type { alerts as english } from '../en/alerts';
import type { HebrewTranslation } from '../translation';

export const alerts: HebrewTranslation<typeof english> = {
  title: 'הזכויות שלך',
  readMore: 'לקרוא על זה',
  recentShifts: 'החודש ובחודש שעבר',
  jobs: 'איפה זה רלוונטי',
  reassurance:
    'לא עשית שום דבר רע. האחריות על הכללים האלה היא של המעסיק, ועל כל שעה שעבדת מגיע לך שכר.',
  scope: 'אנחנו רואים רק את מה שרשמת, ולכן לא יכולים לבדוק הכול.',
  empty: 'אין כאן מה להציג כרגע',
  titleWithCount: '{{title}} · {{shifts}}',
  badgeWithCount: '{{label}} ועוד {{extraCount}}',
  acrossJobs: '{{total}}, בכל העבודות שלך יחד',
  wageNow: 'השכר שלך הוא {{hourlyWage}} לשעה',
  kinds: {
    belowMinimum: {
      title: 'שכר מתחת למינימום שלך',
      rule: 'המעסיק חייב לשלם לך לפחות {{minimumWage}} לשעה.',
    },
    minimumRising: {
      title: 'שכר המינימום שלך עולה בקרוב',
      rule: 'החל מ־{{date}} המעסיק חייב לשלם לך לפחות {{minimumWage}} לשעה.',
    },
    tooYoung: {
      title: 'מתחת לגיל העבודה',
      badge: 'גיל',
      rule: 'בגיל {{age}} מותר למעסיק להעסיק אותך רק בהופעות או בדוגמנות, ורק עם היתר.',
    },
    schoolHolidaysOnly: {
      title: 'רק בחופשות מהלימודים',
      rule: 'בגיל {{age}} מותר למעסיק, בדרך כלל, לתת לך רק עבודה קלה ורק בחופשות הרשמיות.',
    },
    nightWork: {
      title: 'עבודת לילה',
      badge: 'עבודת לילה',
      rule: 'בגיל {{age}} אסור למעסיק להעסיק אותך בין {{from}} ל־{{until}}.',
      ruleWithHolidays:
        'בגיל {{age}} אסור למעסיק להעסיק אותך בין {{from}} ל־{{until}}. בחופשות מהלימודים הגבול הוא {{holidayFrom}}.',
      fact: '{{duration}} שע׳ בלילה',
    },
    restDay: {
      title: 'עבודה ביום המנוחה',
      badge: 'מנוחה שבועית',
      rule: 'אסור למעסיק להעסיק נוער מתחת לגיל {{adultAge}} ביום המנוחה. אם זה קרה, עליו לשלם {{payPct}}%.',
      fact: '{{duration}} שע׳ במנוחה השבועית',
    },
    dailyHours: {
      title: 'יותר מדי שעות ביום',
      badge: 'יום ארוך',
      rule: 'אסור למעסיק להעסיק אותך יותר מ־{{maxHours}} שעות ביום.',
      ruleWithFiveDayWeek:
        'אסור למעסיק להעסיק אותך יותר מ־{{maxHours}} שעות ביום, או {{fiveDayWeekMaxHours}} במקום שעובדים בו חמישה ימים בשבוע.',
      ruleOnRestEve: 'ביום שלפני יום המנוחה אסור למעסיק להעסיק אותך יותר מ־{{maxHours}} שעות.',
      fact: '{{duration}} שע׳ באותו יום',
    },
    weeklyHours: {
      title: 'יותר מדי שעות בשבוע',
      badge: 'שבוע ארוך',
      rule: 'אסור למעסיק להעסיק אותך יותר מ־{{maxHours}} שעות בשבוע.',
      fact: '{{duration}} שע׳ באותו שבוע',
    },
    missingBreak: {
      title: 'חסרה הפסקה',
      badge: 'חסרה הפסקה',
      rule: 'ביום של {{afterHours}} שעות עבודה או יותר, המעסיק חייב לתת לך הפסקה של {{requiredMinutes}} דקות.',
      fact: 'רק {{breakMinutes}} דק׳ הפסקה',
      factWithoutBreak: 'לא נרשמה הפסקה',
    },
  },
};
