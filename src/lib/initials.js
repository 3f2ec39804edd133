// Hermes has no Intl.Segmenter, so these patterns keep combining marks and emoji sequences whole.
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
const SYMBOL_PATTERN =
  /\p{Regional_Indicator}{2}|\S(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\S)*/gu;
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\uFE0F/u;

const listFirstLetters = (name) =>
  name.split(/\s+/).flatMap((word) => word.match(LETTER_PATTERN) ?? []);

/** Return the first letters of the first and last word, or the first symbol if `name` has no letter. */
export function getInitials(name) {
  const letters = listFirstLetters(name);
  if (letters.length === 0) {
    return name.match(SYMBOL_PATTERN)?.[0] ?? '';
  }
  const lastLetter = letters.length > 1 ? letters[letters.length - 1] : '';
  return (letters[0] + lastLetter).toUpperCase();
}

/** Return the first emoji in `text`, or undefined. */
export const findEmoji = (text) =>
  text.match(SYMBOL_PATTERN)?.find((symbol) => EMOJI_PATTERN.test(symbol));
