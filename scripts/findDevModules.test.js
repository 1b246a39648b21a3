const { findDevModules } = require('./findDevModules');

test('finds a module under dev/', () => {
  const sources = ['/app/index.js', '/app/dev/testLogins.js'];

  expect(findDevModules({ sources }, '/app')).toEqual(['dev/testLogins.js']);
});

test('ignores other directories named dev', () => {
  const sources = ['/home/dev/app/node_modules/library/dev/index.js'];

  expect(findDevModules({ sources }, '/home/dev/app')).toEqual([]);
});
