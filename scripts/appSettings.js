const SETTINGS_FILE_NAME = '.env.app';

/**
 * Throws unless `settings` may be compiled into the app.
 *
 * @param {Record<string, string>} settings
 * @param {string} buildType A Gradle build type or an Xcode configuration, capitalised.
 */
function validateAppSettings(settings, buildType) {
  const { API_URL: apiUrl = '', ...unknownSettings } = settings;
  const unknownKeys = Object.keys(unknownSettings);
  if (unknownKeys.length > 0) {
    throw new Error(
      `${SETTINGS_FILE_NAME} is compiled into the app and may hold only API_URL; remove ${unknownKeys.join(', ')}.`,
    );
  }

  const prefixes = buildType.startsWith('Debug')
    ? ['http://', 'https://']
    : ['https://'];
  if (
    !URL.canParse(apiUrl) ||
    !prefixes.some(prefix => apiUrl.startsWith(prefix))
  ) {
    throw new Error(
      `API_URL in ${SETTINGS_FILE_NAME} is "${apiUrl}"; a ${buildType} build requires a URL that starts with ${prefixes.join(' or ')}.`,
    );
  }
}

module.exports = { SETTINGS_FILE_NAME, validateAppSettings };
