const { once } = require('node:events');

/** Wraps a child process that is expected to run until `stop` is called. */
function superviseProcess(childProcess, name) {
  const exit = once(childProcess, 'exit');
  return {
    async rejectOnExit() {
      const [exitCode, signalName] = await exit;
      throw new Error(`${name} exited with status ${exitCode ?? signalName}.`);
    },
    async stop() {
      childProcess.kill();
      await exit;
    },
  };
}

module.exports = { superviseProcess };
