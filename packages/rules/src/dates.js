// Dates are ISO strings (YYYY-MM-DD) everywhere, so they compare with < and carry no time zone.

const DAY_MS = 24 * 60 * 60 * 1000;

// Saudi Arabia has no daylight saving time, so a fixed offset is exact.
const RIYADH_OFFSET_MS = 3 * 60 * 60 * 1000;

/** Returns Riyadh's wall-clock time at `instant` as YYYY-MM-DDTHH:mm:ss. */
export function getRiyadhDateTime(instant) {
  return new Date(new Date(instant).getTime() + RIYADH_OFFSET_MS).toISOString().slice(0, 19);
}

export function getRiyadhDate(instant) {
  return getRiyadhDateTime(instant).slice(0, 10);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
