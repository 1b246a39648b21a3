const { redeemInvitation } = require('../redeemInvitation');
const { TEST_LOGINS } = require('../testLogins');

/** A member without `storeName` gets every store, and one without `login` stays invited. */
const DEMO_MEMBERS = [
  { login: TEST_LOGINS.analyst, role: 'analyst' },
  {
    login: TEST_LOGINS.storeManager,
    role: 'storeManager',
    storeName: 'Harbor Mall',
    canViewVideo: true,
  },
  {
    email: 'airport@acme.example',
    role: 'storeManager',
    storeName: 'Airport Plaza',
  },
];

async function seedMembers({ api, mailSink, stores }) {
  const { items: members } = await api.get('/members');
  for (const { login, storeName, ...fields } of DEMO_MEMBERS) {
    const email = fields.email ?? login.email;
    const existing = members.find(member => member.email === email);
    if (existing && (!login || existing.status === 'active')) {
      continue;
    }
    const mailPromise = mailSink.waitForMail(email);
    if (existing) {
      await api.post(`/members/${existing.id}/invitation`);
    } else {
      const storeIds = stores
        .filter(store => !storeName || store.name === storeName)
        .map(store => store.id);
      await api.post('/members', { ...fields, email, storeIds });
    }
    const mail = await mailPromise;
    if (login) {
      await redeemInvitation(api, login, mail);
    }
  }
}

module.exports = { seedMembers };
