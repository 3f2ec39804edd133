import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { glob } from 'tinyglobby';

import { EXPO_PATH, EXPO_VARIABLES, ROOT_DIRECTORY } from '../../dev/runner/environment.mjs';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');
const SOURCE_HASH_PATH = path.join(EXPORT_DIRECTORY, 'source-hash');
const SOURCE_PATTERNS = ['{app,assets,dev,src}/**', '*.{css,js,json}'];
const IGNORED_PATTERNS = ['dev/{dist,runner}/**', '**/*.d.ts', '{eslint,jest}.config.js'];

/** Expo inlines the server's URL. A placeholder lets runs on different ports share one export. */
const SERVER_URL_PLACEHOLDER = 'http://server-url.invalid';

async function computeSourceHash() {
  const sourcePaths = await glob(SOURCE_PATTERNS, {
    cwd: ROOT_DIRECTORY,
    ignore: IGNORED_PATTERNS,
  });
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths.sort()) {
    hash.update(sourcePath).update(await readFile(path.join(ROOT_DIRECTORY, sourcePath)));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the last export has the same sources. */
export async function updateWebExport() {
  const sourceHash = await computeSourceHash();
  if (sourceHash === (await readFile(SOURCE_HASH_PATH, 'utf8').catch(() => null))) {
    return;
  }
  console.log('Exporting the browser preview');
  // The CLI accepts the project directory only last, and only after an option with a value.
  const options = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  await promisify(execFile)(EXPO_PATH, ['export', ...options, 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_VARIABLES, EXPO_PUBLIC_API_URL: SERVER_URL_PLACEHOLDER },
  });
  await writeFile(SOURCE_HASH_PATH, sourceHash);
}

/** Copies the export to `outputDirectory`, configured for the server at `serverUrl`. */
export async function copyWebExport(outputDirectory, serverUrl) {
  await cp(EXPORT_DIRECTORY, outputDirectory, { recursive: true });
  for (const scriptPath of await glob('**/*.js', { cwd: outputDirectory, absolute: true })) {
    const script = await readFile(scriptPath, 'utf8');
    await writeFile(scriptPath, script.replaceAll(SERVER_URL_PLACEHOLDER, serverUrl));
  }
}
