// The SMTP sink runs in Playwright's main process; workers read its mails from a log file.
const fs = require('node:fs');
const { expect } = require('@playwright/test');

function appendMail(logPath, mail) {
  fs.appendFileSync(logPath, `${JSON.stringify(mail)}\n`);
}

function readMails(logPath) {
  const completeLines = fs
    .readFileSync(logPath, 'utf8')
    .split('\n')
    .slice(0, -1);
  return completeLines.map(line => JSON.parse(line));
}

/** Gives access to the mails, as `{ to, subject, text }`, that arrive after this call. */
function openMailbox(logPath) {
  const startIndex = readMails(logPath).length;
  const listMails = address =>
    readMails(logPath)
      .slice(startIndex)
      .filter(mail => mail.to === address);

  return {
    listMails,
    /** Resolves with the mail at `index` among those sent to `address`. */
    async waitForMail(address, index = 0) {
      await expect
        .poll(() => listMails(address).length, `mail count of ${address}`)
        .toBeGreaterThan(index);
      return listMails(address)[index];
    },
  };
}

module.exports = { appendMail, openMailbox };
