import {
  buildNewSeries,
  buildOccurrencePlan,
  buildPlan,
  buildSeriesDetail,
  fillDetails,
  renderEditor,
} from '../features/series/support';
import {
  buildAlreadySavedResponse,
  buildGroupDetail,
  buildOccurrence,
  buildOccurrenceDetail,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  respondInOrder,
} from '../support';

const PLAN = buildPlan([buildOccurrencePlan(12), buildOccurrencePlan(19)]);

const GROUP_FORM = {
  name: 'group',
  route: '/groups/new',
  fillForm: () => fillField('Name', 'Padel'),
  field: { label: 'Name', name: 'name' },
  submitLabel: 'Create group',
  createRoute: 'POST /groups',
  created: buildGroupDetail({ role: 'admin' }),
  updateRoute: 'PUT /groups/{id}',
  nextPathname: `/groups/${GROUP_ID}/series/new`,
};
const SERIES_FORM = {
  name: 'series',
  route: `/groups/${GROUP_ID}/series/new`,
  fillForm: fillDetails,
  field: { label: 'Title', name: 'title' },
  submitLabel: 'Save series',
  createRoute: 'POST /groups/{id}/series',
  created: buildNewSeries(),
  updateRoute: 'PUT /series/{id}',
  nextPathname: `/groups/${GROUP_ID}`,
};
const ONE_OFF_FORM = {
  ...SERIES_FORM,
  name: 'one-off',
  route: `/groups/${GROUP_ID}/one-off`,
  submitLabel: 'Add event',
  createRoute: 'POST /groups/{id}/occurrences',
  created: buildOccurrence(),
  updateRoute: 'PUT /occurrences/{id}',
};

/** Submits `form` without getting a response. The next request gets `retryResult`. */
async function loseFirstResponse(form, retryResult, handlers) {
  const app = await renderEditor({
    route: form.route,
    handlers: {
      [form.createRoute]: respondInOrder(NETWORK_ERROR, retryResult),
      'PUT /groups/{id}': buildGroupDetail({ role: 'admin' }),
      'PUT /series/{id}': buildSeriesDetail(),
      'POST /series/{id}/preview': PLAN,
      'PUT /occurrences/{id}': buildOccurrenceDetail(),
      ...handlers,
    },
  });
  await form.fillForm();
  await pressButton(form.submitLabel);
  return app;
}

async function submitEdit(form, text) {
  await fillField(form.field.label, text);
  await pressButton(form.submitLabel);
}

describe.each([GROUP_FORM, SERIES_FORM, ONE_OFF_FORM])('a new $name', (form) => {
  test('is sent again with the same idempotency key', async () => {
    const app = await loseFirstResponse(form, form.created);

    await pressButton(form.submitLabel);

    expect(app.server.listIdempotencyKeys(form.createRoute)).toEqual([expect.any(String)]);
    expect(app.getPathname()).toBe(form.nextPathname);
  });

  test('that was saved already gets the edit made before the retry', async () => {
    const app = await loseFirstResponse(form, buildAlreadySavedResponse(form.created));

    await submitEdit(form, 'Tennis');

    expect(app.server.getRequests(form.updateRoute)).toMatchObject([
      { path: expect.stringContaining(form.created.id), body: { [form.field.name]: 'Tennis' } },
    ]);
    expect(app.getPathname()).toBe(form.nextPathname);
  });
});

test('the edit of a saved series applies to all of its dates', async () => {
  const app = await loseFirstResponse(SERIES_FORM, buildAlreadySavedResponse(SERIES_FORM.created));
  const ids = PLAN.occurrences.map(({ id }) => id);

  await submitEdit(SERIES_FORM, 'Tennis');

  expect(app.server.getRequests(SERIES_FORM.updateRoute)[0].body).toMatchObject({
    fromOccurrenceId: ids[0],
    updatedOccurrenceIds: ids,
  });
});

test('the original values are saved again after an edit whose response was lost', async () => {
  const app = await loseFirstResponse(GROUP_FORM, buildAlreadySavedResponse(GROUP_FORM.created), {
    [GROUP_FORM.updateRoute]: NETWORK_ERROR,
  });
  await submitEdit(GROUP_FORM, 'Tennis');

  await submitEdit(GROUP_FORM, 'Padel');

  expect(app.server.getRequests(GROUP_FORM.createRoute)).toHaveLength(2);
  expect(app.server.getRequests(GROUP_FORM.updateRoute)[1].body.name).toBe('Padel');
});
