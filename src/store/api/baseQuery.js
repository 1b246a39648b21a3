import { selectIsOffline } from '../network/networkSlice';
import {
  selectAccessKey,
  selectMember,
  selectToken,
  sessionEnded,
} from '../session/sessionSlice';

async function sendRequest(
  { operation, params },
  { dispatch, extra, getState },
) {
  if (selectIsOffline(getState())) {
    return { error: { status: 0, code: 'offline' } };
  }
  const token = selectToken(getState());
  try {
    return {
      data: (await extra.services.apiClient[operation](params)) ?? null,
    };
  } catch (error) {
    const { status, code, message, fields, retryAfterSec } = error;
    // A 401 on Sign-in has no token, and one for an earlier session has another.
    if (status === 401 && token && token === selectToken(getState())) {
      dispatch(sessionEnded({ reason: code }));
    }
    return { error: { status, code, message, fields, retryAfterSec } };
  }
}

async function sendCachedRequest(request, context) {
  const { extra, getState, queryCacheKey } = context;
  const memberId = selectMember(getState())?.id;
  const accessKey = selectAccessKey(getState());

  const hasDataInMemory = Boolean(getState().api.queries[queryCacheKey]?.data);
  const cachedData = hasDataInMemory
    ? null
    : await extra.responseCache.read(memberId, queryCacheKey);
  if (cachedData) {
    // `requestListeners` refetches a result that is marked `isFromCache`.
    return { data: cachedData, meta: { isFromCache: true } };
  }

  const result = await sendRequest(request, context);
  if (result.error) {
    if (result.error.status === 403 || result.error.status === 404) {
      extra.responseCache.remove(memberId, queryCacheKey);
    }
    return result;
  }
  const data = { ...result.data, fetchedAt: Date.now() };
  // A sign-out or a change of access during the request has cleared the cache.
  if (accessKey === selectAccessKey(getState())) {
    extra.responseCache.write(memberId, queryCacheKey, data);
  }
  return { data };
}

export function baseQuery(request, context, { isCached = false } = {}) {
  // The pages of a list share one cache key, which holds the first page.
  return isCached && !request.params?.cursor
    ? sendCachedRequest(request, context)
    : sendRequest(request, context);
}
