export { SignedInLayout as default } from '../../src/features/navigation/SignedInLayout';

// A screen opened by a link gets the tabs beneath it, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
