import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import {
  ActionSheet,
  Button,
  OverlayProvider,
  Sheet,
  showToast,
  useConfirm,
} from '../../../src/components/ui';
import '../../../src/i18n';

const CONFIRM_OPTIONS = { title: 'Remove Ana?', confirmLabel: 'Remove' };

function ConfirmButton({ onResult }) {
  const confirm = useConfirm();
  return <Button label="Ask" onPress={() => confirm(CONFIRM_OPTIONS).then(onResult)} />;
}

function SavingSheet() {
  const [isVisible, setIsVisible] = useState(true);

  function save() {
    showToast('Saved');
    setIsVisible(false);
  }

  return <Sheet visible={isVisible} footer={<Button label="Save" onPress={save} />} />;
}

function ConfirmingMenu() {
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: 'Remove member', onPress: () => confirm(CONFIRM_OPTIONS) }];
  return <ActionSheet visible={isVisible} onClose={() => setIsVisible(false)} actions={actions} />;
}

function renderWithOverlays(element) {
  return render(element, { wrapper: OverlayProvider });
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Remove', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  await renderWithOverlays(<ConfirmButton onResult={onResult} />);
  await pressButton('Ask');

  await pressButton(buttonName);

  expect(onResult.mock.calls).toEqual([[expected]]);
});

test('confirm works over an open sheet', async () => {
  const onResult = jest.fn();
  await renderWithOverlays(<Sheet visible footer={<ConfirmButton onResult={onResult} />} />);
  await pressButton('Ask');

  await pressButton('Remove');

  expect(onResult).toHaveBeenCalledWith(true);
});

test('a menu action can open a confirm dialog', async () => {
  await renderWithOverlays(<ConfirmingMenu />);

  await pressButton('Remove member');

  expect(screen.getByRole('heading', { name: 'Remove Ana?' })).toBeOnTheScreen();
});

test('closing a menu runs no action', async () => {
  await renderWithOverlays(<ConfirmingMenu />);

  await pressButton('Close');

  expect(screen.queryByText('Remove Ana?')).not.toBeOnTheScreen();
});

test('a toast stays visible after its sheet closes', async () => {
  await renderWithOverlays(<SavingSheet />);

  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
