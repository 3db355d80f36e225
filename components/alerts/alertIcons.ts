import type { AlertKind } from '@/domain/alerts/rightsAlert';
import type { TileIcon } from '@/theme/icons';

/** Amber marks a limit that the log exceeds, and sky blue a notice. */
export const ALERT_ICONS: Record<AlertKind, TileIcon> = {
  belowMinimum: { name: 'cash-outline', color: 'amber' },
  tooYoung: { name: 'id-card-outline', color: 'amber' },
  nightWork: { name: 'moon-outline', color: 'amber' },
  restDay: { name: 'bed-outline', color: 'amber' },
  dailyHours: { name: 'hourglass-outline', color: 'amber' },
  weeklyHours: { name: 'calendar-outline', color: 'amber' },
  missingBreak: { name: 'pause-circle-outline', color: 'amber' },
  minimumRising: { name: 'trending-up-outline', color: 'sky' },
  schoolHolidaysOnly: { name: 'school-outline', color: 'sky' },
};
