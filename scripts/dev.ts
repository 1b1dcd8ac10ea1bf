import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import {
  getDatabaseUrl,
  getPort,
  PYTHON,
  REPOSITORY_ROOT,
  requireFreePort,
  requirePostgresql,
  requireServerPackages,
  SERVER_DIRECTORY,
} from './prerequisites';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function startDevelopment(): Promise<void> {
  const ports = {
    API_PORT: getPort('API_PORT', 8000),
    IDENTITY_PORT: getPort('IDENTITY_PORT', 9400),
    PREVIEW_PORT: getPort('PREVIEW_PORT', 8081),
  };
  const host = process.env.DEV_HOST ?? findLanAddress() ?? 'localhost';
  const databaseUrl = getDatabaseUrl();

  requireServerPackages();
  await requirePostgresql(databaseUrl);
  for (const [variableName, port] of Object.entries(ports)) {
    await requireFreePort(variableName, port);
    process.env[variableName] = String(port);
  }

  const apiUrl = `http://${host}:${ports.API_PORT}`;
  Object.assign(process.env, {
    DATABASE_URL: databaseUrl,
    DEV_HOST: host,
    PYTHONUNBUFFERED: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // dev/package.json pins no versions, so Expo has nothing to validate there.
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
  });

  const preparation = spawnSync(PYTHON, ['-m', 'dev.prepare', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  // dev.prepare has printed the reason.
  if (preparation.status !== 0) process.exit(1);

  console.log(`API: ${apiUrl}\nBrowser preview: http://localhost:${ports.PREVIEW_PORT}`);
  const { result } = concurrently(
    [
      { name: 'api', command: `${PYTHON} -m dev.serve`, cwd: SERVER_DIRECTORY },
      { name: 'worker', command: `${PYTHON} -m dev.worker`, cwd: SERVER_DIRECTORY },
      // Expo shows its QR code and reads keys only when it has the terminal.
      {
        name: 'expo',
        command: `npx expo start dev --dev-client --port ${ports.PREVIEW_PORT}`,
        cwd: REPOSITORY_ROOT,
        raw: true,
      },
    ],
    { prefix: 'name', killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  await result.catch(() => process.exit(1));
}

void startDevelopment();
