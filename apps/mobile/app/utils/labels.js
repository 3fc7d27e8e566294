import { formatVehicleName, localizeDigits } from '@mizalla/rules/formatting';
import { getText } from '../content';

export const getTextDirection = (text) => (/[ء-ي]/.test(text) ? 'rtl' : 'ltr');

export const formatVehicleTitle = (vehicle) =>
  `${formatVehicleName(vehicle)} ${localizeDigits(vehicle.year)}`;

export const formatYearAndColour = ({ year, colour }) =>
  getText('vehicles.yearAndColour', { year: localizeDigits(year), colour });

export function appendCount(label, count) {
  return count === undefined ? label : getText('common.labelWithCount', { label, count });
}

export function appendUnreadCount(label, count) {
  return count > 0 ? `${label}، ${getText('notifications.unreadCount', { count })}` : label;
}

export function formatDocumentNames(kinds) {
  return kinds
    .map((kind) => getText(`documents.kinds.${kind}`))
    .join(getText('common.listSeparator'));
}
