import { addDays } from './dates.js';
import {
  countDaysLeft,
  EXPIRY_WARNING_DAYS,
  getPolicyState,
  sortPolicies,
} from './policy-dates.js';

/**
 * Summarises a vehicle's cover on `today`.
 * @returns {{state: 'insured'|'ending_soon'|'starting_soon'|'under_review'|'none', policy?: object}}
 */
export function getVehicleCover({ policies, openApplications }, today) {
  const filterByState = (state, date) =>
    sortPolicies(policies, date).filter((policy) => getPolicyState(policy, date) === state);

  const activePolicy = filterByState('active', today).at(-1);
  if (activePolicy) {
    const isRenewed = filterByState('active', addDays(activePolicy.endDate, 1)).length > 0;
    const isEndingSoon = !isRenewed && countDaysLeft(activePolicy, today) <= EXPIRY_WARNING_DAYS;
    return { state: isEndingSoon ? 'ending_soon' : 'insured', policy: activePolicy };
  }

  const [upcomingPolicy] = filterByState('upcoming', today);
  if (upcomingPolicy) return { state: 'starting_soon', policy: upcomingPolicy };
  return { state: openApplications.length > 0 ? 'under_review' : 'none' };
}
