import type { LogEntry } from '@/domain/jobs/logEntries';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns a function that opens the form of a shift or a leave. */
export function useOpenLogEntry(): (entry: LogEntry) => void {
  const navigation = useAppNavigation();
  return ({ kind, record: { id, workplaceId } }) => {
    if (kind === 'shifts') {
      navigation.navigate('ShiftForm', { workplaceId, shiftId: id });
    } else {
      navigation.navigate('LeaveForm', { workplaceId, leaveId: id });
    }
  };
}
