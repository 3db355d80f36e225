import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Layout';
import {
  getMonth,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  listDates,
  WEEKDAYS,
} from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/metrics';
import { MAX_CELL_FONT_SCALE } from './DayCell';

const CELL_GAP = 2;

interface MonthGridProps {
  month: string;
  renderDay: (date: string) => ReactNode;
}

/** Sunday-first weeks. A cell outside `month` is null. */
function listWeeks(month: string): (string | null)[][] {
  const dates = listDates(getWeekStart(getMonthStart(month)), getMonthEnd(month));
  return Array.from({ length: Math.ceil(dates.length / WEEKDAYS.length) }, (_, weekIndex) =>
    WEEKDAYS.map((weekday) => {
      const date = dates.at(weekIndex * WEEKDAYS.length + weekday);
      return date && getMonth(date) === month ? date : null;
    }),
  );
}

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactNode {
  const { formatShortWeekday } = useFormatter();
  return (
    <Card style={styles.card}>
      <Row aria-hidden style={[styles.week, styles.header]}>
        {WEEKDAYS.map((weekday) => (
          <Column key={weekday} isFlexible>
            <AppText variant="caption" isCentered maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {formatShortWeekday(weekday)}
            </AppText>
          </Column>
        ))}
      </Row>
      {listWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} style={styles.week}>
          {week.map((date, weekday) => (
            <Column key={weekday} isFlexible>
              {date && renderDay(date)}
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: CELL_GAP, padding: SPACING.xs },
  header: { paddingVertical: SPACING.xs },
  week: { gap: CELL_GAP, alignItems: 'stretch' },
});
