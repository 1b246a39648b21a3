// Entry point of `npm run dev`.
const dotenv = require('dotenv');
const {
  buildApiServer,
  checkGo,
  startApiServer,
} = require('./runner/apiServer');
const { createCleanupStack } = require('./runner/createCleanupStack');
const { startMailSink } = require('./runner/mailSink');
const { checkPort, parseHttpAddress } = require('./runner/network');
const { printMail, printSummary } = require('./runner/output');
const { checkPostgres, createDatabaseIfMissing } = require('./runner/postgres');
const { startPreviewServer } = require('./runner/previewServer');
const { checkRedis } = require('./runner/redis');
const { waitForAll } = require('./waitForAll');
const { readSettings } = require('./runner/settings');
const { loadDemo } = require('./seed');

const PARENT_POLL_INTERVAL_MS = 250;

const cleanups = createCleanupStack();
const shutdown = new AbortController();

/** Operations that the shutdown interrupts also fail; those errors are not printed. */
function printError(error) {
  if (!shutdown.signal.aborted) {
    console.error(error.message);
  }
}

async function shutDown(exitCode) {
  if (!shutdown.signal.aborted) {
    shutdown.abort();
    await cleanups.runAll();
    process.exit(exitCode);
  }
}

function registerShutdownHandlers() {
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutDown(0));
  }
  process.on('uncaughtException', error => {
    console.error(error);
    shutDown(1);
  });
  // npm forwards SIGTERM to its shell, and dash exits without forwarding it to this process.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) {
      shutDown(0);
    }
  }, PARENT_POLL_INTERVAL_MS);
}

/** Resolves once the demo is usable or has failed. The older history loads in the background. */
function startDemoLoad(options) {
  return new Promise(resolve => {
    loadDemo({ ...options, signal: shutdown.signal, onUsable: resolve })
      .then(() => console.log('The demo history is loaded.'), printError)
      .then(resolve);
  });
}

async function startDevelopment() {
  dotenv.config({ quiet: true });
  const settings = readSettings(process.env);
  const { port: apiPort, url: apiUrl } = parseHttpAddress(
    settings.HTTP_ADDRESS,
  );
  const previewPort = Number(settings.PREVIEW_PORT);
  const smtpPort = Number(settings.SMTP_PORT);
  await waitForAll([
    checkGo(),
    checkPostgres(settings.DATABASE_URL, 'DATABASE_URL'),
    checkRedis(settings.REDIS_URL, 'REDIS_URL'),
    checkPort(apiPort, 'HTTP_ADDRESS'),
    checkPort(previewPort, 'PREVIEW_PORT'),
    checkPort(smtpPort, 'SMTP_PORT'),
  ]);
  await createDatabaseIfMissing(settings.DATABASE_URL);

  console.log('Building the server and the preview...');
  const mailSink = await startMailSink({ port: smtpPort, onMail: printMail });
  cleanups.add(mailSink.stop);
  const preview = startPreviewServer({
    port: previewPort,
    apiUrl,
    watch: true,
  });
  cleanups.add(preview.stop);
  // A bundle error is not fatal: Metro builds again after an edit and a reload.
  const bundleBuild = preview.waitForBundle().catch(printError);

  await buildApiServer(shutdown.signal);
  const apiServer = startApiServer({
    ...settings,
    ...mailSink.serverSettings,
    ...preview.serverSettings,
  });
  cleanups.add(apiServer.stop);
  await apiServer.waitUntilReady();

  console.log('Loading the demo chain, recent weeks first...');
  const demoLoad = startDemoLoad({
    apiUrl,
    mailSink,
    historyDayCount: Number(settings.DEMO_HISTORY_DAYS),
  });
  await Promise.all([bundleBuild, demoLoad]);
  shutdown.signal.throwIfAborted();
  printSummary({ previewUrl: preview.url, apiUrl });

  await Promise.race([apiServer.rejectOnExit(), preview.rejectOnExit()]);
}

registerShutdownHandlers();
startDevelopment().catch(error => {
  printError(error);
  return shutDown(1);
});
