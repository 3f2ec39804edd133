import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildOccurrenceDetail,
  NETWORK_ERROR,
  NOW,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
} from '../../support';
import { buildSheet, PATH, renderSheet, SHEET_ROUTE } from './builders';

const DISMISSAL_MS = 1000;
const MARK_ROUTE = 'PUT /occurrences/{id}/not-held';
const UNDO_ROUTE = 'DELETE /occurrences/{id}/not-held';
const DETAIL_ROUTE = 'GET /occurrences/{id}';
const NOTICE = 'This event wasn’t held';
const NOT_HELD_SHEET = buildSheet([], { isNotHeld: true });

const buildCompletedOccurrence = (overrides) =>
  buildOccurrenceDetail({ status: 'completed', role: 'admin', ...overrides });

const renderOccurrence = (occurrence, handlers) =>
  renderApp({
    route: `/events/${OCCURRENCE_ID}`,
    handlers: { [DETAIL_ROUTE]: occurrence, ...handlers },
  });

async function pressAndAwaitDismissal(name) {
  await pressButton(name);
  await advanceTime(DISMISSAL_MS);
}

describe('the attendance sheet', () => {
  test('marks an empty occurrence as not held', async () => {
    const app = await renderSheet(buildSheet([]), { [MARK_ROUTE]: NOT_HELD_SHEET });
    app.server.on(SHEET_ROUTE, NOT_HELD_SHEET);

    await pressButton('Mark as not held');
    await pressAndAwaitDismissal('Yes, it wasn’t held');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('sends nothing when the confirmation is cancelled', async () => {
    const app = await renderSheet(buildSheet([]));

    await pressButton('Mark as not held');
    await pressAndAwaitDismissal('Cancel');

    expect(app.server.getRequests(MARK_ROUTE)).toEqual([]);
  });

  test('shows the kept records after the undo', async () => {
    const app = await renderSheet(NOT_HELD_SHEET, { [UNDO_ROUTE]: buildSheet([false]) });
    app.server.on(SHEET_ROUTE, buildSheet([false]));

    await pressButton('It was held after all');

    expect(screen.getByRole('checkbox', { name: 'Ana Ruiz' })).not.toBeChecked();
  });

  test('shows the error when the undo fails', async () => {
    await renderSheet(NOT_HELD_SHEET, { [UNDO_ROUTE]: NETWORK_ERROR });

    await pressButton('It was held after all');

    expect(screen.getByText(/We can’t reach Regulars/)).toBeOnTheScreen();
  });

  test('offers no undo in a read-only group', async () => {
    await renderSheet({ ...NOT_HELD_SHEET, isReadOnly: true });

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'It was held after all' })).toBeNull();
  });
});

describe('the Event screen', () => {
  test('marks a completed occurrence as not held from its menu', async () => {
    const app = await renderOccurrence(buildCompletedOccurrence(), {
      [MARK_ROUTE]: NOT_HELD_SHEET,
    });
    app.server.on(DETAIL_ROUTE, buildCompletedOccurrence({ isNotHeld: true }));

    await pressButton('More options');
    await pressAndAwaitDismissal('Mark as not held');
    await pressAndAwaitDismissal('Yes, it wasn’t held');

    expect(screen.getByText('Not held')).toBeOnTheScreen();
  });

  test('tells a member, without the undo', async () => {
    await renderOccurrence(buildCompletedOccurrence({ role: 'member', isNotHeld: true }));

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'It was held after all' })).toBeNull();
  });

  test('opens the attendance sheet from the start', async () => {
    const app = await renderOccurrence(buildOccurrenceDetail({ role: 'admin', startsAt: NOW }));

    await pressButton('Mark attendance');

    expect(app.getPathname()).toBe(PATH);
  });
});
