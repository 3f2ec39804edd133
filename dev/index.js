import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/create-app';

// `require` evaluates only the chosen list: a browser cannot load the device libraries.
const adapters =
  Platform.OS === 'web' ? require('./preview-adapters') : require('./phone-adapters');

registerRootComponent(createApp(adapters));
