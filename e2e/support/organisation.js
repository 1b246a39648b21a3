const crypto = require('node:crypto');
const { createHttpClient } = require('../../dev/createHttpClient');
const { importRows } = require('../../dev/importRows');

const DEFAULT_STORE = {
  name: 'Harbor Mall',
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  openingHours: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    open: '09:00',
    close: '20:00',
  })),
};

/** Creates an empty organisation, and returns its admin's credentials, session and HTTP client. */
async function createOrganisation(apiUrl, name = 'Test Shop') {
  const hostname = `shop-${crypto.randomBytes(6).toString('hex')}`;
  const credentials = {
    hostname,
    email: `admin@${hostname}.example`,
    password: crypto.randomUUID(),
  };
  const session = await createHttpClient(apiUrl).post('/orgs', {
    ...credentials,
    name,
  });
  const api = createHttpClient(apiUrl, session.token);

  return {
    ...credentials,
    session,
    api,
    createStore: fields => api.post('/stores', { ...DEFAULT_STORE, ...fields }),
    importRows: (storeId, kind, rows) =>
      importRows(api, { storeId, kind, rows }),
  };
}

module.exports = { createOrganisation };
