const crypto = require('node:crypto');
const { test: baseTest, expect } = require('@playwright/test');
const { redeemInvitation } = require('../../dev/redeemInvitation');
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

  /** Adds a member with `{ role, storeIds, canViewVideo }` and resolves with their session. */
  createMemberSession: async ({ mailbox, organisation }, provide) => {
    const { api, hostname, password } = organisation;
    await provide(async access => {
      const email = `${crypto.randomUUID()}@${hostname}.example`;
      await api.post('/members', { ...access, email });
      const mail = await mailbox.waitForMail(email);
      return redeemInvitation(api, { hostname, email, password }, mail);
    });
  },

  context: async ({ context }, provide) => {
    const problems = collectConsoleProblems(context);
    await provide(context);
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

module.exports = { expect, test };
