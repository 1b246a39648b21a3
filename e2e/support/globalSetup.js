const crypto = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {
  buildApiServer,
  checkGo,
  startApiServer,
} = require('../../dev/runner/apiServer');
const { createCleanupStack } = require('../../dev/runner/createCleanupStack');
const { startMailSink } = require('../../dev/runner/mailSink');
const { LOOPBACK_HOST, findFreePort } = require('../../dev/runner/network');
const {
  checkPostgres,
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} = require('../../dev/runner/postgres');
const { startPreviewServer } = require('../../dev/runner/previewServer');
const { checkRedis, deleteRedisNamespace } = require('../../dev/runner/redis');
const { waitForAll } = require('../../dev/waitForAll');
const { appendMail } = require('./mailbox');

const MAINTENANCE_URL =
  process.env.TEST_DATABASE_URL || 'postgres://127.0.0.1:5432/postgres';
const REDIS_URL = process.env.TEST_REDIS_URL || 'redis://127.0.0.1:6379';

/** Creates a database, a Redis namespace and a directory that only this run uses. */
async function createStorage(cleanups) {
  const runName = `floorsight_e2e_${crypto.randomBytes(8).toString('hex')}`;
  const runDirectory = path.join(os.tmpdir(), runName);
  const mediaDirectory = path.join(runDirectory, 'media');
  const mailLogPath = path.join(runDirectory, 'mails.jsonl');

  fs.mkdirSync(mediaDirectory, { recursive: true });
  cleanups.add(() => fs.promises.rm(runDirectory, { recursive: true }));
  fs.writeFileSync(mailLogPath, '');
  await createDatabase(MAINTENANCE_URL, runName);
  cleanups.add(() => dropDatabase(MAINTENANCE_URL, runName));
  cleanups.add(() => deleteRedisNamespace(REDIS_URL, runName));

  return {
    mailLogPath,
    serverSettings: {
      DATABASE_URL: replaceDatabaseName(MAINTENANCE_URL, runName),
      REDIS_URL,
      REDIS_NAMESPACE: runName,
      MEDIA_DIRECTORY: mediaDirectory,
    },
  };
}

async function startServices(cleanups, { isRelease }) {
  await waitForAll([
    checkGo(),
    checkPostgres(MAINTENANCE_URL, 'TEST_DATABASE_URL'),
    checkRedis(REDIS_URL, 'TEST_REDIS_URL'),
  ]);
  await buildApiServer();

  const storage = await createStorage(cleanups);
  const mailSink = await startMailSink({
    port: 0,
    onMail: mail => appendMail(storage.mailLogPath, mail),
  });
  cleanups.add(mailSink.stop);

  const httpAddress = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const apiUrl = `http://${httpAddress}`;
  const preview = startPreviewServer({
    port: await findFreePort(),
    apiUrl,
    watch: false,
    isRelease,
  });
  cleanups.add(preview.stop);

  const apiServer = startApiServer({
    ...storage.serverSettings,
    ...mailSink.serverSettings,
    ...preview.serverSettings,
    HTTP_ADDRESS: httpAddress,
    JWT_SECRET: crypto.randomBytes(32).toString('hex'),
    LOG_LEVEL: 'warn',
    RATE_LIMIT_PER_ADDRESS: '100000',
  });
  cleanups.add(apiServer.stop);
  await Promise.all([apiServer.waitUntilReady(), preview.waitForBundle()]);

  // Playwright's workers inherit the environment; fixtures.js reads these.
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_MAIL_LOG_PATH = storage.mailLogPath;
  process.env.E2E_MEDIA_DIRECTORY = storage.serverSettings.MEDIA_DIRECTORY;
}

/** Starts the services of one test run and returns the function that tears them down. */
module.exports = async function setUpTestRun(config) {
  const cleanups = createCleanupStack();
  try {
    await startServices(cleanups, config.metadata);
  } catch (error) {
    await cleanups.runAll();
    throw error;
  }
  return cleanups.runAll;
};
