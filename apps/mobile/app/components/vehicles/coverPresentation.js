import { formatDate } from '@mizalla/rules/formatting';
import { getVehicleCover } from '@mizalla/rules/vehicle-cover';
import { getText } from '../../content';
import { formatRelativeDay } from '../../utils/timestamps';

const APPEARANCES = {
  insured: { tone: 'success', icon: 'shield' },
  ending_soon: { tone: 'warning', icon: 'clock' },
  starting_soon: { tone: 'info', icon: 'calendar' },
  under_review: { tone: 'warning', icon: 'hourglass' },
  none: { tone: 'neutral', icon: 'shieldOff' },
};

/** Returns a vehicle's cover with its tone and icon, a short `label` and a full `sentence`. */
export function describeCover(vehicle, today) {
  const { state, policy } = getVehicleCover(vehicle, today);
  const date = state === 'starting_soon' ? policy.startDate : policy?.endDate;
  const values = date && { when: formatRelativeDay(date, today), date: formatDate(date) };
  return {
    ...APPEARANCES[state],
    policy,
    label: getText(`vehicles.coverLabels.${state}`, values),
    sentence: getText(`vehicles.coverSentences.${state}`, values),
  };
}
