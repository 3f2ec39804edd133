import { AxiosError } from 'axios';

import { matchesPath, validateRequest, validateResponse } from '../openapi';

class ErrorResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A handler result: the server refuses the request. */
export const buildErrorResponse = (status, code, message, fieldErrors = {}) =>
  new ErrorResponse(status, { error: { code, message, fieldErrors } });

/** A handler result: the request's idempotency key has succeeded with another body. */
export const buildAlreadySavedResponse = (firstResult) =>
  new ErrorResponse(409, {
    error: { code: 'already_saved', message: 'This was already saved', fieldErrors: {} },
    firstResult,
  });

/** A handler result: the edit would overwrite `conflictingFields` of `currentValues`. */
export const buildEditConflictResponse = (currentValues, conflictingFields) =>
  new ErrorResponse(409, {
    error: { code: 'edit_conflict', message: 'This was changed', fieldErrors: {} },
    currentValues,
    conflictingFields,
  });

/** A handler that returns `results` one after another, and then repeats the last. */
export const respondInOrder =
  (...results) =>
  () =>
    results.length > 1 ? results.shift() : results[0];

/** A handler result: the app is too old for the server. */
export const buildUpdateRequiredResponse = (storeUrls = { ios: null, android: null }) =>
  new ErrorResponse(426, {
    error: { code: 'update_required', message: 'Update Regulars to carry on', fieldErrors: {} },
    storeUrls,
  });

/** A handler result: the request gets no response. */
export const NETWORK_ERROR = Symbol('NETWORK_ERROR');

/** Answers the app's HTTP requests, and checks both directions against openapi.json. */
export class FakeServer {
  handlers = [];
  requests = [];
  /** Mismatches with openapi.json. Any of them fails the test. */
  contractErrors = [];

  /**
   * Sets the result of `route`, such as 'GET /groups/{id}'. The latest matching handler is used.
   * `handler` is a result, or a function of the request that returns or resolves with one.
   */
  on(route, handler) {
    this.handlers.unshift({ route, handler });
  }

  /** Returns the `{ method, path, params, body, headers }` received so far for `route`. */
  getRequests(route) {
    return this.requests.filter(({ method, path }) => matchesPath(route, `${method} ${path}`));
  }

  /** Returns the distinct `Idempotency-Key` headers received so far for `route`. */
  listIdempotencyKeys(route) {
    return [...new Set(this.getRequests(route).map(({ headers }) => headers['Idempotency-Key']))];
  }

  /** The axios adapter. A request without a handler gets a 404. */
  handleRequest = async (config) => {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    this.requests.push(request);
    const result = await this.runHandler(request);

    if (result === NETWORK_ERROR) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (result instanceof ErrorResponse) {
      const response = { status: result.status, data: result.body, config };
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
    }
    const status = this.checkContract(request, result);
    return { status, data: JSON.stringify(result), headers: {}, config };
  };

  runHandler(request) {
    const route = `${request.method} ${request.path}`;
    const match = this.handlers.find((candidate) => matchesPath(candidate.route, route));
    if (!match) return buildErrorResponse(404, 'not_found', `No handler for ${route}`);
    return typeof match.handler === 'function' ? match.handler(request) : match.handler;
  }

  checkContract(request, responseBody) {
    try {
      validateRequest(request);
      return validateResponse(request, responseBody);
    } catch (error) {
      this.contractErrors.push(error.message);
      throw error;
    }
  }
}
