import { screen, userEvent } from '@testing-library/react-native';

import { settleApp } from './render-app';

/** Presses the button with the accessible `name`, and lets the resulting requests finish. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await settleApp();
}

/** Replaces the text of the field with the accessible `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
