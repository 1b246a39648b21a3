const SESSION_STORAGE_KEY = 'floorsight.session';

// Chromium itself logs every failed request, including those that a test provokes.
const FAILED_REQUEST_PATTERN =
  /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Returns an array that receives the errors and warnings of every page in `context`. */
function collectConsoleProblems(context) {
  const problems = [];
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', webError =>
    problems.push(`uncaught: ${webError.error().stack}`),
  );
  return problems;
}

/**
 * Opens the preview with `session`, a response of POST /auth/login, in the keychain stand-in.
 * The session is written once, so a sign-out survives a reload.
 */
async function openSignedIn(page, session) {
  await page.route(
    '/blank',
    route => route.fulfill({ contentType: 'text/html', body: '' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SESSION_STORAGE_KEY, JSON.stringify(session)],
  );
  await page.goto('/');
}

module.exports = { collectConsoleProblems, openSignedIn };
