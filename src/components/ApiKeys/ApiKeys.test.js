import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createResponseError } from '@/api/ApiError';
import {
  API_KEY_SECRET,
  buildApiKey,
} from '../../../dev/fakeOperations/ingest';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

async function openApiKeys(apiKeys = []) {
  const stores = [
    buildStore(),
    buildStore({ id: 'store-2', name: 'Altstadt' }),
  ];
  const app = await renderApp({ stores, apiKeys });
  await pressControl('Manage', 'tab');
  await pressControl('API keys', 'tab');
  return app;
}

async function createKey() {
  await pressControl('New API key');
  await fillField('Name', 'Registers');
  await pressControl('Harbor Mall', 'checkbox');
  await pressControl('Create key');
}

test('a new key is limited to the chosen stores', async () => {
  const { state } = await openApiKeys();

  await createKey();

  expect(state.apiKeys).toMatchObject([
    { name: 'Registers', storeIds: ['store-1'] },
  ]);
});

test('the secret can be copied', async () => {
  const { services } = await openApiKeys();
  await createKey();

  await pressControl('Copy: API key');

  expect(services.copyText).toHaveBeenCalledWith(API_KEY_SECRET);
});

test('closing an uncopied secret asks first', async () => {
  await openApiKeys();
  await createKey();

  await pressControl('Done');

  expect(screen.getByText('Close without copying the key?')).toBeOnTheScreen();
});

test('a copied secret closes without a question', async () => {
  await openApiKeys();
  await createKey();
  await pressControl('Copy: API key');

  await pressControl('Close');

  expect(screen.queryByText('Your key is ready')).toBeNull();
});

describe('after its dialog closes, the secret', () => {
  beforeEach(async () => {
    await openApiKeys();
    await createKey();
    await pressControl('Copy: API key');
    await pressControl('Done');
  });

  test('is not shown again', async () => {
    await pressControl(/Registers/, 'row');

    expect(screen.queryByText(API_KEY_SECRET)).toBeNull();
  });

  test('is not stored on the device', async () => {
    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys(),
    );
    expect(entries.join()).not.toContain(API_KEY_SECRET);
  });
});

test('a retried create repeats its idempotency key', async () => {
  const { api } = await openApiKeys();
  api.createApiKey.mockRejectedValueOnce(createResponseError(503, {}));
  await createKey();

  await pressControl('Retry');

  const [[first], [retried]] = api.createApiKey.mock.calls;
  expect(retried).toEqual(first);
});

test.each([
  [undefined, 'Never'],
  ['2027-01-09T14:15:00Z', '25 minutes ago'],
])('a last use of %s reads "%s"', async (lastUsedAt, expectedText) => {
  await openApiKeys([buildApiKey({ lastUsedAt })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the ids of all of a key's stores can be copied", async () => {
  const { services } = await openApiKeys([
    buildApiKey({ storeIds: ['store-1', 'store-2'] }),
  ]);
  await pressControl(/Door counters/, 'row');

  await pressControl('Copy all store IDs (2)');

  expect(services.copyText).toHaveBeenCalledWith(
    'store-1 Harbor Mall\nstore-2 Altstadt',
  );
});

test('revoking the last key shows the empty state', async () => {
  await openApiKeys([buildApiKey()]);
  await pressControl(/Door counters/, 'row');

  await pressControl('Revoke key');
  await pressControl('Revoke');

  expect(screen.getByText('No API keys yet')).toBeOnTheScreen();
});

test('a key cannot be revoked offline', async () => {
  await openApiKeys([buildApiKey()]);
  await pressControl(/Door counters/, 'row');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Revoke key' })).toBeDisabled();
});
