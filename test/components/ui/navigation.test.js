import { screen, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { Button, OverlayProvider, ScreenHeader, useDiscardGuard } from '../../../src/components/ui';
import '../../../src/i18n';

function Layout() {
  return (
    <OverlayProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </OverlayProvider>
  );
}

function DirtyForm() {
  const allowLeave = useDiscardGuard(true);

  function save() {
    allowLeave();
    router.back();
  }

  return <ScreenHeader title="New series" actions={<Button label="Save" onPress={save} />} />;
}

const ROUTES = {
  _layout: Layout,
  index: () => <Button label="Open form" onPress={() => router.push('/form')} />,
  form: DirtyForm,
  detail: () => <ScreenHeader title="Detail" />,
};

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function openDirtyForm() {
  await renderRouter(ROUTES);
  await pressButton('Open form');
}

test('Back after a cold deep link opens the first screen', async () => {
  await renderRouter(ROUTES, { initialUrl: '/detail' });

  await pressButton('Back');

  expect(screen.getByText('Open form')).toBeOnTheScreen();
});

test('Keep editing stays on a dirty form', async () => {
  await openDirtyForm();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByText('New series')).toBeOnTheScreen();
});

test('Discard leaves a dirty form', async () => {
  await openDirtyForm();
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByText('New series')).not.toBeOnTheScreen();
});

test('a saved form closes without a confirmation', async () => {
  await openDirtyForm();

  await pressButton('Save');

  expect(screen.queryByText('New series')).not.toBeOnTheScreen();
});
