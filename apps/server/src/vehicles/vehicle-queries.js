// The vehicle list is the most frequent request. PostgreSQL builds each Vehicle's JSON in one named
// (prepared) statement, so the server neither parses rows nor serialises them again.
import { buildPage, decodeCursor, encodeCursor } from '../common/database/pagination.js';
import { MEDIA_FILE_FIELDS } from '../media/media-file.js';

export const VEHICLE_FACT_FIELDS = [
  'id',
  'plateLetters',
  'plateNumber',
  'make',
  'model',
  'year',
  'colour',
  'vin',
  'sequenceNumber',
  'usage',
  'valueSar',
];

const VEHICLE_FIELDS = [
  ...VEHICLE_FACT_FIELDS,
  'ownerId',
  'registrationExpiryDate',
  'createdAt',
  'updatedAt',
];
const FIRST_PAGE_POSITION = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** Timestamps, whose names end in At, get the format of Date.prototype.toISOString. */
function selectFields(fieldNames) {
  const formatTimestamp = (name) =>
    `to_char("${name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${name}"`;
  return fieldNames
    .map((name) => (name.endsWith('At') ? formatTimestamp(name) : `"${name}"`))
    .join();
}

function buildJsonObject(selectList) {
  return `(select to_json(fields) from (select ${selectList}) fields)`;
}

const VEHICLE_JSON_SQL = buildJsonObject(`
  ${selectFields(VEHICLE_FIELDS)},
  files.*,
  array(
    select ${buildJsonObject('id, type, "startDate", "endDate"')} from policies
    where "vehicleId" = vehicles.id order by "endDate"
  ) as policies,
  array(
    select ${buildJsonObject('id, reference, type')} from applications
    where "vehicleId" = vehicles.id and status = 'under_review' order by type
  ) as "openApplications"
  from (
    select
      coalesce(
        (array_agg(id) filter (where "isCoverPhoto"))[1],
        (array_agg(id) filter (where kind = 'vehicle_photo'))[1]
      ) as "coverPhotoId",
      coalesce(json_agg(file) filter (where kind = 'vehicle_photo'), '[]') as photos,
      (array_agg(file) filter (where kind = 'registration'))[1] as registration
    from (
      select id, kind, "isCoverPhoto", ${buildJsonObject(selectFields(MEDIA_FILE_FIELDS))} as file
      from media_files where "vehicleId" = vehicles.id order by "uploadedAt", id
    ) oldest_first
  ) files`);

const FIND_VEHICLE_SQL = `
  select ${VEHICLE_JSON_SQL} as vehicle from vehicles where "ownerId" = ? and id = ?`;

const LIST_VEHICLES_SQL = `
  select ${VEHICLE_JSON_SQL}::text as json
  from (
    select * from vehicles where "ownerId" = ? and ("createdAt", id) < (?, ?)
    order by "createdAt" desc, id desc limit ?
  ) vehicles
  order by vehicles."createdAt" desc, id desc`;

export async function findVehicle(database, ownerId, vehicleId) {
  const { rows } = await database
    .raw(FIND_VEHICLE_SQL, [ownerId, vehicleId])
    .options({ name: 'find_vehicle' });
  return rows[0]?.vehicle;
}

/** Returns `{items, nextCursor}` as JSON text, newest first. */
export async function fetchVehiclePageJson(database, ownerId, { limit, cursor }) {
  const position = cursor ? decodeCursor(cursor) : FIRST_PAGE_POSITION;
  const { rows } = await database
    .raw(LIST_VEHICLES_SQL, [ownerId, ...position, limit + 1])
    .options({ name: 'list_vehicles' });
  const { items, nextCursor } = buildPage(rows, limit, (row) =>
    encodeCursor(JSON.parse(row.json), 'createdAt'),
  );
  return `{"items":[${items.map((row) => row.json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
