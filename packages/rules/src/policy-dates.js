import { addDays, countDaysBetween } from './dates.js';

const MAX_START_OFFSET_DAYS = 90;
export const EXPIRY_WARNING_DAYS = 30;
export const RENEWAL_REMINDER_DAYS = [1, 7, 30];
const POLICY_STATES = ['active', 'upcoming', 'expired'];

export function getStartDateRange(today) {
  return { minDate: today, maxDate: addDays(today, MAX_START_OFFSET_DAYS) };
}

export function getPolicyEndDate(startDate) {
  const anniversary = new Date(startDate);
  // 29 February overflows to 1 March, so that policy ends on 28 February: a full year.
  anniversary.setUTCFullYear(anniversary.getUTCFullYear() + 1);
  return addDays(anniversary.toISOString(), -1);
}

export function getPolicyState({ startDate, endDate }, today) {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'expired' : 'active';
}

export function countDaysLeft({ endDate }, today) {
  return countDaysBetween(today, endDate);
}

/** Orders active, upcoming, expired; within a state, the end date nearest to today comes first. */
export function sortPolicies(policies, today) {
  const getStateIndex = (policy) => POLICY_STATES.indexOf(getPolicyState(policy, today));
  const getDayDistance = (policy) => Math.abs(countDaysLeft(policy, today));
  return [...policies].sort(
    (first, second) =>
      getStateIndex(first) - getStateIndex(second) ||
      getDayDistance(first) - getDayDistance(second),
  );
}

export function getRenewalStartDate({ endDate }, today) {
  const dayAfterEnd = addDays(endDate, 1);
  return dayAfterEnd > today ? dayAfterEnd : today;
}

export function canRenewPolicy(policy, today) {
  return getRenewalStartDate(policy, today) <= getStartDateRange(today).maxDate;
}

/** Returns the latest reminder that is due (30, 7 or 1 days before the end), or null. */
export function getDueReminderDays(policy, today) {
  if (getPolicyState(policy, today) !== 'active') return null;
  return RENEWAL_REMINDER_DAYS.find((days) => countDaysLeft(policy, today) <= days) ?? null;
}

/** Returns the last-ending policy that overlaps a year of cover from `startDate`, or null. */
export function findOverlappingPolicy(policies, startDate) {
  const endDate = getPolicyEndDate(startDate);
  const overlappingPolicies = policies
    .filter((policy) => policy.startDate <= endDate && policy.endDate >= startDate)
    .sort((first, second) => second.endDate.localeCompare(first.endDate));
  return overlappingPolicies[0] ?? null;
}
