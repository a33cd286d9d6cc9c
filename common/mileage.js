import { monthsBetween, newestFirst } from './dates.js';
import { parseTypedNumber } from './numbers.js';

/** The whole kilometres in "50000", "50.000" or "50,000 km", or undefined. */
export const parseOdometer = (typed) => parseTypedNumber(typed.replace(/km\s*$/i, ''), 0).value;

/**
 * The reading before `reading` by date, if that one is higher. On a shared date the one entered
 * first counts as earlier, and a `reading` with no `createdAt` yet is the last of its day.
 */
export function higherEarlierReading(reading, others) {
  const [previous] = others.filter((other) => newestFirst(reading, other) <= 0).sort(newestFirst);
  return previous?.odometerKm > reading.odometerKm ? previous : null;
}

/** Null unless the readings span two dates and do not run backwards. */
export function averageKmPerMonth(readings) {
  const sorted = [...readings].sort(newestFirst);
  const [last, first] = [sorted[0], sorted.at(-1)];
  if (last?.date === first?.date || last.odometerKm < first.odometerKm) return null;
  return Math.round((last.odometerKm - first.odometerKm) / monthsBetween(first.date, last.date));
}
