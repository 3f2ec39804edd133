import { randomUUID } from 'node:crypto';

import { addDays, format } from 'date-fns';

import { pressButton } from './interactions.js';

export const buildLocalDateTime = (dayCount, localTime = '19:30') => ({
  localDate: format(addDays(new Date(), dayCount), 'yyyy-MM-dd'),
  localTime,
});

export const postPoll = (api, user, group, fields) =>
  api.post(user, `/groups/${group.id}/polls`, { question: 'Team dinner', ...fields });

export const putVote = (api, user, poll, optionIndexes) =>
  api.put(user, `/polls/${poll.id}/vote`, { optionIndexes });

export const postAnnouncement = (api, admin, group, text) =>
  api.post(admin, `/groups/${group.id}/announcements`, { clientId: randomUUID(), text });

export const openComposerMenu = (page) => pressButton(page, 'Add a photo, a poll and more');

export async function chooseComposerAction(page, name) {
  await openComposerMenu(page);
  await page.getByRole('button', { name }).click();
}
