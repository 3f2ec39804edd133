import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildGroupDetail,
  buildPage,
  buildSeries,
  fillField,
  GROUP_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import { createUpgradeHandlers } from '../premium/fixtures';
import { GROUP_PATH, PREMIUM_REQUIRED, renderGroup } from './fixtures';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
}));

const SHEET_DISMISSAL_MS = 500;
const ADMIN_FIELDS = { role: 'admin', series: [buildSeries()] };
const TIME_ZONES = buildPage([
  { id: 'Europe/London', city: 'London', country: 'UK', utcOffsetMin: 0, searchText: 'london uk' },
  { id: 'Asia/Tokyo', city: 'Tokyo', country: 'Japan', utcOffsetMin: 540, searchText: 'japan' },
]);
const ZONES_OF_OSAKA = buildPage([{ ...TIME_ZONES.items[1], matchedPlace: 'Osaka, Japan' }]);

describe('Create group', () => {
  const renderCreateForm = (result = buildGroupDetail({ role: 'admin' })) =>
    renderApp({
      route: '/groups/new',
      handlers: {
        ...createUpgradeHandlers(),
        'POST /groups': result,
        'GET /groups/{id}': buildGroupDetail({ role: 'admin' }),
      },
    });

  async function submitName(name = 'Padel') {
    await fillField('Name', name);
    await pressButton('Create group');
  }

  test('sends the trimmed name with the device’s time zone', async () => {
    const app = await renderCreateForm();

    await submitName(' Padel ');

    expect(app.server.getRequests('POST /groups')[0].body).toEqual({
      name: 'Padel',
      description: '',
      timeZone: 'Europe/Berlin',
      defaultThreshold: 0,
      emoji: null,
      photoId: null,
    });
  });

  test('leads to the Series editor', async () => {
    const app = await renderCreateForm();

    await submitName();

    expect(app.getPathname()).toBe(`${GROUP_PATH}/series/new`);
  });

  test.each([
    ['a blank name', '  ', 'Give the group a name.'],
    ['a name of 61 characters', 'x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses %s without a request', async (_, name, message) => {
    const app = await renderCreateForm();

    await submitName(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.server.getRequests('POST /groups')).toEqual([]);
  });

  test('shows a field error of the server and keeps the input', async () => {
    await renderCreateForm(buildErrorResponse(422, 'invalid', 'Invalid', { timeZone: 'Unknown' }));

    await submitName();

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Padel');
  });

  test('asks before typed input is discarded', async () => {
    await renderCreateForm();
    await fillField('Name', 'Padel');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a refusal at the free limit resumes after a purchase', async () => {
    const app = await renderCreateForm(PREMIUM_REQUIRED);
    await submitName();
    app.server.on('POST /groups', buildGroupDetail({ role: 'admin' }));

    await pressButton(/^Continue/);

    expect(app.getPathname()).toBe(`${GROUP_PATH}/series/new`);
  });
});

describe('Edit group', () => {
  const renderEditForm = (groupFields = ADMIN_FIELDS) =>
    renderGroup(groupFields, {
      subpath: '/edit',
      handlers: {
        'PUT /groups/{id}': ({ body }) => buildGroupDetail({ ...groupFields, ...body }),
        'GET /time-zones': ({ params }) => (params.query === 'Osaka' ? ZONES_OF_OSAKA : TIME_ZONES),
      },
    });

  const getSavedValues = (app) => app.server.getRequests('PUT /groups/{id}')[0].body;

  async function selectTokyo() {
    await pressButton(/^Time zone/);
    await fillField('Search city or country', 'Osaka');
    await settleApp();
    await userEvent.press(screen.getByRole('radio', { name: /For Osaka, Japan/ }));
    await advanceTime(SHEET_DISMISSAL_MS);
  }

  test('saves a changed threshold with the other values', async () => {
    const app = await renderEditForm();
    await pressButton('Increase People needed');

    await pressButton('Save');

    expect(getSavedValues(app)).toEqual({
      name: 'Tuesday Football',
      description: '',
      timeZone: 'Europe/London',
      defaultThreshold: 11,
      emoji: '⚽',
      photoId: null,
      baseValues: expect.objectContaining({ defaultThreshold: 10 }),
    });
  });

  test.each([
    ['the group', ADMIN_FIELDS, GROUP_PATH],
    ['the Series editor when nothing is planned', { role: 'admin' }, `${GROUP_PATH}/series/new`],
  ])('saving leads to %s', async (_, groupFields, expectedPath) => {
    const app = await renderEditForm(groupFields);
    await fillField('Name', 'Padel');

    await pressButton('Save');

    expect(app.getPathname()).toBe(expectedPath);
  });

  test('saves a time zone found by one of its towns', async () => {
    const app = await renderEditForm();
    await selectTokyo();

    await pressButton('Save');

    expect(getSavedValues(app).timeZone).toBe('Asia/Tokyo');
  });

  test('describes the effect of a new time zone on the series', async () => {
    await renderEditForm();

    await selectTokyo();

    expect(screen.getByText(/keep their start time, now in Tokyo time/)).toBeOnTheScreen();
  });

  test('keeps both the typed input and a concurrent edit of another field', async () => {
    const app = await renderEditForm();
    await fillField('Name', 'Padel');
    app.server.on('GET /groups/{id}', buildGroupDetail({ ...ADMIN_FIELDS, description: 'New' }));
    await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

    await pressButton('Save');

    expect(getSavedValues(app)).toMatchObject({ name: 'Padel', description: 'New' });
  });

  test('a read-only group cannot be saved', async () => {
    await renderEditForm({ role: 'admin', isReadOnly: true });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a member gets no form', async () => {
    await renderEditForm({ role: 'member' });

    expect(screen.getByText('Only admins can edit the group')).toBeOnTheScreen();
  });
});

test('a changed default threshold says that existing series keep theirs', async () => {
  await renderGroup(ADMIN_FIELDS, { subpath: '/edit' });

  await pressButton(/Increase/);

  expect(screen.getByText(/Existing ones keep their own number/)).toBeOnTheScreen();
});
