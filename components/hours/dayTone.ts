import type { LeaveKind } from '@/domain/records/leave';
import type { Colors, Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export type DayTone = Tone | 'accent';

export const LEAVE_MARKS: Record<LeaveKind, { tone: DayTone; icon: IconName }> = {
  vacation: { tone: 'success', icon: 'sunny-outline' },
  sick: { tone: 'info', icon: 'medkit-outline' },
};

export function getDayColors(tone: DayTone, colors: Colors): Colors['tones'][Tone] {
  return tone === 'accent'
    ? { text: colors.accentText, fill: colors.accentTint }
    : colors.tones[tone];
}
