import { fireEvent, screen } from '@testing-library/react-native';
import { createResponseError } from '@/api/ApiError';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildStoreWithPlan } from '../../../dev/fakeOperations/areas';
import { openHeatMap } from '../../../dev/testing/floorPlanScreen';
import { openStoreScreen } from '../../../dev/testing/openStoreScreen';
import {
  fillField,
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

const IMAGE_FILE = { uri: 'file:///plan.png', name: 'plan.png', size: 2048 };

async function openStoreSetup(options) {
  const app = await openStoreScreen('Store setup', options);
  app.services.documents.pickDocument.mockResolvedValue(IMAGE_FILE);
  app.services.images.pickPhoto.mockResolvedValue(IMAGE_FILE);
  return app;
}

function getPlanImage() {
  return screen.getByRole('img', { name: 'Floor plan of Harbor Mall' });
}

test('a new store must be saved before it gets a plan', async () => {
  await renderApp({ stores: [buildStoreWithPlan()] });

  await pressControl('Add store');

  expect(
    screen.getByText(/floor plan once the store is saved/),
  ).toBeOnTheScreen();
});

test.each(['Choose file', 'Choose photo'])(
  '"%s" replaces the plan',
  async buttonName => {
    const { state } = await openStoreSetup({ stores: [buildStoreWithPlan()] });

    await pressControl('Replace floor plan');
    await pressControl(buttonName);

    expect(state.stores[0].floorPlanFileId).toMatch(/^upload-/);
  },
);

test('an upload neither loses nor saves the form’s edits', async () => {
  const { state } = await openStoreSetup();
  await fillField('Store name', 'Harbor Centre');

  await pressControl('Choose file');

  expect(screen.getByLabelText('Store name')).toHaveDisplayValue(
    'Harbor Centre',
  );
  expect(state.stores[0]).toMatchObject({
    name: 'Harbor Mall',
    floorPlanFileId: expect.any(String),
  });
});

test('an upload keeps what another admin changed meanwhile', async () => {
  const { state } = await openStoreSetup();
  state.stores[0].timeZone = 'Europe/London';

  await pressControl('Choose file');

  expect(state.stores[0]).toMatchObject({
    timeZone: 'Europe/London',
    floorPlanFileId: expect.any(String),
  });
});

test('the form cannot be saved during an upload', async () => {
  const { services } = await openStoreSetup();
  services.uploads.sendFile.mockReturnValue(new Promise(() => {}));

  await pressControl('Choose file');

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('an image over 20 MB is refused', async () => {
  const { services } = await openStoreSetup();
  services.documents.pickDocument.mockResolvedValue({
    ...IMAGE_FILE,
    size: 20_000_001,
  });

  await pressControl('Choose file');

  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test('a plan that failed to load can be loaded again', async () => {
  await openHeatMap();
  fireEvent(getPlanImage(), 'error');

  await pressControl('Try again');

  expect(getPlanImage().props.source.uri).toMatch(/floor-plan\.png$/);
});

describe('the image cache is cleared', () => {
  test('at sign-out', async () => {
    const { services } = await openHeatMap();

    await pressControl('Account', 'tab');
    await pressControl('Sign out');

    expect(services.images.clearImageCache).toHaveBeenCalled();
  });

  test('after a 401', async () => {
    const { api, services } = await openHeatMap();
    api.listAreas.mockRejectedValue(
      createResponseError(401, { code: 'sessionExpired' }),
    );

    await pressControl('Edit areas');

    expect(services.images.clearImageCache).toHaveBeenCalled();
  });

  test('after a change of access', async () => {
    const { services, state } = await openHeatMap();
    state.member = buildMember({ role: 'analyst', storeIds: [] });

    await setOffline(true);
    await setOffline(false);

    expect(services.images.clearImageCache).toHaveBeenCalled();
  });
});
