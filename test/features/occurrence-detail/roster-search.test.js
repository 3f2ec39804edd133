import { screen } from '@testing-library/react-native';

import { fillField } from '../../support';
import {
  buildMemberEntry,
  pressTab,
  renderOccurrenceScreen,
} from '../occurrences/render-occurrence';

async function openNoReplyList(memberCount) {
  const roster = Array.from({ length: memberCount }, (_, index) => buildMemberEntry(index + 1));
  await renderOccurrenceScreen({ role: 'admin', roster });
  await pressTab(/No reply/);
}

test('finds a member past the collapsed rows', async () => {
  await openNoReplyList(300);

  await fillField('Search this list', '287');

  expect(screen.getAllByText(/^Member \d+$/)).toHaveLength(1);
  expect(screen.getByText('Member 287')).toBeOnTheScreen();
});

test('shows an empty state when no member matches', async () => {
  await openNoReplyList(300);

  await fillField('Search this list', 'Zoe');

  expect(screen.getByText('No one in this list matches “Zoe”')).toBeOnTheScreen();
});

test('offers no search for a list that is shown in full', async () => {
  await openNoReplyList(12);

  expect(screen.queryByLabelText('Search this list')).toBeNull();
});
