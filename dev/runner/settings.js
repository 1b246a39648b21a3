const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { DATA_DIRECTORY } = require('./paths');

const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1:5432/floorsight_dev',
  REDIS_URL: 'redis://127.0.0.1:6379',
  REDIS_NAMESPACE: 'floorsight-dev',
  HTTP_ADDRESS: '127.0.0.1:8080',
  PREVIEW_PORT: '8085',
  SMTP_PORT: '2525',
  MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
  LOG_LEVEL: 'warn',
  DEMO_HISTORY_DAYS: '762',
};

/** The secret is kept on disk so that sessions survive a restart. */
function readOrCreateJwtSecret() {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(secretPath)) {
    fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
    fs.writeFileSync(secretPath, crypto.randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return fs.readFileSync(secretPath, 'utf8');
}

/** Returns the development defaults, overridden by the non-empty values of `environment`. */
function readSettings(environment) {
  const settings = {
    JWT_SECRET: environment.JWT_SECRET || readOrCreateJwtSecret(),
  };
  for (const [name, defaultValue] of Object.entries(DEFAULT_SETTINGS)) {
    settings[name] = environment[name] || defaultValue;
  }
  for (const name of ['PREVIEW_PORT', 'SMTP_PORT', 'DEMO_HISTORY_DAYS']) {
    if (!/^\d+$/.test(settings[name])) {
      throw new Error(
        `${name} is "${settings[name]}", expected an integer of 0 or more.`,
      );
    }
  }
  return settings;
}

module.exports = { readSettings };
