import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/create-app';
import { PushBanner } from './push/PushBanner';
import { PushRelay } from './push/PushRelay';

const isPreview = Platform.OS === 'web';

// `require` evaluates only the chosen list: a browser cannot load the device libraries.
const adapters = isPreview ? require('./preview-adapters') : require('./phone-adapters');

const overlay = (
  <>
    <PushRelay />
    {isPreview && <PushBanner />}
  </>
);

registerRootComponent(createApp(adapters, { overlay }));
