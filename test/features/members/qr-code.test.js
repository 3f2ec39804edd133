import { render, screen } from '@testing-library/react-native';

import { QrCode } from '../../../src/features/members/components/QrCode';

test('starts with the top edge of a finder pattern, inside the quiet zone', async () => {
  await render(<QrCode value="https://regulars.test/join/K7MQ4TXD" label="QR code" />);

  const [firstRun] = screen.getByRole('img').children;

  const moduleSize = firstRun.props.style.height;
  expect(firstRun).toHaveStyle({
    left: 4 * moduleSize,
    top: 4 * moduleSize,
    width: 7 * moduleSize,
  });
});
