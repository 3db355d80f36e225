import type { TravelPart } from '../records/settlement';
import { multiplyDecimals, sumDecimals } from './decimals';
import {
  getExactPay,
  HOURLY_KINDS,
  type HourlyCharge,
  type PricedShift,
  roundExactPay,
} from './pricing';

export interface HourlyLine extends HourlyCharge {
  amount: number;
}

export interface TravelLine {
  kind: 'travel';
  parts: TravelPart[];
  amount: number;
}

/** One line for each kind, percentage and rate. */
export function listHourlyLines(shifts: readonly PricedShift[]): HourlyLine[] {
  const lines: HourlyLine[] = [];
  for (const { charges } of shifts) {
    for (const { kind, minutes, rate, pct } of charges) {
      let line = lines.find(
        (other) => other.kind === kind && other.pct === pct && other.rate === rate,
      );
      if (!line) {
        line = { kind, minutes: 0, rate, pct, amount: 0 };
        lines.push(line);
      }
      line.minutes += minutes;
    }
  }
  for (const line of lines) {
    line.amount = roundExactPay(getExactPay(line));
  }
  return lines.sort(
    (left, right) =>
      HOURLY_KINDS.indexOf(left.kind) - HOURLY_KINDS.indexOf(right.kind) || left.pct - right.pct,
  );
}

/** Joins the parts that have the same daily amount. */
export function createTravelLine(parts: readonly TravelPart[]): TravelLine {
  const joinedParts: TravelPart[] = [];
  for (const { days, perDay } of parts) {
    const joined = joinedParts.find((part) => part.perDay === perDay);
    if (joined) {
      joined.days += days;
    } else {
      joinedParts.push({ days, perDay });
    }
  }
  return {
    kind: 'travel',
    parts: joinedParts,
    amount: sumDecimals(joinedParts, ({ days, perDay }) => multiplyDecimals(days, perDay)),
  };
}

/** The travel line of `shifts`, or none when their terms pay no travel. */
export function listTravelLines(shifts: readonly PricedShift[]): TravelLine[] {
  const parts = shifts
    .filter(({ isFirstOfDate, period }) => isFirstOfDate && period.travelPerDay > 0)
    .map(({ period }) => ({ days: 1, perDay: period.travelPerDay }));
  return parts.length > 0 ? [createTravelLine(parts)] : [];
}
