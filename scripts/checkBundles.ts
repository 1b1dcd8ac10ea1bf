import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, REPOSITORY_ROOT } from './prerequisites';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|scripts)\//;
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_SIZE_MB = 7.5;
const MAX_ASSET_SIZE_MB = 3;

/** The part of Expo's metadata.json that lists each platform's files. */
interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

/** This script's arguments, such as --no-bytecode, go to `expo export`. */
function exportBundles(): void {
  const options = ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...options, ...process.argv.slice(2)], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
}

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function checkSources(bundleFileName: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundleFileName}.map`);
  // Without this, a change in the format of source paths would make the next check pass always.
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    exitWithMessage(`The source map of bundle=${bundleFileName} does not list app/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    exitWithMessage(`bundle=${bundleFileName} contains ${developmentSources.join(', ')}`);
  }
}

function checkSize(label: string, fileNames: string[], maxSizeMb: number): void {
  const sizeBytes = [...new Set(fileNames)]
    .map((fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size)
    .reduce((total, size) => total + size, 0);
  const sizeMb = sizeBytes / BYTES_PER_MB;
  console.log(`${label}: ${sizeMb.toFixed(2)} MB (limit ${maxSizeMb} MB)`);
  if (sizeMb > maxSizeMb) exitWithMessage(`${label}: sizeMb=${sizeMb} exceeds ${maxSizeMb}`);
}

exportBundles();
const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const assetFileNames = assets.map((asset) => asset.path);
  checkSources(bundle);
  checkSize(`${platform} bundle (${path.extname(bundle)})`, [bundle], MAX_BUNDLE_SIZE_MB);
  checkSize(`${platform} assets`, assetFileNames, MAX_ASSET_SIZE_MB);
}
console.log('Neither bundle contains a file from dev/ or the tests.');
