/** Waits for all `checks` and throws one error that lists every failure. */
async function runChecks(checks) {
  const results = await Promise.allSettled(checks);
  const failures = results.filter(result => result.status === 'rejected');
  if (failures.length > 0) {
    throw new Error(failures.map(({ reason }) => reason.message).join('\n'));
  }
}

module.exports = { runChecks };
