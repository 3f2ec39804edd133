import { buildErrorResponse, buildGroupDetail, GROUP_ID, renderApp } from '../../support';

export const GROUP_PATH = `/groups/${GROUP_ID}`;

export const PREMIUM_REQUIRED = buildErrorResponse(
  403,
  'premium_required',
  'The free plan includes one group.',
);

/** Opens the Group screen, or the route at `subpath` below it. */
export const renderGroup = (groupFields, { subpath = '', handlers, ...options } = {}) =>
  renderApp({
    route: `${GROUP_PATH}${subpath}`,
    handlers: { 'GET /groups/{id}': buildGroupDetail(groupFields), ...handlers },
    ...options,
  });
