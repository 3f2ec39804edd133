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

/** Return the `items` whose `getText(item)` has every word of `searchText`, ignoring case and accents. */
export function filterByWords(items, searchText, getText) {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeForSearch(getText(item));
    return words.every((word) => text.includes(word));
  });
}

export const filterByDisplayName = (users, searchText) =>
  filterByWords(users, searchText, (user) => user.displayName);
