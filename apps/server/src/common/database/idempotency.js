import { createHash, createHmac } from 'node:crypto';
import { ApiError } from '../http/api-error.js';

export function hashRequestKey(userId, idempotencyKey) {
  return createHash('sha256').update(`${userId}:${idempotencyKey}`).digest();
}

/**
 * Returns the columns that identify a create request; none without `idempotencyKey`. The content
 * hash is keyed by `idempotencyKey`, which is not stored, so it reveals nothing about `input`.
 */
export function createRequestHashes(userId, idempotencyKey, input) {
  if (!idempotencyKey) return {};
  return {
    requestKeyHash: hashRequestKey(userId, idempotencyKey),
    requestContentHash: createHmac('sha256', idempotencyKey).update(JSON.stringify(input)).digest(),
  };
}

/** Returns the row that this request already created. Throws 409 if its content differed. */
export async function findEarlierResult(tableQuery, { requestKeyHash, requestContentHash }) {
  const row = requestKeyHash && (await tableQuery.where({ requestKeyHash }).first());
  if (row && !row.requestContentHash.equals(requestContentHash)) {
    throw new ApiError(409, 'idempotency_conflict', { details: { id: row.id } });
  }
  return row;
}
