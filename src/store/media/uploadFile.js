import debounce from 'lodash/debounce';
import { ApiError, createResponseError } from '@/api/ApiError';
import { STALL_TIMEOUT_MS } from '@/api/httpClient';
import { api } from '../api/api';

export const MAX_FILE_BYTES_BY_KIND = {
  floorPlan: 20_000_000,
  clip: 500_000_000,
};

const ACCESS_STATUSES = [401, 403, 404];

export function isFileTooLarge(kind, file) {
  return file.size > MAX_FILE_BYTES_BY_KIND[kind];
}

/** Calls `uploads.sendFile`, and rejects with an `ApiError` unless a response arrives. */
async function sendWithStallTimeout(
  uploads,
  { signal, onProgress, ...request },
) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const restartStallTimer = debounce(abortRequest, STALL_TIMEOUT_MS);
  const createTransportError = () =>
    new ApiError({
      code: controller.signal.aborted ? 'timeout' : 'unreachable',
    });
  signal.addEventListener('abort', abortRequest);
  restartStallTimer();

  const response = await uploads
    .sendFile({
      ...request,
      signal: controller.signal,
      onProgress(fraction) {
        restartStallTimer();
        onProgress(fraction);
      },
    })
    .catch(error => {
      throw error instanceof ApiError ? error : createTransportError();
    })
    .finally(restartStallTimer.cancel);
  if (!response.status) {
    throw createTransportError();
  }
  return response;
}

/** A thunk that resolves with the stored file's id, or rejects with an `ApiError`. */
export function uploadFile({ kind, storeId, ...request }) {
  return async (dispatch, _getState, { services: { apiClient, uploads } }) => {
    const sizeError = new ApiError({ status: 413, code: `${kind}TooLarge` });
    if (isFileTooLarge(kind, request.file)) {
      throw sizeError;
    }
    const { status, body } = await sendWithStallTimeout(uploads, {
      ...request,
      url: `${apiClient.baseURL}/files`,
      headers: apiClient.getHeaders(),
      fields: { kind, storeId },
    });
    if (status === 201) {
      return body.fileId;
    }
    if (ACCESS_STATUSES.includes(status)) {
      // The base query then ends the session or applies the changed access.
      dispatch(api.util.invalidateTags(['Account']));
    }
    throw status === 413 ? sizeError : createResponseError(status, body);
  };
}
