// Exports the production entry for iOS and Android, and checks each bundle's sources and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_PATH, EXPO_VARIABLES, ROOT_DIRECTORY } from '../dev/runner/environment.mjs';
import { createTemporaryDirectory } from './temporary-directory.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test)\//;

/** The Hermes compiler is published for Linux on x64 only. */
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(outputDirectory) {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync(EXPO_PATH, ['export', ...options], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://regulars.example.com', ...process.env, ...EXPO_VARIABLES },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkSources(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  // If the format of source paths changed, NON_PRODUCTION_SOURCE_PATTERN would never match.
  assert(sources.includes('/index.js'), `The ${platform} source map does not list /index.js.`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains non-production files.`);
  console.log(`${platform}: ${sources.length} sources, all of them production code`);
}

function checkSize(platform, bundlePath) {
  if (!canCompileBytecode) {
    console.log(`${platform}: bytecode size not checked on ${process.arch}`);
    return;
  }
  const byteCount = statSync(bundlePath).size;
  const summary = `${platform}: ${byteCount} bytes of bytecode, limit ${MAX_BYTECODE_BYTES}`;
  assert(byteCount <= MAX_BYTECODE_BYTES, summary);
  console.log(summary);
}

const outputDirectory = createTemporaryDirectory('bundles');
exportBundles(outputDirectory);
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  checkSources(platform, bundlePath);
  checkSize(platform, bundlePath);
}
