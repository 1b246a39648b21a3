const { createHttpClient } = require('../createHttpClient');
const { DEMO_ORGANISATION, TEST_LOGINS } = require('../testLogins');

/** Creates the demo organisation if it is missing, and returns its admin's HTTP client. */
async function seedOrganisation(apiUrl) {
  const publicApi = createHttpClient(apiUrl);
  try {
    await publicApi.post('/auth/lookup', {
      hostname: DEMO_ORGANISATION.hostname,
    });
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
    await publicApi.post('/orgs', {
      ...DEMO_ORGANISATION,
      ...TEST_LOGINS.admin,
    });
  }
  const { token } = await publicApi
    .post('/auth/login', TEST_LOGINS.admin)
    .catch(error => {
      throw new Error(
        `${error.message}\nThe demo is not updated. To reset it, drop the database of DATABASE_URL.`,
      );
    });
  return createHttpClient(apiUrl, token);
}

module.exports = { seedOrganisation };
