/** Collects cleanup functions and runs them in reverse order, also after one of them fails. */
function createCleanupStack() {
  const cleanups = [];
  return {
    add: cleanup => cleanups.push(cleanup),
    async runAll() {
      const errors = [];
      while (cleanups.length > 0) {
        const cleanup = cleanups.pop();
        await cleanup().catch(error => errors.push(error));
      }
      if (errors.length > 0) {
        throw new AggregateError(
          errors,
          `Cleanup failed: ${errors.join('; ')}`,
        );
      }
    },
  };
}

module.exports = { createCleanupStack };
