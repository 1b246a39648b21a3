import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import { name as appName } from './app.json';
import { createBrowserServices } from './dev/preview/createBrowserServices';
import { createFakeServices } from './dev/testing/createFakeServices';
import { flushUpdates } from './dev/testing/renderApp';

// These packages load native modules on import.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.test' }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));

let Root;

beforeAll(() => {
  const providersByName = {};
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      providersByName[name] = getComponent;
    });
  require('./index');
  Root = providersByName[appName]();
});

test.each(['ios', 'android'])(
  'the device entry point starts on Sign-in on %s',
  async os => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', os);

    render(<Root />);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  },
);

test('the device entry point lays out by the flexbox standard', async () => {
  jest.useFakeTimers();

  render(<Root />);
  await flushUpdates();

  expect(screen.root).toHaveProp('mode', 'strict');
});

test.each([
  ['preview', createBrowserServices],
  ['Jest', createFakeServices],
])(
  'the %s services have the names of the device services',
  (_name, createServices) => {
    expect(Object.keys(createServices({})).sort()).toEqual(
      Object.keys(createDeviceServices()).sort(),
    );
  },
);
