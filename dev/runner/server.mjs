import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { LOOPBACK_ADDRESS, PYTHON_PATH, SERVER_DIRECTORY } from './environment.mjs';

const READINESS_TIMEOUT_MS = 90_000;
const READINESS_INTERVAL_MS = 250;

/** Runs a command of server/dev/__main__.py. Rejects with the command's own error output. */
export async function runDevCommand(commandArguments, variables = {}) {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv is missing: run "poetry --directory server install".');
  }
  try {
    await promisify(execFile)(PYTHON_PATH, ['-m', 'dev', ...commandArguments], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...variables },
    });
  } catch (error) {
    throw new Error(error.stderr?.trim() || error.message);
  }
}

/** Returns the environment variables for one server's URL, mail catcher and files. */
export function buildServerVariables({ serverUrl, mailPort, dataDirectory }) {
  return {
    PUBLIC_URL: serverUrl,
    MAIL_SERVER: LOOPBACK_ADDRESS,
    MAIL_PORT: String(mailPort),
    MAILBOX_DIRECTORY: path.join(dataDirectory, 'mail'),
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    CELERY_SCHEDULE_FILE: path.join(dataDirectory, 'celerybeat-schedule'),
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the API, the Celery worker with beat, and the mail catcher, for `concurrently`. */
export function buildServerCommands({ gunicornOptions, variables }) {
  const commandsByName = {
    api: `gunicorn dev.wsgi:app --no-control-socket ${gunicornOptions}`,
    worker:
      'celery --quiet --app dev.worker:celery worker --pool threads --concurrency 2 --beat ' +
      '--schedule "$CELERY_SCHEDULE_FILE" --without-gossip --without-mingle --without-heartbeat',
    mail:
      'aiosmtpd --nosetuid --smtputf8 --listen "$MAIL_SERVER:$MAIL_PORT" ' +
      '--class aiosmtpd.handlers.Mailbox "$MAILBOX_DIRECTORY"',
  };
  return Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command: `exec .venv/bin/python -m ${command}`,
    cwd: SERVER_DIRECTORY,
    env: variables,
  }));
}

/** Resolves once the readiness route succeeds. Rejects when one of `commands` exits first. */
export async function waitForServer(serverUrl, commands) {
  const deadline = Date.now() + READINESS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const exitedCommand = commands.find((command) => command.state === 'exited');
    if (exitedCommand) {
      throw new Error(`The ${exitedCommand.name} process exited during start-up.`);
    }
    const response = await fetch(`${serverUrl}/ready`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(READINESS_INTERVAL_MS);
  }
  throw new Error(`${serverUrl}/ready did not succeed within ${READINESS_TIMEOUT_MS} ms.`);
}
