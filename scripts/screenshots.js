// Usage: npm run screenshots -- [pattern]
// Saves screenshots/<scenario>/<screen>-<size>.png for each "<scenario>/<screen>" that matches the
// regular expression `pattern`. Fails on a console error or warning.
const { chromium } = require('@playwright/test');
const { memoize } = require('lodash');
const { createCleanupStack } = require('../dev/runner/createCleanupStack');
const { captureScenario } = require('../e2e/screenshots/captureScenario');
const { SCENARIOS } = require('../e2e/screenshots/scenarios');
const { getScreenPath, listScreens } = require('../e2e/screenshots/screens');
const { getLaunchOptions } = require('../e2e/support/chromium');
const setUpTestRun = require('../e2e/support/globalSetup');
const { openMailbox } = require('../e2e/support/mailbox');

function selectScreens(scenario, pattern) {
  return listScreens()
    .filter(scenario.includesScreen)
    .filter(screen => pattern.test(`${scenario.name}/${screen.name}`));
}

function canOpenScreen(screen, dataset) {
  return getScreenPath(screen).every(
    ({ requires }) => !requires || requires in dataset,
  );
}

async function captureScenarios(browser, scenarios, pattern) {
  const services = {
    browser,
    apiUrl: process.env.E2E_API_URL,
    previewUrl: process.env.E2E_PREVIEW_URL,
    mailbox: openMailbox(process.env.E2E_MAIL_LOG_PATH),
  };
  const getDataset = memoize(seedDataset => seedDataset(services));
  for (const scenario of scenarios) {
    const dataset = await getDataset(scenario.seedDataset);
    const screens = selectScreens(scenario, pattern).filter(screen =>
      canOpenScreen(screen, dataset),
    );
    const problems = await captureScenario(
      services,
      scenario,
      dataset,
      screens,
    );
    problems.forEach(reportProblem);
  }
}

function reportProblem(message) {
  console.error(message);
  process.exitCode = 1;
}

async function captureScreenshots(patternText = '') {
  const pattern = new RegExp(patternText);
  const scenarios = SCENARIOS.filter(
    scenario => selectScreens(scenario, pattern).length > 0,
  );
  if (scenarios.length === 0) {
    const listNames = items => items.map(item => item.name).join(', ');
    throw new Error(
      `No <scenario>/<screen> matches ${pattern}.\nScenarios: ${listNames(SCENARIOS)}\nScreens: ${listNames(listScreens())}`,
    );
  }

  const cleanups = createCleanupStack();
  try {
    cleanups.add(await setUpTestRun({ metadata: {} }));
    const browser = await chromium.launch({
      ...getLaunchOptions(),
      handleSIGINT: false,
    });
    cleanups.add(() => browser.close());
    process.once('SIGINT', () =>
      cleanups.runAll().then(() => process.exit(130)),
    );
    await captureScenarios(browser, scenarios, pattern);
  } finally {
    await cleanups.runAll();
  }
}

captureScreenshots(process.argv[2]).catch(error =>
  reportProblem(error.message),
);
