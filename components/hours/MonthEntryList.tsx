import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EstimateNote } from '@/components/common/EstimateNote';
import { ScreenList } from '@/components/common/ScreenList';
import { getMonthEnd, getMonthStart } from '@/domain/calendar';
import { listLogEntries, type LogEntry } from '@/domain/jobs/logEntries';
import { computeShiftPay } from '@/domain/pay/shiftPay';
import { isShiftUnsettled } from '@/domain/shifts/unsettledShifts';
import { useShiftAlerts } from '@/hooks/useRightsAlerts';
import { EmptyMonth } from './EmptyMonth';
import type { JobMonthProps } from './jobMonthProps';
import { LeaveCard } from './LeaveCard';
import { ShiftCard } from './ShiftCard';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteWithUndo } from './useDeleteWithUndo';
import { useOpenLogEntry } from './useOpenLogEntry';

/** The month's shifts and leaves, the latest first, under `header`. */
export function MonthEntryList({
  log,
  ledger,
  month,
  header,
}: JobMonthProps & { header: ReactElement }): ReactNode {
  const openLogEntry = useOpenLogEntry();
  const deletion = useDeleteWithUndo();
  const monthStart = getMonthStart(month);
  const monthEnd = getMonthEnd(month);
  const alerts = useShiftAlerts(monthStart, monthEnd);
  const shiftPay = computeShiftPay(ledger, month);

  function renderCard({ kind, record, date }: LogEntry): ReactElement {
    if (kind === 'leaves') {
      return <LeaveCard leave={record} date={date} />;
    }
    return (
      <ShiftCard
        shift={record}
        pay={shiftPay.status === 'ok' ? shiftPay.value.get(record.id) : undefined}
        alerts={alerts.filter((alert) => alert.shift.id === record.id)}
        isOverlapping={ledger.overlappingShifts.some((shift) => shift.id === record.id)}
        isUnsettled={isShiftUnsettled(record, log.settlement)}
      />
    );
  }

  function renderEntry(entry: LogEntry): ReactElement {
    if (log.settlement) {
      return <View accessible>{renderCard(entry)}</View>;
    }
    return (
      <SwipeToDelete onPress={() => openLogEntry(entry)} onDelete={() => deletion.run(entry)}>
        {renderCard(entry)}
      </SwipeToDelete>
    );
  }

  return (
    <ScreenList
      data={listLogEntries(log, monthStart, monthEnd)}
      keyExtractor={(entry) => entry.record.id}
      renderItem={({ item }) => renderEntry(item)}
      // Swipeable rows are slow to mount, and the default window would mount the whole month.
      windowSize={3}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyMonth log={log} month={month} />}
      ListFooterComponent={
        <EstimateNote helpParams={{ topic: 'pay', workplaceId: log.workplace.id }} />
      }
    />
  );
}
