import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, getDatabaseUrl, getPort } from '../../scripts/prerequisites';

const basePort = getPort('E2E_BASE_PORT', 8900);

export const API_PORT = basePort;
export const IDENTITY_PORT = basePort + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const STUB_API_PORT = basePort + 3;
export const STUB_API_URL = `http://127.0.0.1:${STUB_API_PORT}`;

/** E2E_PREVIEW_URL names a running Metro. Without it, the tests serve an exported build. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${basePort + 2}`;
export const PREVIEW_PORT = Number(new URL(PREVIEW_URL).port);

export function getE2eDatabaseUrl() {
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.pathname = `/belltower_e2e_${basePort}`;
  return databaseUrl.href;
}

export function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find((candidate) => existsSync(candidate)) ??
    exitWithMessage('Chromium is not on PATH: install it, or set CHROMIUM_PATH.')
  );
}
