/** Returns the localised text of an API error's code. */
export function describeError(t, { code, status, retryAfterSec = 60 }) {
  // A reverse proxy's 429 has neither a code nor a retry time.
  if (status === 429) {
    return t('errors.rateLimited', { count: Math.ceil(retryAfterSec / 60) });
  }
  return t([`errors.${code}`, 'errors.unknown']);
}
