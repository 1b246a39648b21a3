/** Waits for all `promises` and throws one error that lists every failure. */
async function waitForAll(promises) {
  const results = await Promise.allSettled(promises);
  const failures = results.filter(result => result.status === 'rejected');
  if (failures.length > 0) {
    throw new Error(failures.map(({ reason }) => reason.message).join('\n'));
  }
}

module.exports = { waitForAll };
