// Runs gofmt, go vet and the pinned golangci-lint on every Go module.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const TOOLS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/tools');
const CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'server/.golangci.yml');
const IGNORED_NAME_PATTERN = /^(\..*|android|ios|node_modules)$/;

function findModuleDirectories(directory) {
  return fs.readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    if (entry.isDirectory() && !IGNORED_NAME_PATTERN.test(entry.name)) {
      return findModuleDirectories(path.join(directory, entry.name));
    }
    return entry.name === 'go.mod' && directory !== TOOLS_DIRECTORY
      ? directory
      : [];
  });
}

/** Returns the command's standard output. If the command fails, prints the output and exits. */
function runCommand(cwd, command, args) {
  const { error, status, stdout } = spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    console.error(error?.message ?? stdout);
    process.exit(1);
  }
  return stdout.trim();
}

// `go tool -n` builds the tool and prints the path of its binary.
const linterPath = runCommand(TOOLS_DIRECTORY, 'go', [
  'tool',
  '-n',
  'golangci-lint',
]);

for (const directory of findModuleDirectories(PROJECT_DIRECTORY)) {
  console.log(
    `Linting the Go module in ${path.relative(PROJECT_DIRECTORY, directory)}`,
  );
  const unformattedPaths = runCommand(directory, 'gofmt', ['-l', '.']);
  if (unformattedPaths) {
    console.error(
      `Not formatted; run \`npm run format\`:\n${unformattedPaths}`,
    );
    process.exit(1);
  }
  runCommand(directory, 'go', ['vet', './...']);
  runCommand(directory, linterPath, [
    'run',
    '--allow-parallel-runners',
    '--config',
    CONFIG_PATH,
  ]);
}
