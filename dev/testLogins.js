const DEMO_ORGANISATION = { hostname: 'acme-retail', name: 'Acme Retail' };

function createLogin(email) {
  return {
    hostname: DEMO_ORGANISATION.hostname,
    email,
    password: 'floorsight-demo',
  };
}

/** The demo organisation's credentials, by role. */
const TEST_LOGINS = {
  admin: createLogin('admin@acme.example'),
  analyst: createLogin('analyst@acme.example'),
  storeManager: createLogin('harbor@acme.example'),
};

module.exports = { DEMO_ORGANISATION, TEST_LOGINS };
