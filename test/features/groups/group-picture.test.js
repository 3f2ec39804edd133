import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { EMOJI_PREVIEW_DELAY_MS } from '../../../src/features/groups/api';
import {
  advanceTime,
  buildEditConflictResponse,
  buildErrorResponse,
  buildGroupDetail,
  buildSeries,
  fillField,
  GROUP_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import { renderGroup } from './fixtures';

const SHEET_DISMISSAL_MS = 500;
const SAVE_ROUTE = 'PUT /groups/{id}';
const UPLOAD_ROUTE = 'POST /group-photos';
const PHOTO = { id: 'photo-1', url: 'https://regulars.test/media/groups/photo-1.jpg' };
const PHOTO_PICTURE = { emoji: '⚽', photo: PHOTO };
const ADMIN_FIELDS = { role: 'admin', series: [buildSeries()] };
const DECORATIVE = { includeHiddenElements: true };

const setFontScale = (fontScale) =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

const renderEditForm = (groupFields, handlers) =>
  renderGroup(
    { ...ADMIN_FIELDS, ...groupFields },
    {
      subpath: '/edit',
      handlers: {
        [SAVE_ROUTE]: buildGroupDetail(ADMIN_FIELDS),
        [UPLOAD_ROUTE]: PHOTO,
        ...handlers,
      },
    },
  );

const getSavedValues = (app) => app.server.getRequests(SAVE_ROUTE)[0].body;

beforeEach(() => setFontScale(1));

async function selectEmoji(emoji) {
  await pressButton(/Group picture/);
  await userEvent.press(screen.getByRole('radio', { name: emoji }));
  await advanceTime(SHEET_DISMISSAL_MS);
}

async function choosePhoto() {
  await pressButton(/Group picture/);
  await pressButton('Choose a photo');
  await advanceTime(SHEET_DISMISSAL_MS);
  await settleApp();
}

test('the header leaves its width to the name with large text', async () => {
  setFontScale(2);

  await renderGroup({ picture: { emoji: '🦉', photo: null } });

  expect(screen.queryByText('🦉', DECORATIVE)).not.toBeOnTheScreen();
});

test('the header shows the emoji', async () => {
  await renderGroup({ picture: { emoji: '🦉', photo: null } });

  expect(screen.getByText('🦉', DECORATIVE)).toBeOnTheScreen();
});

test('the header shows a photo that another admin has just saved', async () => {
  const app = await renderGroup();
  app.server.on('GET /groups/{id}', buildGroupDetail({ picture: PHOTO_PICTURE }));

  await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

  expect(screen.getByTestId('group-photo', DECORATIVE)).toBeOnTheScreen();
});

test('an emoji replaces the photo', async () => {
  const app = await renderEditForm({ picture: PHOTO_PICTURE });
  await selectEmoji('🎲');

  await pressButton('Save');

  expect(getSavedValues(app)).toMatchObject({ emoji: '🎲', photoId: null });
});

test('saves a typed emoji', async () => {
  const app = await renderEditForm();
  await pressButton(/Group picture/);
  await fillField('Or type any emoji', '🏄🏽‍♀️');
  await advanceTime(SHEET_DISMISSAL_MS);

  await pressButton('Save');

  expect(getSavedValues(app).emoji).toBe('🏄🏽‍♀️');
});

test('explains that typed letters are not an emoji', async () => {
  await renderEditForm();
  await pressButton(/Group picture/);

  await fillField('Or type any emoji', 'ball');

  expect(screen.getByText(/emoji keyboard/)).toBeOnTheScreen();
});

test('saves the uploaded photo with the form', async () => {
  const app = await renderEditForm();
  await choosePhoto();

  await pressButton('Save');

  expect(getSavedValues(app)).toMatchObject({ photoId: PHOTO.id, baseValues: { photoId: null } });
});

test('previews the default emoji of a new group’s name', async () => {
  const handlers = { 'GET /default-group-emoji': { emoji: '🎾' } };
  await renderApp({ route: '/groups/new', handlers });

  await fillField('Name', 'Padel');
  await advanceTime(EMOJI_PREVIEW_DELAY_MS);

  expect(await screen.findByText('🎾', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('creates a group with a photo', async () => {
  const group = buildGroupDetail({ role: 'admin' });
  const handlers = { [UPLOAD_ROUTE]: PHOTO, 'POST /groups': group, 'GET /groups/{id}': group };
  const app = await renderApp({ route: '/groups/new', handlers });
  await fillField('Name', 'Padel');
  await choosePhoto();

  await pressButton('Create group');

  expect(app.server.getRequests('POST /groups')[0].body.photoId).toBe(PHOTO.id);
});

test('cannot be saved during the upload', async () => {
  await renderEditForm({}, { [UPLOAD_ROUTE]: () => new Promise(() => {}) });

  await choosePhoto();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('shows the refusal of an upload', async () => {
  await renderEditForm({}, { [UPLOAD_ROUTE]: buildErrorResponse(413, 'too_large', 'Too large') });

  await choosePhoto();

  expect(screen.getByText('Too large')).toBeOnTheScreen();
});

test('shows the refusal of an expired upload at the picture', async () => {
  const refusal = buildErrorResponse(422, 'invalid', 'Invalid', { photoId: 'Choose it again.' });
  await renderEditForm({}, { [SAVE_ROUTE]: refusal });
  await choosePhoto();

  await pressButton('Save');

  expect(screen.getByText('Choose it again.')).toBeOnTheScreen();
});

test('asks before an unsaved photo is discarded', async () => {
  await renderEditForm();
  await choosePhoto();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a conflict names the newer picture once', async () => {
  const { name, description, timeZone, defaultThreshold } = buildGroupDetail();
  const values = { name, description, timeZone, defaultThreshold, emoji: '⚽', photoId: PHOTO.id };
  const conflict = buildEditConflictResponse(values, ['emoji', 'photoId']);
  await renderEditForm({}, { [SAVE_ROUTE]: conflict });
  await selectEmoji('🎲');

  await pressButton('Save');

  expect(screen.getAllByText(/Group picture: A photo/)).toHaveLength(1);
});

test('the form of a read-only group takes no input', async () => {
  await renderEditForm({ isReadOnly: true });

  expect(screen.getByRole('button', { name: /Group picture/ })).toBeDisabled();
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
});
