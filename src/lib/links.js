import { tokenize } from 'linkifyjs';

const SAFE_LINK_PATTERN = /^(https?|mailto):/i;
// The capture group makes `split` return the emoji too.
const EMOJI_PATTERN =
  /((?:[#*\d]\uFE0F?\u20E3|\p{Extended_Pictographic}|\p{Regional_Indicator})(?:\p{Emoji_Modifier}|\uFE0F)*)/u;

function convertToken(token) {
  const href = token.isLink ? token.toHref('https') : '';
  return { text: token.toString(), href: SAFE_LINK_PATTERN.test(href) ? href : null };
}

/**
 * Splits `text` into `{ text, href }` parts. Only web and email addresses have an `href`.
 * linkify accepts emoji inside a URL, so the text between them is tokenized separately.
 */
export const splitLinks = (text) =>
  text
    .split(EMOJI_PATTERN)
    .flatMap((segment) => tokenize(segment))
    .map(convertToken);
