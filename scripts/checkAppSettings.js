// Run by Gradle and Xcode before each build: node checkAppSettings.js <build type>
const fs = require('node:fs');
const path = require('node:path');
const dotenv = require('dotenv');
const { SETTINGS_FILE_NAME, validateAppSettings } = require('./appSettings');

const SETTINGS_PATH = path.join(__dirname, '..', SETTINGS_FILE_NAME);
// In Xcode, react-native-config prefers the file name stored here to ENVFILE.
const XCODE_OVERRIDE_PATH = '/tmp/envfile';

function checkAppSettings(buildType) {
  if (process.env.ENVFILE && process.env.ENVFILE !== SETTINGS_FILE_NAME) {
    throw new Error(`ENVFILE overrides ${SETTINGS_FILE_NAME}; unset it.`);
  }
  if (fs.existsSync(XCODE_OVERRIDE_PATH)) {
    throw new Error(
      `${XCODE_OVERRIDE_PATH} overrides ${SETTINGS_FILE_NAME}; delete it.`,
    );
  }
  if (!fs.existsSync(SETTINGS_PATH)) {
    throw new Error(
      `${SETTINGS_FILE_NAME} is missing; copy ${SETTINGS_FILE_NAME}.example.`,
    );
  }
  validateAppSettings(dotenv.parse(fs.readFileSync(SETTINGS_PATH)), buildType);
}

try {
  checkAppSettings(process.argv[2] ?? 'Release');
} catch (error) {
  // Xcode shows lines with this prefix as build errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
