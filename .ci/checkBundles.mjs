// Reads the source maps that `npm run export:native` writes, and fails if the iOS or Android bundle
// contains development or test code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_MODULE_PATTERN = /^\/(bench|dev|test|e2e|src\/(.*\/)?__tests__)\//;

function readModulePaths(platform) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')))
    .flatMap((sourceMap) => sourceMap.sources);
}

for (const platform of ['ios', 'android']) {
  const modulePaths = readModulePaths(platform);
  // Confirms the path format, without which the pattern would match nothing and always pass.
  assert.ok(modulePaths.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);

  const developmentPaths = modulePaths.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  assert.deepEqual(developmentPaths, [], `The ${platform} bundle contains ${developmentPaths}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
}
