import { SCHEMAS } from '../../../dev/testing/validateResponses';
import { MAX_FILE_BYTES_BY_KIND } from './uploadFile';

test('the size limits match the OpenAPI document', () => {
  expect(MAX_FILE_BYTES_BY_KIND).toEqual(SCHEMAS.FileKind['x-max-file-bytes']);
});
