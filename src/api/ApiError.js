/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor({ status = 0, code, message = code, fields, retryAfterSec }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterSec = retryAfterSec;
  }
}

/** Converts an error response. A proxy's response has no JSON body, hence the default code. */
export function createResponseError(status, body) {
  const { code = 'internalError', message, fields, retryAfterSec } = body ?? {};
  return new ApiError({ status, code, message, fields, retryAfterSec });
}

/** Whether the same request can succeed later: a 5xx, a timeout or an unreachable server. */
export function isTransientError({ status, code }) {
  return status >= 500 || code === 'timeout' || code === 'unreachable';
}
