import { countDaysBetween, getRiyadhDate } from '@mizalla/rules/dates';
import { formatDate, formatTime } from '@mizalla/rules/formatting';
import { getPolicyEndDate } from '@mizalla/rules/policy-dates';
import { getText } from '../content';

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const UNITS = [
  { textKey: 'time.days', durationMs: DAY_MS },
  { textKey: 'time.hours', durationMs: 60 * MINUTE_MS },
  { textKey: 'time.minutes', durationMs: MINUTE_MS },
];

export const formatDay = (instant) => formatDate(getRiyadhDate(instant));

export const formatDateTime = (instant) =>
  getText('time.dateTime', { date: formatDay(instant), time: formatTime(instant) });

export const formatTerm = (startDate) =>
  getText('policies.term', {
    start: formatDate(startDate),
    end: formatDate(getPolicyEndDate(startDate)),
  });

export function formatElapsedTime(elapsedMs) {
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  if (!unit) return getText('time.justNow');
  return getText('time.ago', {
    duration: getText(unit.textKey, { count: Math.floor(elapsedMs / unit.durationMs) }),
  });
}

/** Returns "today", "tomorrow" or "in N days". */
export function formatRelativeDay(date, today) {
  const count = countDaysBetween(today, date);
  if (count === 0) return getText('time.today');
  if (count === 1) return getText('time.tomorrow');
  return getText('time.after', { duration: getText('time.days', { count }) });
}
