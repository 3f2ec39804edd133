// A phone runs the real adapters. An export below the first replaces the adapter of its name.
/* eslint-disable import/export -- A named export takes precedence over `export *`. */
export * from '../src/adapters';
export { fakeBilling as billing } from './fakes/billing';
export { fakePhoneNotifications as notifications } from './fakes/phone-notifications';
