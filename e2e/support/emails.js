import { expect } from '@playwright/test';

import { runServerCommand } from './commands.js';
import { findLinks } from './mailbox.js';

/** Returns the URL of the In or Out button of `message`. */
export function findAnswerUrl(message, answer) {
  return findLinks(message).find((url) => url.endsWith(`/${answer}`));
}

/** A digest's row exists only once the worker has expanded its event, hence the polling. */
export async function waitForDelayedMessage(mailbox, user, subjectPattern) {
  async function findDelayedMessage() {
    await runServerCommand('skip-delays');
    const messages = await mailbox.listMessages(user.email);
    return messages.some(({ subject }) => subjectPattern.test(subject));
  }
  await expect.poll(findDelayedMessage, { timeout: 60_000 }).toBe(true);
  return mailbox.waitForMessage(user.email, subjectPattern);
}
