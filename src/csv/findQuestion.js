import { findMissingField } from './fields';

/**
 * Returns what the user must decide before the rows can be converted, or null.
 * @param {import('./convertRows').Mapping} mapping
 * @param {import('./detectFormats').Detection[]} detections
 */
export function findQuestion({ kind, fields, formats }, detections) {
  const field = findMissingField(kind, fields);
  if (field) {
    return { code: 'missingField', field };
  }
  const detection = detections.find(({ columnIndex }) => !formats[columnIndex]);
  if (!detection) {
    return null;
  }
  const { category, columnIndex, candidates, example } = detection;
  const code = category === 'date' ? 'ambiguousDate' : 'ambiguousNumber';
  return { code, columnIndex, candidates, example };
}
