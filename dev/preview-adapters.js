import './inverted-list';
import './preview.css';

// Each export replaces the adapter of the same name in the browser preview.
export { clipboard } from '../src/adapters/clipboard';
export { fakeBilling as billing } from './fakes/billing';
export { fakeDateTimePicker as dateTimePicker } from './fakes/date-time-picker';
export { fakeDocumentPicker as documentPicker } from './fakes/document-picker';
export { fakeHaptics as haptics } from './fakes/haptics';
export { fakeImagePicker as imagePicker } from './fakes/image-picker';
export { fakeLocation as location } from './fakes/location';
export { fakeMap as map } from './fakes/map';
export { fakeNetwork as network } from './fakes/network';
export { fakePreviewNotifications as notifications } from './fakes/preview-notifications';
export { fakeSecureStore as secureStore } from './fakes/secure-store';
export { fakeSharing as sharing } from './fakes/sharing';
export { fakeSocketAuthentication as socketAuthentication } from './fakes/socket-authentication';
