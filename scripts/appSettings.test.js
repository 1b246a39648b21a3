const { validateAppSettings } = require('./appSettings');

test.each([
  ['Release', 'https://api.shop.test'],
  ['Debug', 'http://localhost:8080'],
  ['DebugOptimized', 'http://10.0.2.2:8080'],
])('a %s build accepts %s', (buildType, apiUrl) => {
  expect(() =>
    validateAppSettings({ API_URL: apiUrl }, buildType),
  ).not.toThrow();
});

test.each([
  ['Release', 'http://api.shop.test'],
  ['Release', 'https://'],
  ['Release', undefined],
  ['Staging', 'http://api.shop.test'],
  ['Debug', 'localhost:8080'],
])('a %s build rejects %s', (buildType, apiUrl) => {
  expect(() => validateAppSettings({ API_URL: apiUrl }, buildType)).toThrow(
    'requires a URL',
  );
});

test('a server setting is rejected', () => {
  const settings = { API_URL: 'https://api.shop.test', JWT_SECRET: 'secret' };

  expect(() => validateAppSettings(settings, 'Debug')).toThrow(
    'remove JWT_SECRET.',
  );
});
