import { useRef } from 'react';
import { createRequestId } from '../services/requestId';

/** Returns a function that gives the same idempotency key for as long as the body is unchanged. */
export function useRequestId() {
  const lastRequest = useRef({});
  return (body) => {
    const json = JSON.stringify(body);
    if (lastRequest.current.json !== json) lastRequest.current = { json, id: createRequestId() };
    return lastRequest.current.id;
  };
}
