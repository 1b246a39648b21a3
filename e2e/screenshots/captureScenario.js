const path = require('node:path');
const { PROJECT_DIRECTORY } = require('../../dev/runner/paths');
const { collectConsoleProblems, openSignedIn } = require('../support/browser');
const { createAppDriver } = require('./appDriver');
const { controlNetwork } = require('./network');
const { getScreenPath } = require('./screens');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
};
const MAX_FULL_HEIGHT = 2400;

/** Runs in the page. Returns how many pixels the longest visible list or screen can scroll. */
function measureScrollRange() {
  const scope = document.querySelector('[role=dialog]') ?? document.body;
  const ranges = [...scope.querySelectorAll('div')]
    .filter(element => element.scrollHeight > element.clientHeight)
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...ranges);
}

/** Loads the app with an empty offline cache. */
async function restartApp({ page, network, dataset }, { isSignedOut }) {
  if (page.url() !== 'about:blank') {
    await network.waitUntilIdle();
    await page.evaluate(() => localStorage.clear());
  }
  await (isSignedOut ? page.goto('/') : openSignedIn(page, dataset.session));
  await page.getByRole('heading').first().waitFor();
  await network.waitUntilIdle();
}

/** Opens the ancestors of `screen`, starting from `currentScreen` where that is possible. */
async function openAncestors(run, screen, currentScreen) {
  const { app, network, dataset, scenario } = run;
  const screenPath = getScreenPath(screen);
  const [rootScreen] = screenPath;
  // Another tab needs a restart, because every mounted tab slows down resizing. So does a
  // network fault, whose error stays on the current screen.
  const canContinue =
    currentScreen &&
    rootScreen.tab &&
    rootScreen.tab === getScreenPath(currentScreen)[0].tab &&
    scenario.openingNetwork === 'online';

  await network.setCondition(
    screen.isInitial ? scenario.openingNetwork : 'online',
  );
  if (!canContinue) {
    await restartApp(run, rootScreen);
  } else if (currentScreen.name === screen.parent) {
    return;
  }
  for (const ancestor of screenPath.slice(0, -1)) {
    await ancestor.open(app, dataset);
    await network.waitUntilIdle();
  }
}

async function openScreen({ app, network, dataset, scenario }, screen) {
  const { openingNetwork, loadedNetwork = openingNetwork } = scenario;
  await network.setCondition(openingNetwork);
  await screen.open(app, dataset);
  await network.waitUntilIdle();
  await network.setCondition(loadedNetwork);
}

async function resizePage({ page, network }, viewport) {
  await page.setViewportSize(viewport);
  await network.waitUntilIdle();
}

/** Saves a picture per size and, if the phone's content scrolls, one of its full height. */
async function saveScreenshots(run, screen) {
  const { page, app, network, dataset, scenario } = run;
  const needsDialog = await app.hasDialog();
  async function saveScreenshot(sizeName, viewport) {
    // The screen under a dialog keeps its layout, so the dialog is closed while resizing.
    if (needsDialog) {
      await app.closeDialog();
    }
    await resizePage(run, viewport);
    if (needsDialog) {
      await screen.open(app, dataset);
      await network.waitUntilIdle();
    }
    await page.screenshot({
      animations: 'disabled',
      path: path.join(
        OUTPUT_DIRECTORY,
        scenario.name,
        `${screen.name}-${sizeName}.png`,
      ),
    });
  }

  for (const sizeName of scenario.sizeNames) {
    await saveScreenshot(sizeName, VIEWPORTS[sizeName]);
  }
  const scrollRange = await page.evaluate(measureScrollRange);
  if (scrollRange > 0 && !needsDialog) {
    const { width, height } = VIEWPORTS.phone;
    await saveScreenshot('phone-full', {
      width,
      height: Math.min(height + scrollRange, MAX_FULL_HEIGHT),
    });
  }
}

/** Captures `screens` in one page. Resolves with the console problems and the failed steps. */
async function captureScenario(
  { browser, apiUrl, previewUrl },
  scenario,
  dataset,
  screens,
) {
  const context = await browser.newContext({
    baseURL: previewUrl,
    locale: scenario.locale,
    timezoneId: 'Europe/Berlin',
  });
  context.setDefaultNavigationTimeout(120000);
  const consoleProblems = collectConsoleProblems(context);
  const page = await context.newPage();
  const app = createAppDriver(page, scenario.locale);
  const network = await controlNetwork(page, apiUrl);
  const run = { page, app, network, dataset, scenario };

  const problems = [];
  let currentScreen = null;
  for (const screen of screens) {
    const label = `${scenario.name}/${screen.name}`;
    console.log(label);
    try {
      await resizePage(run, VIEWPORTS.tablet);
      await openAncestors(run, screen, currentScreen);
      await openScreen(run, screen);
      await saveScreenshots(run, screen);
      await app.closeDialog();
      currentScreen = getScreenPath(screen).findLast(
        ({ isDialog }) => !isDialog,
      );
    } catch (error) {
      problems.push(`${label}: ${error.message}`);
      currentScreen = null;
    }
    problems.push(
      ...consoleProblems.splice(0).map(text => `${label}: ${text}`),
    );
  }
  await context.close();
  return problems;
}

module.exports = { captureScenario };
