export * from './builders';
export { buildErrorResponse, NETWORK_ERROR } from './fakes/server';
export { validateSchema } from './openapi';
export { advanceTime, renderApp } from './render-app';
