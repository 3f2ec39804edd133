import { fillField, pressButton } from '../../support';

export async function signIn() {
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}
