import { countDaysBetween } from '@mizalla/rules/dates';
import { formatDate } from '@mizalla/rules/formatting';
import { countDaysLeft, EXPIRY_WARNING_DAYS, getPolicyState } from '@mizalla/rules/policy-dates';
import { getText } from '../../content';
import { formatRelativeDay, formatTerm } from '../../utils/timestamps';

/** Returns a policy's state on `today`, with the tag, texts and bar that present it. */
export function describeTerm(policy, today) {
  const state = getPolicyState(policy, today);
  const label = getText(`policies.states.${state}`);
  if (state === 'expired') {
    return {
      state,
      tag: { label },
      dateText: getText('policies.endedOn', { date: formatDate(policy.endDate) }),
    };
  }
  if (state === 'upcoming') {
    return {
      state,
      tag: { label, icon: 'calendar' },
      daysText: getText('policies.starts', { when: formatRelativeDay(policy.startDate, today) }),
      dateText: formatTerm(policy.startDate),
    };
  }

  const daysLeft = countDaysLeft(policy, today);
  const isEndingSoon = daysLeft <= EXPIRY_WARNING_DAYS;
  return {
    state,
    tag: isEndingSoon
      ? { label: getText('policies.endingSoon'), tone: 'warning', icon: 'clock' }
      : { label, tone: 'success', icon: 'shield' },
    color: isEndingSoon ? 'warning' : 'success',
    daysText: getText('policies.daysLeft', { count: daysLeft }),
    dateText: getText('policies.endsOn', { date: formatDate(policy.endDate) }),
    remainingFraction: daysLeft / countDaysBetween(policy.startDate, policy.endDate),
  };
}
