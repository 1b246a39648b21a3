import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  flushUpdates,
  PHONE,
  PORTRAIT_TABLET,
  pressControl,
  renderApp,
  resizeWindow,
} from '../../../dev/testing/renderApp';

async function openDiscardQuestion() {
  await renderApp({ stores: [buildStore()] });
  await pressControl('Manage', 'tab');
  await pressControl('Store groups', 'tab');
  await pressControl('New group');
  await fillField('Group name', 'North');
  await pressControl('Cancel');
}

/** The toolbar that owns this dialog has another structure in each size class. */
async function editDateRange() {
  await renderApp({ stores: [buildStore()] });
  await pressControl('Tips', 'tab');
  await pressControl(/^Date range/);
  await pressControl('Last 7 days', 'radio');
}

test('a dialog over another shares its native modal', async () => {
  await openDiscardQuestion();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a covered dialog is hidden from screen readers', async () => {
  await openDiscardQuestion();

  expect(screen.queryByLabelText('Group name')).not.toBeOnTheScreen();
});

test('the back button of Android closes only the topmost dialog', async () => {
  await openDiscardQuestion();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await flushUpdates();

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('North');
});

test('opening a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();
  await pressControl('Add store');
  dismissKeyboard.mockClear();

  await pressControl(/^Currency/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each([
  ['a rotation', PORTRAIT_TABLET],
  ['a split screen', PHONE],
])('a dialog keeps its state through %s', async (_change, windowSize) => {
  await editDateRange();

  await resizeWindow(windowSize);

  expect(screen.getByRole('radio', { name: 'Last 7 days' })).toBeChecked();
});

test('the screen takes the new size class when the dialog closes', async () => {
  await editDateRange();
  await resizeWindow(PHONE);

  await pressControl('Apply');

  expect(screen.getByRole('button', { name: 'Account' })).toBeOnTheScreen();
});

test('a portrait tablet has the phone layout at twice the text size', async () => {
  await renderApp({ windowSize: { ...PORTRAIT_TABLET, fontScale: 2 } });

  expect(screen.getByRole('button', { name: 'Account' })).toBeOnTheScreen();
});
