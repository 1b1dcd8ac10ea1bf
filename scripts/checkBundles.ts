import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, REPOSITORY_ROOT } from './prerequisites';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|scripts)\//;

function readBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm, and this check needs only the source maps.
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--no-bytecode',
    ...PLATFORMS.flatMap((name) => ['-p', name]),
  ],
  {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  },
);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  // Without this, a change in the format of source paths would make the next check pass always.
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    exitWithMessage(`The source map of platform=${platform} does not list app/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    exitWithMessage(`The bundle of platform=${platform} contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
}
