import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupDetail,
  buildUser,
  fillField,
  GROUP_ID,
  pressButton,
} from '../../support';
import { fillDetails, pickDateTime, pressControl, renderEditor } from './support';

async function saveSeries(app) {
  await pressButton('Save series');
  return app.server.getRequests('POST /groups/{id}/series')[0]?.body;
}

test('needs only a title and a venue, and takes the threshold from the group', async () => {
  const group = buildGroupDetail({ role: 'admin', defaultThreshold: 6 });
  const app = await renderEditor({ handlers: { 'GET /groups/{id}': group } });
  await fillDetails();

  expect(await saveSeries(app)).toMatchObject({
    title: 'Five-a-side',
    venueName: 'Riverside Park',
    venueAddress: '',
    arrivalNotes: '',
    lat: null,
    frequency: 'weekly',
    threshold: 6,
    capacity: null,
    endDate: null,
  });
});

test('opens the Group screen after saving, and Back does not return to the form', async () => {
  const app = await renderEditor();
  await fillDetails();

  await saveSeries(app);
  expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);

  await app.goBack();
  expect(app.getPathname()).toBe('/');
});

test('returns to the Group screen that opened it, without adding a second one', async () => {
  const app = await renderEditor({ route: `/groups/${GROUP_ID}` });
  await app.navigate(`/groups/${GROUP_ID}/series/new`);
  await fillDetails();
  await saveSeries(app);

  await app.goBack();

  expect(app.getPathname()).toBe('/');
});

test('names the missing fields and sends nothing', async () => {
  const app = await renderEditor();

  expect(await saveSeries(app)).toBeUndefined();
  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByText('Choose a venue')).toBeOnTheScreen();
});

test('saves the picked date, time and duration', async () => {
  const app = await renderEditor();
  await fillDetails();

  await pickDateTime('First date', '2027-02-04');
  await pickDateTime('Start time', '07:30');
  await pressButton(/^Duration,/);
  await pressControl('radio', '2 h');
  await pressButton('Increase Minutes');
  await pressButton('Done');

  expect(await saveSeries(app)).toMatchObject({
    anchorDate: '2027-02-04',
    startLocal: '07:30',
    durationMin: 125,
  });
});

test('saves a duration of several days', async () => {
  const app = await renderEditor();
  await fillDetails();

  await pressButton(/^Duration,/);
  await pressControl('radio', '2 days');
  await pressButton('Increase Days');
  await pressButton('Increase Hours');
  await pressButton('Done');

  expect(await saveSeries(app)).toMatchObject({ durationMin: 73 * 60 });
});

test('uses the dialog of a platform that has one', async () => {
  const dateTimePicker = { openDialog: ({ onChange }) => onChange('20:15') };
  const app = await renderEditor({ adapters: { dateTimePicker } });
  await fillDetails();

  await pressButton(/^Start time,/);

  expect(await saveSeries(app)).toMatchObject({ startLocal: '20:15' });
});

test('saves a monthly series by weekday', async () => {
  const app = await renderEditor();
  await fillDetails();
  await pickDateTime('First date', '2027-02-04');

  await pressControl('radio', 'Monthly');
  await pressControl('radio', 'First Thursday');

  expect(await saveSeries(app)).toMatchObject({ frequency: 'monthly', monthlyMode: 'nth_weekday' });
});

test('previews the dates of the current schedule', async () => {
  const app = await renderEditor();

  await pressControl('radio', 'Every 2 weeks');

  const { body } = app.server.getRequests('POST /groups/{id}/series/preview').at(-1);
  expect(body.frequency).toBe('biweekly');
  expect(screen.getByText(/^Next: .*12.*19.* · London time$/)).toBeOnTheScreen();
});

test.each([
  ['23', false],
  ['24', true],
])('with RSVPs opening a day before, a reminder at %s hours warns: %s', async (hours, warns) => {
  await renderEditor();

  await fillField('RSVP opens', '1');
  await fillField('Reminder', hours);

  expect(screen.queryByText(/This reminder won’t be sent/) !== null).toBe(warns);
});

test('saves the optional capacity and end date', async () => {
  const app = await renderEditor();
  await fillDetails();

  await pressButton('More options');
  await pressControl('switch', 'Limit spots');
  await fillField('Spots', '14');
  await pressControl('switch', 'End date');
  await pickDateTime('Last date', '2027-05-25');

  expect(await saveSeries(app)).toMatchObject({ capacity: 14, endDate: '2027-05-25' });
});

test('refuses fewer spots than people needed', async () => {
  const app = await renderEditor();
  await fillDetails();
  await pressButton('More options');
  await pressControl('switch', 'Limit spots');

  await pressButton('Decrease Spots');

  expect(await saveSeries(app)).toBeUndefined();
  expect(screen.getByText(/at least as many spots as people needed/)).toBeOnTheScreen();
});

test('clears the error of the spots when fewer people are needed', async () => {
  const app = await renderEditor();
  await fillDetails();
  await pressButton('More options');
  await pressControl('switch', 'Limit spots');
  await pressButton('Decrease Spots');
  await saveSeries(app);

  await pressButton('Decrease People needed');

  expect(screen.queryByText(/at least as many spots/)).not.toBeOnTheScreen();
});

test('shows a refusal and keeps what was entered', async () => {
  const refusal = buildErrorResponse(409, 'limit_reached', 'A group can have up to 50 series');
  const app = await renderEditor({ handlers: { 'POST /groups/{id}/series': refusal } });
  await fillDetails();

  await saveSeries(app);

  expect(screen.getByText('A group can have up to 50 series')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Five-a-side');
});

test('asks before discarding what was entered', async () => {
  await renderEditor();
  await fillField('Title', 'Five-a-side');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('refuses the editor to a member', async () => {
  await renderEditor({ handlers: { 'GET /groups/{id}': buildGroupDetail({ role: 'member' }) } });

  expect(screen.getByText('Only admins can do this')).toBeOnTheScreen();
});

test('disables saving in a read-only group', async () => {
  const group = buildGroupDetail({ role: 'admin', isReadOnly: true });
  await renderEditor({ handlers: { 'GET /groups/{id}': group } });

  expect(screen.getByRole('button', { name: 'Save series' })).toBeDisabled();
});

test.each([
  ['the time zone of the group', 'Pacific/Auckland', '2027-01-12'],
  ['that of the device, if the engine rejects the zone', 'Unknown/Zone', '2027-01-11'],
])('proposes tomorrow in %s', async (_, timeZone, expectedDate) => {
  const group = buildGroupDetail({ role: 'admin', timeZone });
  const app = await renderEditor({ handlers: { 'GET /groups/{id}': group } });
  await fillDetails();

  expect((await saveSeries(app)).anchorDate).toBe(expectedDate);
});

test('offers to renew when Premium has lapsed since the form opened', async () => {
  const app = await renderEditor({ user: buildUser({ premium: true }) });
  await fillDetails();
  app.server.on('GET /me', buildUser({ premium: false }));
  app.server.on('GET /groups/{id}', buildGroupDetail({ role: 'admin', isReadOnly: true }));
  app.server.on('POST /groups/{id}/series', buildErrorResponse(403, 'read_only', 'Read-only'));

  await saveSeries(app);

  expect(screen.getByRole('button', { name: /Renew/ })).toBeOnTheScreen();
});
