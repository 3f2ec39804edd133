import { screen } from '@testing-library/react-native';

import {
  buildPlan,
  buildSeriesDetail,
  pickDateTime,
  renderEditor,
  renderSeries,
} from '../features/series/support';
import {
  buildEditConflictResponse,
  buildGroupDetail,
  buildOccurrenceDetail,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  OCCURRENCE_ID,
  pressButton,
  SERIES_ID,
} from '../support';

const GROUP_FORM = {
  name: 'group',
  route: `/groups/${GROUP_ID}/edit`,
  label: 'Name',
  textField: 'name',
  numberField: 'defaultThreshold',
  submitLabel: 'Save',
  submitRoute: 'PUT /groups/{id}',
};
const OCCURRENCE_FORM = {
  name: 'occurrence',
  route: `/events/${OCCURRENCE_ID}/edit`,
  label: 'Title',
  textField: 'title',
  numberField: 'threshold',
  submitLabel: 'Save changes',
  submitRoute: 'PUT /occurrences/{id}',
};
const SERIES_FORM = {
  ...OCCURRENCE_FORM,
  name: 'series',
  route: `/series/${SERIES_ID}`,
  submitLabel: 'Review changes',
  submitRoute: 'POST /series/{id}/preview',
};

const respondWithConflict =
  (newerValues, conflictingFields) =>
  ({ body }) =>
    buildEditConflictResponse({ ...body.baseValues, ...newerValues }, conflictingFields);

const renderForm = (form, result) =>
  renderEditor({
    route: form.route,
    handlers: {
      'GET /occurrences/{id}': buildOccurrenceDetail({ role: 'admin' }),
      'GET /series/{id}': buildSeriesDetail(),
      [form.submitRoute]: result,
    },
  });

async function submitText(form, text) {
  await fillField(form.label, text);
  await pressButton(form.submitLabel);
}

const getLastBody = (app, form) => app.server.getRequests(form.submitRoute).at(-1).body;

describe.each([GROUP_FORM, OCCURRENCE_FORM, SERIES_FORM])(
  'a conflict of the $name form',
  (form) => {
    const newerValues = { [form.textField]: 'Tennis', [form.numberField]: 3 };

    async function submitConflictingEdit() {
      const app = await renderForm(form, respondWithConflict(newerValues, [form.textField]));
      await submitText(form, 'Padel');
      return app;
    }

    test('shows the newer value and keeps the typed one', async () => {
      await submitConflictingEdit();

      expect(screen.getByText(`${form.label}: Tennis`)).toBeOnTheScreen();
      expect(screen.getByLabelText(form.label)).toHaveDisplayValue('Padel');
    });

    test('is followed by a request that replaces only the typed field', async () => {
      const app = await submitConflictingEdit();

      await pressButton(form.submitLabel);

      expect(getLastBody(app, form)).toMatchObject({
        ...newerValues,
        [form.textField]: 'Padel',
        baseValues: newerValues,
      });
    });

    test('can be resolved with the newer value', async () => {
      await submitConflictingEdit();

      await pressButton('Use the newer version');

      expect(screen.getByLabelText(form.label)).toHaveDisplayValue('Tennis');
    });
  },
);

test('a refetch does not change the base of a typed field', async () => {
  const app = await renderForm(GROUP_FORM, NETWORK_ERROR);
  await fillField('Name', 'Padel');
  app.server.on('GET /groups/{id}', buildGroupDetail({ role: 'admin', name: 'Tennis' }));
  await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

  await pressButton('Save');

  expect(getLastBody(app, GROUP_FORM).baseValues.name).toBe('Tuesday Football');
});

test('a value that is reverted after a lost response counts as a change', async () => {
  const app = await renderForm(GROUP_FORM, NETWORK_ERROR);
  await submitText(GROUP_FORM, 'Padel');

  await submitText(GROUP_FORM, 'Tuesday Football');

  expect(getLastBody(app, GROUP_FORM).baseValues.name).toBe('Padel');
});

test('a conflicting start is shown with its day and time', async () => {
  const newerValues = { localDate: '2027-01-14', startLocal: '20:00' };
  await renderForm(OCCURRENCE_FORM, respondWithConflict(newerValues, ['localDate', 'startLocal']));
  await pickDateTime('Date', '2027-01-16');

  await pressButton('Save changes');

  expect(screen.getByText(/^When: Thu.*14.*(20|8):00/)).toBeOnTheScreen();
});

describe('the review step', () => {
  test('returns to the form when saving conflicts', async () => {
    await renderSeries({ 'PUT /series/{id}': respondWithConflict({ title: 'Tennis' }, ['title']) });
    await submitText(SERIES_FORM, 'Padel');

    await pressButton('Save changes');

    expect(screen.getByText('Title: Tennis')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Padel');
  });

  test('does not list another admin’s change as undone', async () => {
    const app = await renderSeries({ 'POST /series/{id}/preview': buildPlan() });
    app.server.on('GET /series/{id}', buildSeriesDetail({ venueName: 'Astro pitch' }));

    await submitText(SERIES_FORM, 'Padel');

    expect(screen.getByText(/Title: Padel/)).toBeOnTheScreen();
    expect(screen.queryByText(/Venue:/)).not.toBeOnTheScreen();
  });
});
