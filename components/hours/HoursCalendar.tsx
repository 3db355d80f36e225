import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '@/components/common/BottomSheet';
import { ListRow } from '@/components/common/ListRow';
import { listLogEntries, type LogEntry } from '@/domain/jobs/logEntries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { CalendarDay } from './CalendarDay';
import type { JobMonthProps } from './jobMonthProps';
import { MonthGrid } from './MonthGrid';
import { useOpenLogEntry } from './useOpenLogEntry';

/** A tap on a day adds a shift or edits that day's record. With several records, it asks which. */
export function HoursCalendar({ log, ledger, month }: JobMonthProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatter();
  const navigation = useAppNavigation();
  const openLogEntry = useOpenLogEntry();
  const today = useToday();
  const [sheet, setSheet] = useState({ date: today, isVisible: false });
  const closeSheet = (): void => setSheet({ ...sheet, isVisible: false });

  function openDay(date: string): void {
    const entries = listLogEntries(log, date, date);
    if (entries.length === 0) {
      navigation.navigate('ShiftForm', { workplaceId: log.workplace.id, date });
    } else if (entries.length === 1) {
      openLogEntry(entries[0]);
    } else {
      setSheet({ date, isVisible: true });
    }
  }

  function selectEntry(entry: LogEntry): void {
    closeSheet();
    openLogEntry(entry);
  }

  return (
    <>
      <MonthGrid
        month={month}
        renderDay={(date) => (
          <CalendarDay
            ledger={ledger}
            date={date}
            isToday={date === today}
            onPress={!log.settlement && date <= today ? () => openDay(date) : undefined}
          />
        )}
      />
      <BottomSheet isVisible={sheet.isVisible} title={formatDate(sheet.date)} onClose={closeSheet}>
        <View>
          {listLogEntries(log, sheet.date, sheet.date).map((entry) => (
            <ListRow
              key={entry.record.id}
              title={
                entry.kind === 'shifts'
                  ? formatTimeRange(entry.record.start, entry.record.end)
                  : t(`common.leaveKinds.${entry.record.kind}`)
              }
              onPress={() => selectEntry(entry)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
