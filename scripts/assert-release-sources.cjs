const { relative, resolve, sep } = require('node:path');

const ENTRY_FILE = 'index.js';
const RELEASE_SOURCE_PATTERN =
  /^(index\.js$|App\.tsx$|app\.json$|__prelude__$|src\/|server\/src\/domain\/|node_modules\/)/;

/** Throws unless every path in `sources`, the list in a bundle's source map, belongs in a release. */
function assertReleaseSources(sources, rootDirectory) {
  const relativePaths = sources.map(source =>
    relative(rootDirectory, resolve(rootDirectory, source)).replaceAll(sep, '/'),
  );
  if (!relativePaths.includes(ENTRY_FILE)) {
    throw new Error(`sources must include the entry file ${ENTRY_FILE}`);
  }
  const forbiddenPaths = relativePaths.filter(path => !RELEASE_SOURCE_PATTERN.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`A release bundle must not contain: ${forbiddenPaths.join(', ')}`);
  }
}

module.exports = { assertReleaseSources };
