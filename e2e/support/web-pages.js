import { findLinks } from './mailbox.js';

/** Returns the URL of the server's page at `path`, which the app has a route for too. */
export function buildPageUrl(path) {
  return process.env.E2E_SERVER_URL + path;
}

export async function findEmailedLink(mailbox, email, subjectPattern) {
  return findLinks(await mailbox.waitForMessage(email, subjectPattern))[0];
}

export async function fillJoinForm(page, displayName, email) {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByLabel('Email').fill(email);
}

/** Signs `user` in from the sign-in form that `page` shows. */
export async function signInOnPage(page, mailbox, user) {
  await page.getByLabel('Email').fill(user.email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await page.goto(await findEmailedLink(mailbox, user.email, /sign-in link/));
  await page.getByRole('button', { name: 'Continue' }).click();
}
