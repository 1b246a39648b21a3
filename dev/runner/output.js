const { TEST_LOGINS } = require('../testLogins');

function printMail({ to, subject, text }) {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---\n`);
}

function printSummary({ previewUrl, apiUrl }) {
  console.log(`\nFloorsight is running. Press Ctrl-C to stop it.\n`);
  console.log(`Preview  ${previewUrl}\nAPI      ${apiUrl}\n\nTest logins:`);
  console.table(TEST_LOGINS);
}

module.exports = { printMail, printSummary };
