import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/runner/environment.mjs';

/**
 * Creates a directory that is deleted when the process exits. It is inside the project, because
 * `expo export` requires that and a copy of the app there resolves the project's node_modules.
 */
export function createTemporaryDirectory(prefix) {
  const cacheDirectory = path.join(ROOT_DIRECTORY, '.cache');
  mkdirSync(cacheDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(cacheDirectory, `${prefix}-`));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
