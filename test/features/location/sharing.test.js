import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/ui';
import { useSession } from '../../../src/contexts/session';
import {
  advanceTime,
  buildErrorResponse,
  buildPage,
  NETWORK_ERROR,
  pressButton,
  USER_ID,
} from '../../support';
import {
  buildLocationEvent,
  buildOwnShare,
  buildShare,
  pressToggle,
  queryToggle,
  renderOccurrence,
} from './support';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', measurementSystem: 'metric' }],
}));

const UPDATE_ROUTE = 'PUT /occurrences/{id}/location-share';

const countUpdates = (app) => app.server.getRequests(UPDATE_ROUTE).length;

const SignOutButton = () => <Button label="Sign out" onPress={useSession().signOut} />;

async function renderSharing(options) {
  const app = await renderOccurrence(options);
  await pressToggle();
  return app;
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('sending', () => {
  test('reads no position until the toggle is on', async () => {
    const app = await renderOccurrence();

    await advanceTime(60_000);

    expect(app.adapters.location.getPosition).not.toHaveBeenCalled();
  });

  test('sends the position when the toggle is switched on', async () => {
    const app = await renderSharing();

    const [{ body }] = app.server.getRequests('POST /occurrences/{id}/location-share');
    expect(body).toEqual({ lat: 51.501, lng: -0.12 });
  });

  test.each([
    [29_000, 0],
    [31_000, 1],
    [89_000, 2],
  ])('after %i ms has sent %i updates', async (elapsedMs, expectedCount) => {
    const app = await renderSharing();

    await advanceTime(elapsedMs);

    expect(countUpdates(app)).toBe(expectedCount);
  });

  test('continues after leaving the Event screen', async () => {
    const app = await renderSharing();
    await app.goBack();

    await advanceTime(31_000);

    expect(countUpdates(app)).toBe(1);
  });

  test('sends nothing in the background', async () => {
    const app = await renderSharing();
    await act(() => focusManager.setFocused(false));

    await advanceTime(61_000);

    expect(countUpdates(app)).toBe(0);
  });

  test('sends nothing after the occurrence has ended', async () => {
    const app = await renderSharing({ occurrence: { endsAt: '2027-01-10T18:00:20Z' } });

    await advanceTime(61_000);

    expect(countUpdates(app)).toBe(0);
  });

  test.each([
    ['a lost connection', 2, NETWORK_ERROR],
    ['a refusal', 1, buildErrorResponse(409, 'location_share_ended', 'No longer sharing')],
  ])('after %s makes %i attempts in a minute', async (name, expectedCount, result) => {
    const app = await renderSharing({ handlers: { [UPDATE_ROUTE]: result } });

    await advanceTime(61_000);

    expect(countUpdates(app)).toBe(expectedCount);
  });

  test('deletes the share and stops when the toggle is switched off', async () => {
    const app = await renderSharing();

    await pressToggle();
    await advanceTime(61_000);

    expect(app.server.getRequests('DELETE /occurrences/{id}/location-share')).toHaveLength(1);
    expect(countUpdates(app)).toBe(0);
  });

  test('stops when the server deletes the share', async () => {
    const app = await renderSharing();

    const event = buildLocationEvent({ removedUserIds: [USER_ID] });
    await app.emitSocketEvent('location.changed', event);
    expect(queryToggle()).not.toBeChecked();

    await advanceTime(61_000);
    expect(countUpdates(app)).toBe(0);
  });

  test('stops at sign-out', async () => {
    const app = await renderSharing({ routeOverrides: { '(app)/subject': SignOutButton } });
    await app.navigate('/subject');

    await pressButton('Sign out');
    await advanceTime(61_000);

    expect(countUpdates(app)).toBe(0);
  });

  test('shows an error when getPosition fails', async () => {
    const app = await renderOccurrence();
    app.adapters.location.getPosition.mockRejectedValue(new Error('Location services are off'));

    await pressToggle();

    expect(screen.getByText(/We couldn’t find your location/)).toBeOnTheScreen();
    expect(queryToggle()).not.toBeChecked();
  });
});

describe('sharers', () => {
  test('shows the distance from the venue and the age', async () => {
    await renderOccurrence({ shares: [buildShare({ updatedAt: '2027-01-10T17:57:00Z' })] });

    expect(screen.getByText('110 m from the venue · 3 min ago')).toBeOnTheScreen();
  });

  test('measures from the user while they share', async () => {
    await renderOccurrence({ shares: [buildShare(), buildOwnShare({ lat: 51.5005 })] });

    expect(screen.getByText('60 m away · just now')).toBeOnTheScreen();
  });

  test('adds a live share to the map', async () => {
    const app = await renderOccurrence();

    await app.emitSocketEvent('location.changed', buildLocationEvent({ shares: [buildShare()] }));

    const titles = screen.getByTestId('map').props.markers.map(({ title }) => title);
    expect(titles).toEqual(['Riverside Park', 'Ana Ruiz']);
  });

  test('puts the age of a stale share on its marker', async () => {
    await renderOccurrence({ shares: [buildShare({ updatedAt: '2027-01-10T17:55:00Z' })] });

    expect(screen.getByTestId('map').props.markers.at(-1).title).toBe('Ana Ruiz · 5 min ago');
  });

  test('ignores a position that arrives out of order', async () => {
    const app = await renderOccurrence({ shares: [buildShare()] });
    const olderShare = buildShare({ lat: 51.6, updatedAt: '2027-01-10T17:59:00Z' });

    await app.emitSocketEvent('location.changed', buildLocationEvent({ shares: [olderShare] }));

    expect(screen.getByText(/^110 m/)).toBeOnTheScreen();
  });

  test('keeps shares out of the persisted cache', async () => {
    await renderOccurrence({ shares: [buildShare({ lat: 51.54321 })] });

    await advanceTime(2000);

    const storedCache = await AsyncStorage.getItem('user:queryCache');
    expect(storedCache).toContain('Riverside Park');
    expect(storedCache).not.toContain('51.54321');
  });

  test('loads the list again after a failure', async () => {
    const listRoute = 'GET /occurrences/{id}/location-shares';
    const refusal = buildErrorResponse(429, 'rate_limited', 'Too many requests');
    const app = await renderOccurrence({ handlers: { [listRoute]: refusal } });
    app.server.on(listRoute, buildPage([buildShare()]));

    await pressButton(/Locations didn’t load/);

    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });
});
