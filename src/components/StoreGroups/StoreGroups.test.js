import { screen } from '@testing-library/react-native';
import { createResponseError } from '@/api/ApiError';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  pressControl,
  renderApp,
  setAppState,
} from '../../../dev/testing/renderApp';

const northGroup = { id: 'group-1', name: 'North', storeIds: ['store-1'] };

async function openStoreGroups(storeGroups) {
  const app = await renderApp({ stores: [buildStore()], storeGroups });
  await pressControl('Manage', 'tab');
  await pressControl('Store groups', 'tab');
  return app;
}

test('a new group is listed with its stores', async () => {
  await openStoreGroups([]);

  await pressControl('New group');
  await fillField('Group name', 'North');
  await pressControl('Harbor Mall', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('1 store · Harbor Mall')).toBeOnTheScreen();
});

test('a group needs a store', async () => {
  await openStoreGroups([]);

  await pressControl('New group');
  await fillField('Group name', 'North');
  await pressControl('Save');

  expect(screen.getByText('Choose at least one store')).toBeOnTheScreen();
});

test('a renamed group keeps its stores', async () => {
  const { state } = await openStoreGroups([northGroup]);

  await pressControl('Edit North');
  await fillField('Group name', 'Coast');
  await pressControl('Save');

  expect(state.storeGroups).toEqual([{ ...northGroup, name: 'Coast' }]);
});

test('closing an edited form asks first', async () => {
  await openStoreGroups([northGroup]);
  await pressControl('Edit North');
  await fillField('Group name', 'Coast');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting the last group shows the empty state', async () => {
  await openStoreGroups([northGroup]);

  await pressControl('Delete North');
  await pressControl('Delete group');

  expect(screen.getByText('No store groups yet')).toBeOnTheScreen();
});

test('a save keeps the name that another admin gave the group meanwhile', async () => {
  const { state } = await openStoreGroups([{ ...northGroup, storeIds: [] }]);
  await pressControl('Edit North');
  await pressControl('Harbor Mall', 'checkbox');
  state.storeGroups = [{ ...northGroup, name: 'Coast', storeIds: [] }];
  await setAppState('active');

  await pressControl('Save');

  expect(state.storeGroups).toEqual([{ ...northGroup, name: 'Coast' }]);
});

test('cancelling a failed deletion withdraws its Retry', async () => {
  const { api } = await openStoreGroups([northGroup]);
  api.deleteStoreGroup.mockRejectedValueOnce(createResponseError(500));
  await pressControl('Delete North');
  await pressControl('Delete group');

  await pressControl('Cancel');

  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});
