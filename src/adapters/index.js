// Each export is one adapter of a phone. Screens get them from `useAdapters()`.
export { haptics } from './haptics';
export { network } from './network';
export { secureStore } from './secure-store';
export { socketAuthentication } from './socket-authentication';
