// Letters that Unicode does not decompose into a base letter and an accent.
const REPLACEMENTS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

export function normalizeForSearch(text) {
  const unaccented = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');
  return Array.from(unaccented, (character) => REPLACEMENTS[character] ?? character).join('');
}

const splitSearchWords = (searchText) =>
  normalizeForSearch(searchText)
    .split(/[\s,]+/)
    .filter(Boolean);

/** Return the `users` whose `displayName` has every word of `searchText`, ignoring case and accents. */
export function filterByDisplayName(users, searchText) {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return users;
  return users.filter((user) => {
    const text = normalizeForSearch(user.displayName);
    return words.every((word) => text.includes(word));
  });
}
