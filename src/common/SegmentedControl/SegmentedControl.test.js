import { screen } from '@testing-library/react-native';
import { buildStore } from '../../../dev/fakeOperations/stores';
import { PHONE, pressControl, renderApp } from '../../../dev/testing/renderApp';

test('the segments wrap at a large text size', async () => {
  await renderApp({
    stores: [buildStore()],
    windowSize: { ...PHONE, fontScale: 2 },
  });

  await pressControl('Manage', 'tab');

  expect(screen.getByLabelText('Data in the file')).toHaveStyle({
    flexWrap: 'wrap',
  });
});
