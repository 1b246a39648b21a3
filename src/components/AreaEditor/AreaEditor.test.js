import { screen } from '@testing-library/react-native';
import { ApiError } from '@/api/ApiError';
import {
  buildArea,
  createAreaOperations,
} from '../../../dev/fakeOperations/areas';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  AISLE,
  BATH,
  openAreaEditor,
} from '../../../dev/testing/floorPlanScreen';
import { fillField, PHONE, pressControl } from '../../../dev/testing/renderApp';

function selectArea(name) {
  return pressControl(new RegExp(`^${name},`), 'radio');
}

async function renameArea(name, newName) {
  await selectArea(name);
  await fillField('Name', newName);
}

async function deleteArea(name) {
  await selectArea(name);
  await pressControl('Delete');
  await pressControl('Delete area');
}

function listNames(state) {
  return state.areas.map(area => area.name);
}

test('an area is added by typing alone, on a phone and without a plan', async () => {
  const { state } = await openAreaEditor({
    stores: [buildStore()],
    areas: [],
    windowSize: PHONE,
  });

  await pressControl('Add area');
  await fillField('Name', ' Candle table ');
  await pressControl('Display', 'radio');
  await fillField('Left', '98');
  await fillField('Width', '2');
  await fillField('Top', '12,5');
  await pressControl('Save');

  expect(state.areas).toMatchObject([
    {
      name: 'Candle table',
      type: 'display',
      rect: { x: 0.98, y: 0.125, w: 0.02, h: 0.2 },
    },
  ]);
});

test('the heat map shows a saved name', async () => {
  await openAreaEditor();

  await renameArea('Bath', 'Spa');
  await pressControl('Save');

  expect(screen.getByRole('radio', { name: 'Spa, No data' })).toBeOnTheScreen();
});

test.each([
  ['Name', ' ', 'Fill this in'],
  ['Name', ' AISLE 1', 'Another area already has this name'],
  ['Width', '1.9', /at least 2% wide and 2% high$/],
  ['Left', '70.1', /Keep the area inside the plan/],
  ['Top', '-1', 'Enter a number from 0 to 100'],
])('%s "%s" prevents saving', async (label, text, expectedMessage) => {
  const { api } = await openAreaEditor();
  await selectArea('Bath');
  await fillField(label, text);
  await pressControl('Add area');

  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.applyAreaChanges).not.toHaveBeenCalled();
});

test('two areas swap names', async () => {
  const { state } = await openAreaEditor();

  await renameArea('Aisle 1', 'Bath');
  await renameArea('Bath', 'Aisle 1');
  await pressControl('Save');

  expect(state.areas).toEqual([
    { ...BATH, name: 'Aisle 1' },
    { ...AISLE, name: 'Bath' },
  ]);
});

test('the delete confirmation says which data is lost', async () => {
  await openAreaEditor();
  await selectArea('Bath');

  await pressControl('Delete');

  expect(
    screen.getByText(/traffic and dwell history is deleted/),
  ).toBeOnTheScreen();
});

test('a save deletes only the areas that the user deleted', async () => {
  const { state } = await openAreaEditor();
  await deleteArea('Bath');
  state.areas = [...state.areas, buildArea({ id: 'plants', name: 'Plants' })];

  await pressControl('Save');

  expect(listNames(state)).toEqual(['Aisle 1', 'Plants']);
});

test('a name that another admin took meanwhile is marked', async () => {
  const { state } = await openAreaEditor();
  await renameArea('Bath', 'Plants');
  state.areas = [...state.areas, buildArea({ id: 'plants', name: 'Plants' })];

  await pressControl('Save');

  expect(
    screen.getAllByRole('radio', { name: 'Plants, needs a correction' }),
  ).toHaveLength(2);
});

describe('undo', () => {
  test('reverts all keystrokes in a field', async () => {
    await openAreaEditor();
    await renameArea('Bath', 'S');
    await fillField('Name', 'Spa');

    await pressControl('Undo');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bath');
  });

  test('of a deletion leaves nothing to save', async () => {
    await openAreaEditor();
    await deleteArea('Bath');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('is reverted by redo', async () => {
    await openAreaEditor();
    await renameArea('Bath', 'Spa');
    await pressControl('Undo');

    await pressControl('Redo');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spa');
  });
});

describe('after a save whose response was lost', () => {
  async function saveWithoutResponse() {
    const { api, state } = await openAreaEditor();
    api.applyAreaChanges.mockImplementationOnce(async changes => {
      createAreaOperations(state).applyAreaChanges(changes);
      throw new ApiError({ code: 'timeout' });
    });
    await pressControl('Add area');
    await pressControl('Save');
    return state;
  }

  test('Retry makes no duplicate', async () => {
    const state = await saveWithoutResponse();

    await pressControl('Retry');

    expect(screen.getByText('Areas saved')).toBeOnTheScreen();
    expect(listNames(state)).toEqual(['Aisle 1', 'Area 1', 'Bath']);
  });

  test('an undone addition is deleted on the server', async () => {
    const state = await saveWithoutResponse();

    await pressControl('Undo');
    await pressControl('Save');

    expect(listNames(state)).toEqual(['Aisle 1', 'Bath']);
  });
});

test('leaving with unsaved changes asks first', async () => {
  await openAreaEditor();
  await renameArea('Bath', 'Spa');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
