import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { renderApp } from '../../../dev/testing/renderApp';

test('a page beside the rail ends above the system’s navigation bar', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 24, right: 0, bottom: 48, left: 0 });

  await renderApp();

  const { style } = screen.UNSAFE_getByType(KeyboardAvoidingView).props;
  expect(StyleSheet.flatten(style).marginBottom).toBe(48);
});
