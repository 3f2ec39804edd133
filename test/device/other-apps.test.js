import { screen } from '@testing-library/react-native';

import { buildGroupDetail, buildId, buildOccurrenceDetail, pressButton } from '../support';
import { createPhone, isAndroid, testOnAndroid } from './support/fake-phone';
import { GROUP_PATH, OCCURRENCE_ROUTE, OCCURRENCE_URL } from './support/screens';

const ADMIN_HANDLERS = { 'GET /groups/{id}': buildGroupDetail({ role: 'admin' }) };

async function openOccurrence(fields, options) {
  const handlers = { [OCCURRENCE_ROUTE]: buildOccurrenceDetail(fields) };
  const phone = createPhone({ handlers, ...options });
  await phone.openLink(OCCURRENCE_URL);
  return phone;
}

describe('directions', () => {
  test.each([
    ['the pin', {}, '51.5,-0.12'],
    ['the address', { lat: null, lng: null, venueAddress: '1 A&B Rd' }, '1%20A%26B%20Rd'],
  ])('open the maps app at %s', async (name, fields, destination) => {
    const phone = await openOccurrence(fields);

    await pressButton(/Get directions/);

    const prefix = isAndroid ? 'geo:0,0?q=' : 'https://maps.apple.com/?daddr=';
    expect(phone.openedUrls).toEqual([prefix + destination]);
  });

  testOnAndroid('report a phone without a maps app', async () => {
    await openOccurrence({}, { hasMapsApp: false, hasAndroidMapsApiKey: false });

    await pressButton(/Get directions/);

    expect(screen.getByText('No maps app could be opened on this phone')).toBeOnTheScreen();
  });
});

test('a shared occurrence has the link that opens it', async () => {
  const phone = await openOccurrence();

  await pressButton('Share event');

  expect(phone.sharedTexts).toEqual([expect.stringContaining(OCCURRENCE_URL)]);
});

test('a CSV export is shared as a file with its byte order mark, also a second time', async () => {
  const file = { fileName: 'Müller FC #1 attendance.csv', content: '\uFEFF"Zoë"\r\n' };
  const occurrence = { id: buildId(1), title: 'Five-a-side', localStartsAt: '2027-01-01T19:00:00' };
  const phone = createPhone({
    handlers: {
      ...ADMIN_HANDLERS,
      'GET /groups/{id}/analytics': {
        averageAttendance: 9,
        occurrences: [{ ...occurrence, attendedCount: 9, isAttendanceMissing: false }],
        flaggedMembers: [],
        memberRates: [],
      },
      'GET /groups/{id}/attendance-export': file,
    },
  });
  await phone.openLink(`regulars:/${GROUP_PATH}?tab=analytics`);

  await pressButton('Export CSV');
  await pressButton('Export CSV');

  const expectedFile = { name: file.fileName, mimeType: 'text/csv', content: file.content };
  expect(phone.sharedFiles).toEqual([expectedFile, expectedFile]);
});

test('a picked CSV file is uploaded for the preview', async () => {
  const previewRoute = 'POST /groups/{id}/member-imports/preview';
  const phone = createPhone({
    pickedDocument: { uri: 'file:///cache/1.csv', name: 'team.csv', mimeType: 'text/csv' },
    handlers: { ...ADMIN_HANDLERS, [previewRoute]: { items: [], remainingInvitationCount: 500 } },
  });
  await phone.openLink(`regulars:/${GROUP_PATH}/add-people`);

  await pressButton('Choose a CSV file');

  expect(phone.server.getRequests(previewRoute)[0].body.get('file').uri).toBe(
    'file:///cache/1.csv',
  );
});
