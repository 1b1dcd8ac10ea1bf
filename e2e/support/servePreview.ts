import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../scripts/prerequisites';
import { PREVIEW_PORT, PREVIEW_URL } from './environment';

const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

const fileNames = new Set(
  readdirSync(BUILD_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((fileName) =>
    statSync(path.join(BUILD_DIRECTORY, fileName)).isFile(),
  ),
);

// `expo serve` answers 404 for a deep link, which needs index.html.
createServer((request, response) => {
  const requestedName = decodeURIComponent(
    new URL(request.url ?? '/', PREVIEW_URL).pathname.slice(1),
  );
  const fileName = fileNames.has(requestedName) ? requestedName : 'index.html';
  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream',
  );
  response.end(readFileSync(path.join(BUILD_DIRECTORY, fileName)));
}).listen(PREVIEW_PORT, 'localhost');
