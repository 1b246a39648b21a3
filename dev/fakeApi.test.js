import { createApiClient } from '@/api/client';
import { createFakeApi } from './fakeApi';
import { buildStore } from './fakeOperations/stores';
import {
  OPERATIONS_BY_ID,
  validateResponses,
} from './testing/validateResponses';

test('every client operation is in the OpenAPI document', () => {
  const undocumentedNames = Object.keys(createApiClient('')).filter(
    name => !OPERATIONS_BY_ID.has(name),
  );

  expect(undocumentedNames).toEqual([
    'baseURL',
    'getHeaders',
    'getFileUrl',
    'setToken',
    'setLanguage',
  ]);
});

test('a response that breaks its OpenAPI schema is reported', async () => {
  const api = validateResponses(
    createFakeApi({ stores: [buildStore({ name: 7 })] }),
  );
  console.error.mockImplementationOnce(() => {});

  await api.getStoreDirectory();

  expect(console.error).toHaveBeenCalledWith(
    'getStoreDirectory: response/items/0/name must be string',
  );
});
