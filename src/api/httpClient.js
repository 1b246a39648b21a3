import axios from 'axios';
import debounce from 'lodash/debounce';
import mapValues from 'lodash/mapValues';
import { ApiError, createResponseError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15000;
/** An upload may take any time, as long as it makes progress this often. */
export const STALL_TIMEOUT_MS = 45000;

function joinArray(value) {
  return Array.isArray(value) ? value.join(',') : value;
}

/** Returns JSON request functions that resolve with the body or reject with an `ApiError`. */
export function createHttpClient(baseURL, getHeaders) {
  async function sendRequest({ headers, isUpload, ...config }) {
    // axios's own `timeout` measures idle time on iOS, not the total duration.
    const controller = new AbortController();
    const restartTimer = debounce(
      () => controller.abort(),
      isUpload ? STALL_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    restartTimer();
    try {
      const response = await axios.request({
        ...config,
        baseURL,
        headers: { ...getHeaders(), ...headers },
        signal: controller.signal,
        onUploadProgress: isUpload ? restartTimer : undefined,
      });
      return response.data;
    } catch (error) {
      if (error.response?.status) {
        throw createResponseError(error.response.status, error.response.data);
      }
      throw new ApiError({
        code: controller.signal.aborted ? 'timeout' : 'unreachable',
        message: error.message,
      });
    } finally {
      restartTimer.cancel();
    }
  }

  /** Posts JSON text as it is; axios's default transform would parse it once more. */
  function postSerialized(url, json, { idempotencyKey, isUpload }) {
    const headers = {
      'Content-Type': 'application/json',
      'Idempotency-Key': idempotencyKey,
    };
    return sendRequest({
      method: 'post',
      url,
      headers,
      data: json,
      transformRequest: [],
      isUpload,
    });
  }

  return {
    get: (url, params) =>
      sendRequest({ method: 'get', url, params: mapValues(params, joinArray) }),
    post: (url, { idempotencyKey, ...body } = {}) =>
      postSerialized(url, JSON.stringify(body), { idempotencyKey }),
    postSerialized,
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    delete: (url, params) => sendRequest({ method: 'delete', url, params }),
  };
}
