// Each export is one adapter of a phone. Screens get them from `useAdapters()`.
export { unavailableBilling as billing } from './billing';
export { clipboard } from './clipboard';
export { dateTimePicker } from './date-time-picker';
export { documentPicker } from './document-picker';
export { haptics } from './haptics';
export { imagePicker } from './image-picker';
export { location } from './location';
export { map } from './map';
export { network } from './network';
export { notifications } from './notifications';
export { secureStore } from './secure-store';
export { sharing } from './sharing';
export { socketAuthentication } from './socket-authentication';
