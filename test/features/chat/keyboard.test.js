import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { settleApp } from '../../support';
import { buildMessage, renderChat } from './builders';

const { scrollToEnd } = ScrollView.prototype;
const isScrollView = ({ type }) => type === 'RCTScrollView';

async function resizeList(height) {
  await fireEvent(screen.getByTestId('message-list'), 'layout', {
    nativeEvent: { layout: { height } },
  });
  await settleApp();
}

beforeEach(async () => {
  await renderChat({ messages: [buildMessage()] });
  await resizeList(600);
  scrollToEnd.mockClear();
});

test('the newest message stays visible when the keyboard opens', async () => {
  await resizeList(280);

  expect(scrollToEnd).toHaveBeenCalledWith({ animated: false });
});

test('the keyboard does not scroll a reader away from older messages', async () => {
  const [scrollView] = screen.getByTestId('message-list').queryAll(isScrollView);
  await fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 390, height: 5000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });

  await resizeList(280);

  expect(scrollToEnd).not.toHaveBeenCalledWith({ animated: false });
});
