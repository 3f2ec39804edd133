import { socketAuthentication } from '../../src/adapters/socket-authentication';
import { createMemoryBilling } from './fakes/billing';
import { fakeDateTimePicker } from './fakes/date-time-picker';
import { createFakeDocumentPicker } from './fakes/document-picker';
import { createFakeImagePicker } from './fakes/image-picker';
import { createFakeLocation } from './fakes/location';
import { createFakeMap } from './fakes/map';
import { createFakeNetwork } from './fakes/network';
import { createMemoryNotifications } from './fakes/notifications';
import { createFakeSecureStore } from './fakes/secure-store';

/** Returns a fresh set of the adapters that `renderApp` passes to the app. */
export const createTestAdapters = () => ({
  billing: createMemoryBilling(),
  clipboard: { copyText: jest.fn(async () => true) },
  dateTimePicker: fakeDateTimePicker,
  documentPicker: createFakeDocumentPicker(),
  haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
  imagePicker: createFakeImagePicker(),
  location: createFakeLocation(),
  map: createFakeMap(),
  network: createFakeNetwork(),
  notifications: createMemoryNotifications(),
  secureStore: createFakeSecureStore(),
  sharing: { shareText: jest.fn(async () => true), shareFile: jest.fn(async () => {}) },
  socketAuthentication,
});
