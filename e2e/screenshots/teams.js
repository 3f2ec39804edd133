import { completeOccurrence } from '../support/attendance.js';
import { emulateFontScale } from '../support/font-scale.js';
import { expect } from '../support/fixtures.js';
import { createFullRoster, createLineup } from '../support/teams.js';
import { test } from '../support/web-capture.js';
import { buildPageUrl, signInOnPage } from '../support/web-pages.js';

const getTeamsPath = ({ occurrence }) => `/events/${occurrence.id}/teams`;

test('making teams', async ({ api, openApp, capture }) => {
  test.slow();
  const content = await createFullRoster(api);
  const page = await openApp(content.admin, getTeamsPath(content));
  await expect(page.getByText('Split 12 people')).toBeVisible();
  await capture('teams-empty');

  await createLineup(api, content, { isPublished: false });
  await expect(page.getByRole('button', { name: /^Rename Darks/ })).toBeVisible();
  await capture('teams-draft', { includeNarrow: true });

  await page.getByRole('checkbox').first().click();
  await capture('teams-selection');

  await page.getByRole('button', { name: /^Balance by level/ }).click();
  await page.getByRole('radiogroup', { name: 'Level of Ana Ruiz' }).getByText('4').click();
  await capture('teams-levels', { includeNarrow: true });

  await page.getByRole('button', { name: 'Balance teams' }).click();
  await page.getByRole('button', { name: /^Rename Bibs/ }).click();
  await expect(page.getByLabel('Team name')).toBeVisible();
  await capture('teams-rename');
});

test('published teams', async ({ api, openApp, capture }) => {
  const content = await createFullRoster(api);
  await createLineup(api, content, { names: ['Bibs', 'Darks', 'Whites'] });
  await api.putRsvp(content.members[0], content.occurrence, { answer: 'out' });
  const page = await openApp(content.admin, getTeamsPath(content));
  await expect(page.getByText('Open spot')).toBeVisible();
  await capture('teams-published-vacancy');

  await page.getByRole('button', { name: 'Shuffle' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('teams-replace');
});

test('teams for a member', async ({ api, openApp, capture }) => {
  test.slow();
  const content = await createFullRoster(api, {
    threshold: 10,
    capacity: 14,
    venueAddress: '14 Mill Lane, Leeds',
    arrivalNotes: 'Gate by the café',
  });
  const { admin, members, occurrence } = content;
  const page = await openApp(members[0], getTeamsPath(content));
  await expect(page.getByText('No teams yet')).toBeVisible();
  await capture('teams-unpublished');

  await createLineup(api, content);
  await page.goto(`/events/${occurrence.id}`);
  await expect(page.getByText('Teams are out')).toBeVisible();
  await capture('event-with-team', { includeNarrow: true });

  await page.getByText('Teams are out').click();
  await expect(page.getByText('of Tom Berger')).toBeVisible();
  await capture('teams-member');

  await api.post(admin, `/occurrences/${occurrence.id}/cancel`, {});
  await expect(page.getByRole('heading', { name: 'This event is cancelled' })).toBeVisible();
  await capture('teams-cancelled');
});

test('teams with too few people, and after the event', async ({ api, openApp, capture }) => {
  const content = await api.createOpenOccurrence({ memberCount: 1 });
  const { admin, members, occurrence } = content;
  const page = await openApp(admin, getTeamsPath(content));
  await expect(page.getByText('Not enough people yet')).toBeVisible();
  await capture('teams-too-few');

  await Promise.all([admin, ...members].map((user) => api.putRsvp(user, occurrence)));
  await createLineup(api, content);
  await completeOccurrence(occurrence);
  await page.goto(`/events/${occurrence.id}`);
  await expect(page.getByText(/^Your team was/)).toBeVisible();
  await capture('event-past-team');
});

test('teams with long names', async ({ api, openApp, capture }) => {
  test.slow();
  const placeholderNames = [
    'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Jones',
    'عبد الرحمن بن محمد',
    'Konstantinos Papadopoulos',
  ];
  const content = await createFullRoster(api, { placeholderNames });
  const names = ['Wednesday Wanderers', 'Darks', 'Whites', 'Reds'];
  await createLineup(api, content, { names, isPublished: false });
  const page = await openApp(content.admin, getTeamsPath(content));
  await expect(page.getByText(names[0])).toBeVisible();
  await capture('teams-long-names', { includeNarrow: true });

  await emulateFontScale(page, 2);
  await page.reload();
  await expect(page.getByText(names[0])).toBeVisible();
  await capture('teams-large-text');
});

test('teams without the app', async ({ api, mailbox, openApp, capture, captureWebPage }) => {
  const content = await createFullRoster(api);
  const [member] = content.members;
  await createLineup(api, content);
  const page = await openApp(null, buildPageUrl(`/events/${content.occurrence.id}`));
  await signInOnPage(page, mailbox, member);
  await captureWebPage(page, 'event-teams', 'Bibs');

  const message = await mailbox.waitForMessage(member.email, /^You’re in (Bibs|Darks)/);
  const emailPage = await openApp(null, 'about:blank');
  await emailPage.setContent(message.html);
  await capture('email-teams', { page: emailPage, fullPage: true });
});

test('roster with long names and badges', async ({ api, openApp, capture }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence({ arrivalNotes: '' });
  for (const displayName of ['Konstantinos Papadopoulos', 'Max Wolfeschlegelstein']) {
    const member = await api.createUser({ displayName });
    await api.joinGroup(member, group);
    await api.putRsvp(member, occurrence, { guests: 2 });
  }
  const page = await openApp(admin, `/events/${occurrence.id}`);
  await expect(page.getByText('Max Wolfeschlegelstein')).toBeVisible();
  await capture('event-roster-badges', { includeNarrow: true });
});
