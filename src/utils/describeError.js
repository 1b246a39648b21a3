/** Returns the localised text of an API error's code. */
export function describeError(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown']);
}
