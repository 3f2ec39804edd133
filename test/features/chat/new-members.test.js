import { screen } from '@testing-library/react-native';

import { buildMessage, renderChat } from './builders';

test.each([
  [1, 'Dee joined'],
  [2, 'Dee and Cal joined'],
  [3, 'Dee, Cal and Ben joined'],
  [300, 'Dee, Cal and 298 others joined'],
])('announces %i new members in one line', async (count, expectedText) => {
  const newMembers = { count, displayNames: ['Dee', 'Cal', 'Ben'].slice(0, count) };

  await renderChat({
    messages: [buildMessage({ kind: 'status', sender: null, text: '', newMembers })],
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
