const { setTimeout: sleep } = require('node:timers/promises');

const QUIET_PERIOD_MS = 200;
const IDLE_TIMEOUT_MS = 60000;

/** Observes and controls the API requests of `page`. */
async function controlNetwork(page, apiUrl) {
  const pendingRequests = new Set();
  let condition = 'online';

  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  // A reload drops the previous document's requests without either event.
  page.on('framenavigated', () => pendingRequests.clear());

  function handleRoute(route) {
    if (condition === 'stalled') {
      // An unhandled request hangs until the next reload.
      return Promise.resolve();
    }
    pendingRequests.add(route.request());
    return condition === 'failing'
      ? route.fulfill({
          status: 500,
          json: { code: 'internalError', message: 'simulated failure' },
        })
      : route.continue();
  }
  await page.route(`${apiUrl}/**`, handleRoute);

  return {
    /** `newCondition` is `online`, `offline`, `stalled` or `failing`. */
    async setCondition(newCondition) {
      condition = newCondition;
      await page.context().setOffline(condition === 'offline');
    },
    /** Resolves once the page has rendered and no request is pending, stalled ones aside. */
    async waitUntilIdle() {
      const deadline = Date.now() + IDLE_TIMEOUT_MS;
      let wasBusy;
      do {
        if (Date.now() > deadline) {
          const urls = [...pendingRequests].map(request => request.url());
          pendingRequests.clear();
          throw new Error(
            `Requests still pending after ${IDLE_TIMEOUT_MS} ms: ${urls.join(', ')}`,
          );
        }
        wasBusy = pendingRequests.size > 0;
        await sleep(QUIET_PERIOD_MS);
        await page.evaluate(
          () =>
            new Promise(resolve =>
              requestIdleCallback(() => resolve(), { timeout: 2000 }),
            ),
        );
      } while (wasBusy || pendingRequests.size > 0);
    },
  };
}

module.exports = { controlNetwork };
