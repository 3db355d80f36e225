import type { TFunction } from 'i18next';
import type { RightsAlert } from '@/domain/alerts/rightsAlert';
import type { Formatter } from '@/utils/formatter';

/** The employer's duty, with the figures of the rate table that applied. */
export function describeAlertRule(alert: RightsAlert, t: TFunction, formatter: Formatter): string {
  switch (alert.kind) {
    case 'belowMinimum':
      return t('alerts.kinds.belowMinimum.rule', {
        minimumWage: formatter.formatMoney(alert.minimumWage),
      });
    case 'minimumRising':
      return t('alerts.kinds.minimumRising.rule', {
        date: formatter.formatDate(alert.from),
        minimumWage: formatter.formatMoney(alert.minimumWage),
      });
    case 'tooYoung':
    case 'schoolHolidaysOnly':
      return t(`alerts.kinds.${alert.kind}.rule`, { age: alert.age });
    case 'nightWork': {
      const { age, ban, holidayBanFrom: holidayFrom } = alert;
      return holidayFrom === ban.from
        ? t('alerts.kinds.nightWork.rule', { age, ...ban })
        : t('alerts.kinds.nightWork.ruleWithHolidays', { age, ...ban, holidayFrom });
    }
    case 'restDay':
      return t('alerts.kinds.restDay.rule', { adultAge: alert.adultAge, payPct: alert.payPct });
    case 'dailyHours': {
      const { maxHours, fiveDayWeekMaxHours } = alert;
      if (alert.isRestEve) {
        return t('alerts.kinds.dailyHours.ruleOnRestEve', { maxHours });
      }
      return fiveDayWeekMaxHours > maxHours
        ? t('alerts.kinds.dailyHours.ruleWithFiveDayWeek', { maxHours, fiveDayWeekMaxHours })
        : t('alerts.kinds.dailyHours.rule', { maxHours });
    }
    case 'weeklyHours':
      return t('alerts.kinds.weeklyHours.rule', { maxHours: alert.maxHours });
    case 'missingBreak': {
      const { afterHours, requiredMinutes } = alert;
      return t('alerts.kinds.missingBreak.rule', { afterHours, requiredMinutes });
    }
  }
}

/** What the log shows against the rule. Undefined when the age alone raised the alert. */
export function describeAlertFact(
  alert: RightsAlert,
  t: TFunction,
  { formatDuration, formatMoney }: Formatter,
): string | undefined {
  switch (alert.kind) {
    case 'belowMinimum':
    case 'minimumRising':
      return t('alerts.wageNow', { hourlyWage: formatMoney(alert.hourlyWage) });
    case 'tooYoung':
    case 'schoolHolidaysOnly':
      return undefined;
    case 'nightWork':
    case 'restDay':
      return t(`alerts.kinds.${alert.kind}.fact`, { duration: formatDuration(alert.minutes) });
    case 'dailyHours':
    case 'weeklyHours': {
      const duration = formatDuration(alert.minutes);
      const total = t(`alerts.kinds.${alert.kind}.fact`, { duration });
      return alert.jobCount > 1 ? t('alerts.acrossJobs', { total }) : total;
    }
    case 'missingBreak':
      return alert.breakMinutes === 0
        ? t('alerts.kinds.missingBreak.factWithoutBreak')
        : t('alerts.kinds.missingBreak.fact', { breakMinutes: alert.breakMinutes });
  }
}
