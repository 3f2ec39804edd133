import { NARROW_VIEWPORT } from '../support/browser.js';
import { postMessage } from '../support/chat.js';
import { moveOccurrence } from '../support/commands.js';
import { test } from '../support/fixtures.js';
import { emulateFontScale } from '../support/font-scale.js';
import { waitForContent } from '../support/interactions.js';

const CONDITIONS = {
  'large-text': {
    fontScale: 2,
    userNames: ['Sam Okafor', 'Chloé Martin', 'Finn Gallagher'],
    groupName: 'Tuesday Football',
    title: 'Five-a-side',
    venueName: 'Riverside Park, pitch 2',
    note: 'Bringing the bibs',
  },
  'long-names': {
    contextOptions: { viewport: NARROW_VIEWPORT },
    userNames: [
      'Maximiliana Featherstonehaugh-Cholmondeley of Upper Wharfend',
      'Hubertblainewolfeschlegelsteinhausenbergerdorffvoralternwarn',
      'María de los Ángeles Fernández de Córdoba y Álvarez de Soria',
    ],
    groupName: 'Wednesday Evening Walking Football for the Over Fifties Club',
    title: 'Midwinter five-a-side tournament against the Riverside Rover',
    venueName: 'Riverside Park Community Sports Centre, all-weather pitch 12',
    note: 'Running ten minutes late, so please start the warm-up anyway',
  },
  'right-to-left': {
    userNames: ['ليلى حداد', 'נועה לוי', 'Omar عبد الله'],
    groupName: 'نادي كرة القدم',
    title: 'כדורגל שכונתי',
    venueName: 'ملعب الحديقة 2',
    note: 'سأتأخر 10 دقائق!',
  },
};

/** Creates a group with an open occurrence, a completed one and a chat. */
async function createGroupContent(api, { userNames, groupName, title, venueName, note }) {
  const users = await Promise.all(userNames.map((displayName) => api.createUser({ displayName })));
  const [admin, ...members] = users;
  const group = await api.createGroup(admin, { name: groupName });
  await Promise.all(members.map((member) => api.joinGroup(member, group)));
  const seriesFields = { title, venueName, threshold: 10, rsvpLeadDays: 14 };
  const series = await api.createSeries(admin, group, seriesFields);
  const [pastOccurrence, occurrence] = await api.listOccurrences(admin, group);
  for (const user of users) {
    await api.putRsvp(user, pastOccurrence);
    await postMessage(api, user, group, { text: note });
  }
  await Promise.all(members.map((member) => api.putRsvp(member, occurrence, { guests: 1, note })));
  await moveOccurrence(pastOccurrence, -1440);
  return { admin, group, series, occurrence, pastOccurrence };
}

const buildPaths = ({ group, series, occurrence, pastOccurrence }) => ({
  groups: '/',
  agenda: '/agenda',
  group: `/groups/${group.id}`,
  chat: `/groups/${group.id}?tab=chat`,
  members: `/groups/${group.id}?tab=members`,
  analytics: `/groups/${group.id}?tab=analytics`,
  event: `/events/${occurrence.id}`,
  attendance: `/events/${pastOccurrence.id}/attendance`,
  series: `/series/${series.id}`,
  invitation: `/join/${group.inviteCode}`,
  settings: '/settings',
  paywall: '/paywall',
});

for (const [conditionName, condition] of Object.entries(CONDITIONS)) {
  test(`main screens with ${conditionName}`, async ({ api, openApp, capture }) => {
    test.slow();
    const content = await createGroupContent(api, condition);
    const page = await openApp(content.admin, '/', condition.contextOptions);
    if (condition.fontScale) {
      await emulateFontScale(page, condition.fontScale);
      // Twice the height shows as much content as the other screenshots.
      await page.setViewportSize({ width: 390, height: 1688 });
    }
    for (const [screenName, path] of Object.entries(buildPaths(content))) {
      await page.goto(path);
      await waitForContent(page);
      await capture(`${conditionName}-${screenName}`);
    }
  });
}
