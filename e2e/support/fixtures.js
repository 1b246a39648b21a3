const crypto = require('node:crypto');
const { test: baseTest, expect } = require('@playwright/test');
const { collectConsoleProblems, openSignedIn } = require('./browser');
const { openMailbox } = require('./mailbox');
const { createOrganisation } = require('./organisation');

const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,
  apiUrl: [process.env.E2E_API_URL, { option: true }],
  mailLogPath: [process.env.E2E_MAIL_LOG_PATH, { option: true }],
  /** The server's MEDIA_DIRECTORY, which all tests of a run share. */
  mediaDirectory: [process.env.E2E_MEDIA_DIRECTORY, { option: true }],

  organisation: async ({ apiUrl }, provide) => {
    await provide(await createOrganisation(apiUrl));
  },

  /** Opens the app in `page` as the organisation's admin, or with another `session`. */
  openApp: async ({ page, organisation }, provide) => {
    await provide((session = organisation.session) =>
      openSignedIn(page, session),
    );
  },

  /** `page` after `openApp()`, for a test that prepares no data. */
  signedInPage: async ({ page, openApp }, provide) => {
    await openApp();
    await provide(page);
  },

  mailbox: async ({ mailLogPath }, provide) => {
    await provide(openMailbox(mailLogPath));
  },

  /** Invites a member with `{role, storeIds, canViewVideo}` and returns their session. */
  createMemberSession: async ({ organisation, mailbox }, provide) => {
    const { api, hostname, password } = organisation;
    await provide(async access => {
      const email = `${crypto.randomUUID()}@${hostname}.example`;
      await api.post('/members', { ...access, email });
      const { text } = await mailbox.waitForMail(email);
      const [code] = text.match(/^\w{4}-\w{4}-\w{4}$/m);
      return api.post('/auth/redeem', { hostname, email, code, password });
    });
  },

  context: async ({ context }, provide) => {
    const problems = collectConsoleProblems(context);
    await provide(context);
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

module.exports = { expect, test };
