// Writes each platform's release bundle, assets and Hermes bytecode to build/<platform>/.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { findDevModules } = require('./findDevModules');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const HERMESC_PATH_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath, args) {
  execFileSync(executablePath, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

function createBundle(platform, bundlePath, sourceMapPath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    // As in the Gradle and Xcode builds, which leave optimisation to Hermes.
    '--minify=false',
  ]);
}

function assertNoDevModules(sourceMapPath) {
  const sourceMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devModules = findDevModules(sourceMap, ROOT_DIRECTORY);
  if (devModules.length > 0) {
    throw new Error(`The release bundle includes ${devModules.join(', ')}.`);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATH_BY_HOST[process.platform],
  );
  runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function buildPlatform(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  createBundle(platform, bundlePath, sourceMapPath);
  assertNoDevModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  console.log(
    `${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${megabytes.toFixed(1)} MB`,
  );
}

buildPlatform('android');
buildPlatform('ios');
