// Usage: node .ci/check-bundle.js SOURCE_MAP
// Fails when a release bundle contains development or test code.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const NON_PRODUCTION_PATH =
  /^(dev|test|e2e|benchmarks)\/|^src\/.*\.test\.tsx?$/;

const sourceMapPath = process.argv[2];
const sources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(
  source => path.relative(process.cwd(), source),
);
const forbiddenSources = sources.filter(source =>
  NON_PRODUCTION_PATH.test(source),
);

if (!sources.includes('src/app.tsx')) {
  throw new Error(`${sourceMapPath} does not list src/app.tsx`);
}
if (forbiddenSources.length > 0) {
  throw new Error(`${sourceMapPath} lists ${forbiddenSources.join(', ')}`);
}
console.log(`${sources.length} modules, none from development or test code`);
