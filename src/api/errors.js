import { i18n } from '../i18n';

// Timeout, outdated app and rate limit. A request refused with 426 succeeds after an update.
const TRANSIENT_STATUSES = [408, 426, 429];

/**
 * A failed request. `message` is text for the user, `status` is null without a response, and
 * `details` holds the members of the response body other than `error`.
 */
export class ApiError extends Error {
  constructor({ code, message, fieldErrors, details = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
    this.details = details;
    this.status = status;
  }

  /** True when the request was neither accepted nor refused, so that a retry may succeed. */
  get isTransient() {
    return this.status === null || this.status >= 500 || TRANSIENT_STATUSES.includes(this.status);
  }
}

export const createOfflineError = () =>
  new ApiError({ code: 'offline', message: i18n.t('app:errors.offline') });

export const createUnreachableError = (messageKey = 'app:errors.unreachable') =>
  new ApiError({ code: 'unreachable', message: i18n.t(messageKey) });

const isWriteRequest = ({ method, url }) => method !== 'get' && !url.endsWith('/preview');

/** Converts an axios error. A response without our error body came from a proxy, not the server. */
export function createApiError({ config, response }) {
  if (response?.data?.error?.code) {
    const { error, ...details } = response.data;
    return new ApiError({ ...error, details, status: response.status });
  }
  if (response?.status === 413) {
    return new ApiError({ code: 'too_large', message: i18n.t('app:errors.tooLarge'), status: 413 });
  }
  // The server may have committed a write whose response was lost.
  return isWriteRequest(config)
    ? createUnreachableError('app:errors.unconfirmed')
    : createUnreachableError();
}

/** Returns text for the user about any thrown value. */
export const getErrorMessage = (error) =>
  error instanceof ApiError ? error.message : i18n.t('app:errors.unexpected');

/**
 * Shows `error` on a react-hook-form `form`: under each field that it names, or else as
 * `formState.errors.root.server`, which the next submit clears.
 */
export function setFormErrors(form, error) {
  const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0) {
    form.setError('root.server', { type: 'server', message: getErrorMessage(error) });
  }
}
