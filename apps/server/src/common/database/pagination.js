import { idSchema } from '@mizalla/rules/schemas';
import { z } from 'zod';
import { parseInput } from '../http/parse-input.js';

const cursorSchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .refine(([epochMs, id]) => /^\d{1,14}$/.test(epochMs) && idSchema.safeParse(id).success),
});

export function encodeCursor(row, timeColumn) {
  return `${new Date(row[timeColumn]).getTime()}_${row.id}`;
}

/** Returns the `[time, id]` of the last row of the previous page. */
export function decodeCursor(cursor) {
  const [epochMs, id] = parseInput(cursorSchema, { cursor }).cursor;
  return [new Date(Number(epochMs)), id];
}

/** `rows` holds up to `limit + 1` rows; the extra one shows that another page exists. */
export function buildPage(rows, limit, getCursor) {
  const nextCursor = rows.length > limit ? getCursor(rows[limit - 1]) : null;
  return { items: rows.slice(0, limit), nextCursor };
}

/** Keyset pagination on `(timeColumn, id)`, whose cost does not grow with the page number. */
export async function fetchPage(query, { limit, cursor, timeColumn, direction = 'desc' }) {
  if (cursor) {
    const operator = direction === 'desc' ? '<' : '>';
    query.whereRaw(`(??, id) ${operator} (?, ?)`, [timeColumn, ...decodeCursor(cursor)]);
  }
  const rows = await query
    .orderBy(timeColumn, direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => encodeCursor(row, timeColumn));
}
