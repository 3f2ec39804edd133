const isOccurrence = (value) => 'rosterCount' in value && 'version' in value;

/**
 * Returns `data` with `transform` applied to every occurrence in it, at any depth, so that one
 * change reaches a list, a page and a group card alike. Unchanged parts keep their identity.
 */
export function mapOccurrences(data, transform) {
  if (data === null || typeof data !== 'object') return data;
  if (isOccurrence(data)) return transform(data);

  const keys = Object.keys(data);
  const values = keys.map((key) => mapOccurrences(data[key], transform));
  if (keys.every((key, index) => values[index] === data[key])) return data;
  return Array.isArray(data)
    ? values
    : Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

export function collectOccurrences(data) {
  const occurrences = [];
  mapOccurrences(data, (occurrence) => {
    occurrences.push(occurrence);
    return occurrence;
  });
  return occurrences;
}
