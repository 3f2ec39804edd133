import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Returns the request options with which the server runs a POST or PUT once for each `key`. */
export const buildIdempotentOptions = (key) => ({ headers: { 'Idempotency-Key': key } });

/**
 * Returns a function of `values` that calls `create(values, requestOptions)`, with the same
 * idempotency key until it succeeds.
 *
 * If an attempt whose response was lost has saved other values, `update(firstResult, values)`
 * applies the new ones. Without `update`, the server's `already_saved` refusal is thrown.
 */
export function useIdempotentCreate(create, update) {
  const pendingRef = useRef(null);

  async function sendValues(pending, values) {
    if (pending.firstResult) return update(pending.firstResult, values);
    try {
      return await create(values, buildIdempotentOptions(pending.key));
    } catch (error) {
      if (error.code !== 'already_saved' || !update) throw error;
      pending.firstResult = error.details.firstResult;
      return update(pending.firstResult, values);
    }
  }

  return async function createResource(values) {
    pendingRef.current ??= { key: randomUUID(), firstResult: null };
    const result = await sendValues(pendingRef.current, values);
    pendingRef.current = null;
    return result;
  };
}
