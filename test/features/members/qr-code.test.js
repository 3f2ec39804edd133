import { render, screen } from '@testing-library/react-native';

import { QrCode } from '../../../src/features/members/components/QrCode';

test('starts with the top edge of a finder pattern, inside the quiet zone', async () => {
  await render(<QrCode value="https://regulars.test/join/K7MQ4TXD" label="QR code" />);

  const [path] = screen.getByRole('img').queryAll(({ type }) => type === 'RNSVGPath');

  const topEdge = [4, 5, 6, 7, 8, 9, 10].map((x) => `M${x} 4h1v1h-1z`).join('');
  expect(path.props.d.slice(0, topEdge.length)).toBe(topEdge);
});
