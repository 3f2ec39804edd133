import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LinkedText } from '../../../src/components/ui';
import {
  buildMemberEntry,
  renderOccurrenceScreen,
} from '../../features/occurrences/render-occurrence';
import { buildGroupDetail, GROUP_ID, renderApp, renderInApp, settleApp } from '../../support';

const TEXT = 'Book at example.com/pitch';

const pressLink = () => userEvent.press(screen.getByRole('link', { name: 'example.com/pitch' }));

const renderGroup = (fields) =>
  renderApp({
    route: `/groups/${GROUP_ID}`,
    handlers: { 'GET /groups/{id}': buildGroupDetail(fields) },
  });

test.each([
  ['a group description', () => renderGroup({ description: TEXT })],
  ['an occurrence note', () => renderOccurrenceScreen({ note: TEXT })],
  ['arrival notes', () => renderOccurrenceScreen({ arrivalNotes: TEXT })],
  ['a cancel reason', () => renderOccurrenceScreen({ status: 'cancelled', cancelReason: TEXT })],
  [
    'an RSVP note',
    () => renderOccurrenceScreen({ roster: [buildMemberEntry(2, { answer: 'in', note: TEXT })] }),
  ],
])('a link in %s opens', async (_, renderScreen) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
  await renderScreen();

  await pressLink();

  expect(openUrl).toHaveBeenCalledWith('https://example.com/pitch');
});

test('a link that no app can open shows an error', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
  await renderInApp(<LinkedText>{TEXT}</LinkedText>);

  await pressLink();
  await settleApp();

  expect(screen.getByText('No app on this phone can open that link')).toBeOnTheScreen();
});
