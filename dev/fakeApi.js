import cloneDeep from 'lodash/cloneDeep';
import mapValues from 'lodash/mapValues';
import { createResponseError } from '@/api/ApiError';
import { createApiClient } from '@/api/client';
import { createAccountOperations } from './fakeOperations/accounts';
import { createAnalyticsOperations } from './fakeOperations/analytics';
import { createAreaOperations } from './fakeOperations/areas';
import { createClipOperations, getSampleFileUrl } from './fakeOperations/clips';
import { createEventOperations } from './fakeOperations/events';
import { createImportOperations } from './fakeOperations/imports';
import { createIngestOperations } from './fakeOperations/ingest';
import { createRecommendationOperations } from './fakeOperations/recommendations';
import { createMemberOperations } from './fakeOperations/members';
import { createStoreOperations } from './fakeOperations/stores';
import { createTransactionOperations } from './fakeOperations/transactions';

/**
 * An in-memory API with the client's interface, for Jest. `state` holds the entities, and a
 * test may read or change it. The fake computes no metric: `responses` maps an operation to the
 * response that it returns, or to a function of its parameters, which can also throw.
 */
export function createFakeApi(state, responses = {}) {
  const { baseURL, getHeaders, setLanguage, setToken, ...clientOperations } =
    createApiClient('https://api.test');
  const operations = {
    ...createAccountOperations(state),
    ...createAnalyticsOperations(state),
    ...createAreaOperations(state),
    ...createClipOperations(state),
    ...createEventOperations(state),
    ...createImportOperations(state),
    ...createIngestOperations(state),
    ...createRecommendationOperations(state),
    ...createMemberOperations(state),
    ...createStoreOperations(state),
    ...createTransactionOperations(state),
  };

  async function runOperation(name, params) {
    const response = responses[name] ?? operations[name];
    if (response === undefined) {
      throw createResponseError(501, {
        message: `responses.${name} is not set`,
      });
    }
    // Redux freezes what it stores, so each response is a copy.
    return cloneDeep(
      typeof response === 'function' ? await response(params) : response,
    );
  }

  return {
    ...mapValues(
      clientOperations,
      (_operation, name) => params => runOperation(name, params),
    ),
    baseURL,
    getFileUrl: fileId => getSampleFileUrl(state, fileId),
    getHeaders,
    setLanguage,
    setToken,
  };
}
