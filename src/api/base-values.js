import pick from 'lodash/pick';

/** Helpers for the `baseValues` of an edit: the values that its form loaded. */

/** Returns the names of the fields in which `values` differs from `baseValues`. */
export const listChangedFields = (baseValues, values) =>
  Object.keys(baseValues).filter((name) => values[name] !== baseValues[name]);

/**
 * Returns the `baseValues` to send with `values`. The server may have saved `unacknowledgedValues`,
 * so a field that has gone back to its base value since then must still count as a change.
 */
export function buildBaseValues(baseValues, values, unacknowledgedValues) {
  const revertedFields = Object.keys(baseValues).filter(
    (name) => name in unacknowledgedValues && values[name] === baseValues[name],
  );
  return { ...baseValues, ...pick(unacknowledgedValues, revertedFields) };
}
