import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { concurrently } from 'concurrently';
import getPort from 'get-port';
import sirv from 'sirv';

import { LOOPBACK_ADDRESS, ROOT_DIRECTORY } from '../../dev/runner/environment.mjs';
import {
  buildServerCommands,
  buildServerVariables,
  runDevCommand,
  waitForServer,
} from '../../dev/runner/server.mjs';
import { copyWebExport, updateWebExport } from './web-export.js';

const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, '.cache', 'e2e', 'server.log');

/** Starts a server that shares no database, Redis key, file or port with any other run. */
async function startServer(dataDirectory, cleanups) {
  const runName = `regulars_e2e_${randomBytes(4).toString('hex')}`;
  const apiPort = await getPort({ host: LOOPBACK_ADDRESS });
  const mailPort = await getPort({ host: LOOPBACK_ADDRESS });
  const serverUrl = `http://${LOOPBACK_ADDRESS}:${apiPort}`;
  const variables = {
    ...buildServerVariables({ serverUrl, mailPort, dataDirectory }),
    DATABASE_NAME: runName,
    REDIS_KEY_PREFIX: runName,
    POLL_INTERVAL_SECONDS: '1',
    BCRYPT_ROUNDS: '4',
  };

  cleanups.push(() => runDevCommand(['drop', '--yes'], variables));
  await runDevCommand(['prepare'], variables);

  await mkdir(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const gunicornOptions = `--bind ${LOOPBACK_ADDRESS}:${apiPort} --workers 2`;
  const { commands, result } = concurrently(buildServerCommands({ gunicornOptions, variables }), {
    prefix: 'name',
    outputStream: createWriteStream(SERVER_LOG_PATH),
    // A crashed worker would otherwise only show as mail that never arrives.
    killOthersOn: ['success', 'failure'],
  });
  const exit = Promise.allSettled([result]);
  cleanups.push(() => {
    commands.forEach((command) => command.kill('SIGKILL'));
    return exit;
  });
  await waitForServer(serverUrl, commands).catch((error) => {
    throw new Error(`${error.message} See ${SERVER_LOG_PATH}.`);
  });
  return { serverUrl, variables };
}

async function startPreview(outputDirectory, serverUrl, cleanups) {
  await copyWebExport(outputDirectory, serverUrl);
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  cleanups.push(() => server.close());
  return `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
}

/** Starts the server and the preview, and passes their addresses on in E2E_* variables. */
export default async function setUpRun() {
  await updateWebExport();

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'regulars-e2e-'));
  const cleanups = [() => rm(dataDirectory, { recursive: true, force: true })];

  async function tearDownRun() {
    for (const cleanUp of cleanups.toReversed()) {
      await Promise.resolve(cleanUp()).catch((error) => console.error(error.message));
    }
  }

  try {
    const { serverUrl, variables } = await startServer(dataDirectory, cleanups);
    const previewDirectory = path.join(dataDirectory, 'preview');
    process.env.E2E_APP_URL = await startPreview(previewDirectory, serverUrl, cleanups);
    process.env.E2E_SERVER_URL = serverUrl;
    process.env.E2E_SERVER_VARIABLES = JSON.stringify(variables);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
