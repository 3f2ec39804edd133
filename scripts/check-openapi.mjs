// Fails when server/openapi.json differs from what the routes generate.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../dev/runner/environment.mjs';
import { createTemporaryDirectory } from './temporary-directory.mjs';

const committedPath = path.join(SERVER_DIRECTORY, 'openapi.json');
const generatedPath = path.join(createTemporaryDirectory('openapi'), 'openapi.json');

execFileSync(PYTHON_PATH, ['-m', 'regulars.openapi', generatedPath], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});

if (!readFileSync(generatedPath).equals(readFileSync(committedPath))) {
  console.error('server/openapi.json is stale: run "npm run generate:api".');
  process.exitCode = 1;
}
