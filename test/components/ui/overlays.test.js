import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet, Button, Sheet, showToast, useConfirm } from '../../../src/components/ui';
import { pressButton, renderInApp } from '../../support';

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

test.each([
  ['Remove', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  await renderInApp(<ConfirmButton onResult={onResult} />);
  await pressButton('Ask');

  await pressButton(buttonName);

  expect(onResult.mock.calls).toEqual([[expected]]);
});

test('confirm works over an open sheet', async () => {
  const onResult = jest.fn();
  await renderInApp(<Sheet visible footer={<ConfirmButton onResult={onResult} />} />);
  await pressButton('Ask');

  await pressButton('Remove');

  expect(onResult).toHaveBeenCalledWith(true);
});

test('a menu action can open a confirm dialog', async () => {
  await renderInApp(<ConfirmingMenu />);

  await pressButton('Remove member');

  expect(screen.getByRole('heading', { name: 'Remove Ana?' })).toBeOnTheScreen();
});

test('closing a menu runs no action', async () => {
  await renderInApp(<ConfirmingMenu />);

  await pressButton('Close');

  expect(screen.queryByText('Remove Ana?')).not.toBeOnTheScreen();
});

test('a toast stays visible after its sheet closes', async () => {
  await renderInApp(<SavingSheet />);

  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

describe('a sheet whose screen is covered by a link', () => {
  async function renderCoveredSheet(sheetProps) {
    const app = await renderInApp(<Sheet visible title="Your note" {...sheetProps} />);
    await app.navigate('/join');
    return app;
  }

  test('is dismissed', async () => {
    await renderCoveredSheet();

    expect(screen.queryByText('Your note', { includeHiddenElements: true })).toBeNull();
  });

  test('does not count as closed', async () => {
    const onClosed = jest.fn();

    await renderCoveredSheet({ onClosed });

    expect(onClosed).not.toHaveBeenCalled();
  });

  test('returns with its screen', async () => {
    const app = await renderCoveredSheet();

    await app.goBack();

    expect(screen.getByRole('heading', { name: 'Your note' })).toBeOnTheScreen();
  });
});
