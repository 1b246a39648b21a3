import { act, screen } from '@testing-library/react-native';
import { createResponseError } from '@/api/ApiError';
import { buildStore, buildTotals } from '../../dev/fakeOperations/stores';
import {
  flushUpdates,
  pressControl,
  renderApp,
  setAppState,
  setOffline,
  TODAY,
} from '../../dev/testing/renderApp';

async function renderConnectedApp() {
  const app = await renderApp({ stores: [buildStore()] });
  const getSocket = () =>
    app.services.createWebSocket.mock.results.at(-1).value;
  async function receiveMessage(message) {
    act(() => getSocket().receiveMessage(message));
    await flushUpdates(20);
  }
  await receiveMessage({ type: 'ready' });
  return {
    ...app,
    getSocket,
    receiveMessage,
    announceChange: storeId =>
      receiveMessage({ type: 'storeChanged', storeId }),
  };
}

test('"Live" shows while connected', async () => {
  await renderConnectedApp();

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('"Live" is hidden after a disconnect', async () => {
  const { getSocket } = await renderConnectedApp();

  act(() => getSocket().onclose({ code: 1006 }));

  expect(screen.queryByText('Live')).toBeNull();
});

test('a burst of changes refreshes the store list at its start and once after it', async () => {
  const { api, announceChange } = await renderConnectedApp();
  api.listStores.mockClear();

  for (let index = 0; index < 30; index++) {
    await announceChange(`store-${index}`);
  }
  await flushUpdates(12000);

  expect(api.listStores).toHaveBeenCalledTimes(2);
});

test("during a burst, a dashboard follows its own store's changes", async () => {
  const { state, announceChange } = await renderConnectedApp();
  await pressControl(/Harbor Mall/);
  await announceChange('store-2');
  state.dashboardsByDate = {
    [TODAY]: { totals: buildTotals({ traffic: 412 }) },
  };

  await announceChange('store-1');
  await flushUpdates(800);

  expect(screen.getByText('412')).toBeOnTheScreen();
});

describe('a hidden screen', () => {
  async function changeWhileHidden() {
    const app = await renderConnectedApp();
    await pressControl('Events', 'tab');
    app.api.listStores.mockClear();
    await app.announceChange('store-1');
    return app;
  }

  test('does not refetch after a change', async () => {
    const { api } = await changeWhileHidden();

    expect(api.listStores).not.toHaveBeenCalled();
  });

  test('refetches when it is shown again', async () => {
    const { api } = await changeWhileHidden();

    await pressControl('Stores', 'tab');

    expect(api.listStores).toHaveBeenCalledTimes(1);
  });
});

test('a reconnect refreshes what may have been missed', async () => {
  const { api, getSocket, receiveMessage } = await renderConnectedApp();
  act(() => getSocket().onclose({ code: 1006 }));
  await flushUpdates(1000);
  api.listStores.mockClear();

  await receiveMessage({ type: 'ready' });

  expect(api.listStores).toHaveBeenCalledTimes(1);
});

test('a revoked session signs the member out', async () => {
  const { api, getSocket } = await renderConnectedApp();
  api.getAccount.mockRejectedValue(
    createResponseError(401, { code: 'sessionRevoked' }),
  );

  act(() => getSocket().onclose({ code: 4401 }));
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe.each([
  [
    'in the background',
    isPaused => setAppState(isPaused ? 'background' : 'active'),
  ],
  ['offline', setOffline],
])('%s', (_name, setPaused) => {
  test('the socket stays closed', async () => {
    const { getSocket } = await renderConnectedApp();

    await setPaused(true);
    await flushUpdates(5000);

    expect(getSocket().close).toHaveBeenCalled();
  });

  test('a new socket opens afterwards', async () => {
    const { services } = await renderConnectedApp();
    await setPaused(true);

    await setPaused(false);

    expect(services.createWebSocket).toHaveBeenCalledTimes(2);
  });
});
