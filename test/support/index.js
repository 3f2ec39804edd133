export * from './builders';
export { buildErrorResponse, buildUpdateRequiredResponse, NETWORK_ERROR } from './fakes/server';
export { fillField, pressButton } from './interactions';
export { validateSchema } from './openapi';
export { advanceTime, renderApp, renderInApp, settleApp } from './render-app';
