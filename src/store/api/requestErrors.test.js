import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ApiError, createResponseError } from '@/api/ApiError';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

const stores = [buildStore()];

async function refetchQueries() {
  await setOffline(true);
  await setOffline(false);
}

async function submitNewStore() {
  await pressControl('Add store');
  await fillField('Store name', 'Altstadt');
  await pressControl('Create store');
}

describe('a failed refresh', () => {
  async function failRefresh() {
    const app = await renderApp({ stores });
    app.api.listStores.mockRejectedValueOnce(createResponseError(500));
    app.api.getStoreDirectory.mockRejectedValueOnce(createResponseError(500));
    await refetchQueries();
    return app;
  }

  test('keeps the view', async () => {
    await failRefresh();

    expect(screen.getByText('Harbor Mall')).toBeOnTheScreen();
  });

  test('shows one Retry that repeats every failed request', async () => {
    const { api } = await failRefresh();
    api.listStores.mockClear();
    api.getStoreDirectory.mockClear();

    await pressControl('Retry');

    expect(api.listStores).toHaveBeenCalledTimes(1);
    expect(api.getStoreDirectory).toHaveBeenCalledTimes(1);
  });

  test('withdraws its toast when the device turns out to be offline', async () => {
    await failRefresh();

    await setOffline(true);

    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('withdraws its toast once a later refresh succeeds', async () => {
    await failRefresh();

    await refetchQueries();

    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });
});

describe('a create that times out', () => {
  async function timeOutCreate() {
    const app = await renderApp({ stores });
    app.api.createStore.mockRejectedValueOnce(
      new ApiError({ code: 'timeout' }),
    );
    await submitNewStore();
    return app;
  }

  test('keeps what was typed', async () => {
    await timeOutCreate();

    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Altstadt');
  });

  test('is retried with the same idempotency key', async () => {
    const { api } = await timeOutCreate();

    await pressControl('Retry');

    const keys = api.createStore.mock.calls.map(
      ([params]) => params.idempotencyKey,
    );
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

test('a save shows while another request is pending', async () => {
  await renderApp({
    stores,
    responses: { getAccount: () => new Promise(() => {}) },
  });

  await submitNewStore();

  expect(screen.getByText('Altstadt')).toBeOnTheScreen();
});

describe('a 401', () => {
  async function expireSession() {
    const app = await renderApp({ stores });
    app.api.listStores.mockRejectedValue(
      createResponseError(401, { code: 'sessionExpired' }),
    );
    await refetchQueries();
    return app;
  }

  test('signs out and says why', async () => {
    await expireSession();

    expect(
      screen.getByText('Your session has expired. Please sign in again.'),
    ).toBeOnTheScreen();
  });

  test('deletes the session from the keychain', async () => {
    const { services } = await expireSession();

    expect(await services.keychain.readSession()).toBeNull();
  });

  test('clears the cached responses', async () => {
    await expireSession();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

test('a 403 refreshes the member and hides the feature', async () => {
  const { api, state } = await renderApp({ stores });
  state.member = buildMember({ role: 'analyst', storeIds: ['store-1'] });
  api.createStore.mockRejectedValue(
    createResponseError(403, { code: 'forbidden' }),
  );

  await submitNewStore();

  expect(screen.getByText('Harbor Mall')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Add store|Create store/ }),
  ).not.toBeOnTheScreen();
});

test('a change of access removes the lost store from the cache', async () => {
  const { state } = await renderApp({
    stores,
    member: buildMember({ role: 'analyst', storeIds: ['store-1'] }),
  });
  await pressControl(/Harbor Mall/);
  Object.assign(state, {
    stores: [],
    member: buildMember({ role: 'analyst' }),
  });

  await refetchQueries();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries.join()).not.toContain('store-1');
});

test('a render error offers a way back', async () => {
  console.error.mockImplementation(() => {});
  const { api } = await renderApp({ stores });
  api.getDashboard.mockResolvedValueOnce({ hasData: true });
  await pressControl(/Harbor Mall/);

  await pressControl('Back to the start');

  expect(screen.getByRole('button', { name: 'Add store' })).toBeOnTheScreen();
});
