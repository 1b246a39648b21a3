const fs = require('node:fs');
const path = require('node:path');
const { version } = require('../package.json');

const PROJECT_PATH = path.join(
  __dirname,
  '../ios/Floorsight.xcodeproj/project.pbxproj',
);

test('every Xcode configuration has the version of package.json', () => {
  const versions = fs
    .readFileSync(PROJECT_PATH, 'utf8')
    .match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(new Set(versions)).toEqual(new Set([version]));
});
