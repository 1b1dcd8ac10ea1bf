import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';

export const REPOSITORY_ROOT = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

/** Relative to `SERVER_DIRECTORY`, so that a shell command needs no quoting. */
export const PYTHON = '.venv/bin/python';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@localhost:5432/belltower_dev';
const DEFAULT_POSTGRESQL_PORT = 5432;
const CONNECT_TIMEOUT_MS = 3000;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function getPort(variableName: string, defaultPort: number): number {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    exitWithMessage(`${variableName}=${process.env[variableName]} is not a port from 1 to 65535.`);
  }
  return port;
}

export function requireServerPackages(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  }
}

export async function requirePostgresql(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    exitWithMessage(`DATABASE_URL is not a URL: use the form ${DEFAULT_DATABASE_URL}.`);
  }
  const { hostname, port } = new URL(databaseUrl);
  // An empty host means a Unix socket, which only the server's driver can locate.
  if (hostname === '') return;
  const tcpPort = Number(port || DEFAULT_POSTGRESQL_PORT);
  const socket = connect(tcpPort, hostname.replace(/^\[|\]$/g, ''));
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    exitWithMessage(
      `PostgreSQL does not answer at ${hostname}:${tcpPort}: start it, or set DATABASE_URL.`,
    );
  }
  socket.destroy();
}

export async function requireFreePort(variableName: string, port: number): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is in use: stop its process, or set ${variableName} to another port.`,
    );
  }
  await once(server.close(), 'close');
}
