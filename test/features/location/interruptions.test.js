import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, buildErrorResponse, buildPage, settleApp } from '../../support';
import { buildOwnShare, pressToggle, queryToggle, renderOccurrence } from './support';

const UPDATE_ROUTE = 'PUT /occurrences/{id}/location-share';
const DELETE_ROUTE = 'DELETE /occurrences/{id}/location-share';
const UNAVAILABLE = buildErrorResponse(503, 'unavailable', 'Briefly unavailable');

const countRequests = (app, route) => app.server.getRequests(route).length;

async function renderSharing(handlers) {
  const app = await renderOccurrence({ handlers });
  await pressToggle();
  app.server.on('GET /occurrences/{id}/location-shares', buildPage([buildOwnShare()]));
  return app;
}

async function setForeground(isForeground) {
  await act(() => focusManager.setFocused(isForeground));
  await settleApp();
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('resumes after a restart on another screen', async () => {
  const app = await renderSharing();

  await app.restart({ route: '/' });
  await advanceTime(31_000);

  expect(countRequests(app, UPDATE_ROUTE)).toBe(1);
});

test('updates at once on returning to the foreground', async () => {
  const app = await renderSharing();
  await setForeground(false);
  await advanceTime(70_000);

  await setForeground(true);

  expect(countRequests(app, UPDATE_ROUTE)).toBe(1);
});

test('shows the age of a position that does not update', async () => {
  const app = await renderSharing();
  app.adapters.location.getPosition.mockRejectedValue(new Error('No signal'));

  await advanceTime(181_000);

  expect(screen.getByText(/Others see where you were 3 min ago/)).toBeOnTheScreen();
});

describe('a failed switch-off', () => {
  test('shows the switch as off, and says that the position remains', async () => {
    await renderSharing({ [DELETE_ROUTE]: UNAVAILABLE });

    await pressToggle();

    expect(queryToggle()).not.toBeChecked();
    expect(screen.getByText(/Your last position stays visible/)).toBeOnTheScreen();
  });

  test('sends no position, even after a restart', async () => {
    const app = await renderSharing({ [DELETE_ROUTE]: UNAVAILABLE });
    await pressToggle();

    await app.restart();
    await advanceTime(61_000);

    expect(countRequests(app, UPDATE_ROUTE)).toBe(0);
  });

  test('deletes the share once the connection returns', async () => {
    const app = await renderSharing();
    await app.setOnline(false);
    await pressToggle();

    await app.setOnline(true);

    expect(countRequests(app, DELETE_ROUTE)).toBe(1);
  });
});

describe('a revoked permission', () => {
  async function revokePermission() {
    const app = await renderSharing();
    await app.goBack();
    app.adapters.location.permission = 'denied';
    await advanceTime(31_000);
    return app;
  }

  test('deletes the share', async () => {
    const app = await revokePermission();

    expect(countRequests(app, DELETE_ROUTE)).toBe(1);
  });

  test('is reported', async () => {
    await revokePermission();

    expect(screen.getByText(/Location sharing stopped/)).toBeOnTheScreen();
  });
});

describe('a share that another phone started', () => {
  const renderSecondPhone = () => renderOccurrence({ shares: [buildOwnShare()] });

  test('is not updated by this phone', async () => {
    const app = await renderSecondPhone();

    await advanceTime(31_000);

    expect(countRequests(app, UPDATE_ROUTE)).toBe(0);
    expect(screen.getByText(/This phone isn’t updating it/)).toBeOnTheScreen();
  });

  test('is not deleted when this phone lacks the permission', async () => {
    const app = await renderSecondPhone();
    app.adapters.location.permission = 'denied';

    await advanceTime(31_000);

    expect(countRequests(app, DELETE_ROUTE)).toBe(0);
  });

  test('can be switched off', async () => {
    const app = await renderSecondPhone();

    await pressToggle();

    expect(countRequests(app, DELETE_ROUTE)).toBe(1);
    expect(queryToggle()).not.toBeChecked();
  });
});
