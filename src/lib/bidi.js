// The Hebrew and Arabic blocks, the scripts between them, and their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Return `text` such that it neither reorders the left-to-right sentence it is inserted into nor,
 * as its first word, sets the direction of that sentence.
 */
export function isolateRightToLeftText(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text)
    ? `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}
