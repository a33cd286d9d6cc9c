import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { formatLocale, i18n } from '../services/i18n';

const DAYS_NAMED_BY_WEEKDAY = 6;
const formatters = new Map();

// Building a formatter is slow on Hermes, and a list formats every row.
export function format(instant, options) {
  const key = JSON.stringify([formatLocale(), new Date().getTimezoneOffset(), options]);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(formatLocale(), options));
  return formatters.get(key).format(new Date(instant));
}

export const formatTime = (instant) => format(instant, { hour: 'numeric', minute: '2-digit' });

/** "Today", "Yesterday", a weekday or a date. */
export function formatDay(instant, now = Date.now()) {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) return i18n.t('today');
  if (daysAgo === 1) return i18n.t('yesterday');
  if (daysAgo === -1) return i18n.t('tomorrow');
  if (daysAgo > 0 && daysAgo <= DAYS_NAMED_BY_WEEKDAY) return format(instant, { weekday: 'long' });
  const year = isSameYear(now, instant) ? undefined : 'numeric';
  return format(instant, { day: 'numeric', month: 'short', year });
}

/** The time for something that happened today, else its day. */
export const formatMoment = (instant, now = Date.now()) =>
  differenceInCalendarDays(now, instant) === 0 ? formatTime(instant) : formatDay(instant, now);
