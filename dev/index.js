import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/createApp';

// `require` evaluates only the chosen list: a browser cannot load the device libraries.
const adapters = Platform.OS === 'web' ? require('./previewAdapters') : require('./phoneAdapters');

registerRootComponent(createApp(adapters));
