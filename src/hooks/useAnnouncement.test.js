import { AccessibilityInfo } from 'react-native';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';

async function submitStore(name) {
  await renderApp();
  await pressControl('Add store');
  await fillField('Store name', name);
  await pressControl('Create store');
}

test('a screen reader announces a field’s error', async () => {
  await submitStore(' ');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Fill this in',
  );
});

test('a screen reader announces a toast', async () => {
  await submitStore('Altstadt');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Store saved',
  );
});
