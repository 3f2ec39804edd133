import { Stack } from 'expo-router';
import { useState } from 'react';

import { UnknownCredentialsContext } from './unknown-credentials';

export function AuthLayout() {
  const unknownCredentialsState = useState(null);

  return (
    <UnknownCredentialsContext value={unknownCredentialsState}>
      <Stack screenOptions={{ headerShown: false }} />
    </UnknownCredentialsContext>
  );
}
