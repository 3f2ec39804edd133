import { registerRootComponent } from 'expo';

import * as deviceAdapters from './src/adapters';
import { createApp } from './src/create-app';

registerRootComponent(createApp(deviceAdapters));
