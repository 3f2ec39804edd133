import { findLinks } from './mailbox.js';

/** Requests a sign-in link for `email`, and returns the app route that it opens. */
export async function requestSignInPath(api, mailbox, email) {
  await api.post(null, '/auth/sign-in-links', { email });
  const [link] = findLinks(await mailbox.waitForMessage(email, /sign.in/i));
  return new URL(link).pathname;
}
