export * from './builders';
export {
  buildAlreadySavedResponse,
  buildEditConflictResponse,
  buildErrorResponse,
  buildUpdateRequiredResponse,
  NETWORK_ERROR,
  respondInOrder,
} from './fakes/server';
export { fillField, pressButton } from './interactions';
export { validateSchema } from './openapi';
export { advanceTime, renderApp, renderInApp, settleApp } from './render-app';
