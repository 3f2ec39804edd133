import { expect } from '@playwright/test';

const DELIVERY_TIMEOUT_MS = 30_000;

/** Reads the mail catcher. A message is `{ to, subject, text, html }`. */
export class Mailbox {
  constructor(request) {
    this.request = request;
  }

  /** Returns the messages sent to `email`, newest first. */
  async listMessages(email) {
    const response = await this.request.get(`${process.env.E2E_SERVER_URL}/dev/mail`, {
      params: { to: email },
      headers: { Accept: 'application/json' },
      failOnStatusCode: true,
    });
    return (await response.json()).items;
  }

  async waitForMessage(email, subjectPattern) {
    let message;
    await expect(async () => {
      const messages = await this.listMessages(email);
      const subjects = messages.map(({ subject }) => subject);
      expect(subjects, `subjects sent to ${email}`).toContainEqual(
        expect.stringMatching(subjectPattern),
      );
      message = messages.find(({ subject }) => subjectPattern.test(subject));
    }).toPass({ timeout: DELIVERY_TIMEOUT_MS, intervals: [200] });
    return message;
  }
}

/** Returns the URLs in the plain-text part of `message`, in order. */
export function findLinks(message) {
  return message.text.match(/https?:\/\/\S+/g) ?? [];
}
