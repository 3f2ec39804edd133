import { hashKey } from '@tanstack/react-query';

import { queryKeys } from './query-keys';

// Android stores a value over 2 MB but cannot read it back. A code unit takes up to 3 bytes.
const MAX_SERIALIZED_LENGTH = 650_000;

/** An offline start needs the `currentUser` query, so it has the highest priority. */
const getPriority = (query) =>
  query.queryHash === hashKey(queryKeys.currentUser)
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;

function selectFittingQueries(queries) {
  const fittingQueries = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of [...queries].sort((left, right) => getPriority(right) - getPriority(left))) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      fittingQueries.push(query);
      remainingLength -= length;
    }
  }
  return fittingQueries;
}

function reduceQueryData(query) {
  const selectData = query.meta?.selectPersistedData;
  return selectData
    ? { ...query, state: { ...query.state, data: selectData(query.state.data) } }
    : query;
}

/** Returns the JSON of a `PersistedClient`, without the oldest queries if it is too large. */
export function serializeCache({ clientState, ...header }) {
  const serialize = (queries) =>
    JSON.stringify({ ...header, clientState: { ...clientState, queries } });
  const queries = clientState.queries.map(reduceQueryData);
  const json = serialize(queries);
  return json.length <= MAX_SERIALIZED_LENGTH ? json : serialize(selectFittingQueries(queries));
}
