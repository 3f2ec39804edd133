import { findLinks } from './mailbox.js';

/** Returns the URL of the In or Out button of `message`. */
export function findAnswerUrl(message, answer) {
  return findLinks(message).find((url) => url.endsWith(`/${answer}`));
}
