const path = require('node:path');

/** Returns the modules of a bundle's `sourceMap` that are under dev/, relative to `rootDirectory`. */
function findDevModules(sourceMap, rootDirectory) {
  return sourceMap.sources
    .map(source =>
      path.relative(rootDirectory, path.resolve(rootDirectory, source)),
    )
    .filter(modulePath => modulePath.startsWith(`dev${path.sep}`));
}

module.exports = { findDevModules };
