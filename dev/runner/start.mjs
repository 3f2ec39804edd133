// `npm run dev` and, with --phone, `npm run dev:phone`.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';
import getPort from 'get-port';

import {
  EXPO_VARIABLES,
  LOOPBACK_ADDRESS,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './environment.mjs';
import {
  buildServerCommands,
  buildServerVariables,
  runDevCommand,
  waitForServer,
} from './server.mjs';

const KILL_TIMEOUT_MS = 5000;

function findLanAddress() {
  const address =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) {
    throw new Error('No local network address was found: set LAN_ADDRESS.');
  }
  return address;
}

async function readFreePort(variableName, defaultPort, host) {
  const port = Number(process.env[variableName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName} must be a port number, got "${process.env[variableName]}".`);
  }
  if ((await getPort({ port, host })) !== port) {
    throw new Error(`Port ${port} is in use: free it or set ${variableName}.`);
  }
  return port;
}

function buildMetroCommand({ isForPhone, host, metroPort, serverUrl }) {
  return {
    name: 'metro',
    command: `exec node_modules/.bin/expo start dev --port ${metroPort} ${isForPhone ? '--lan --dev-client' : '--localhost'}`,
    cwd: ROOT_DIRECTORY,
    // Expo needs the terminal itself for its QR code and keyboard commands.
    raw: true,
    env: {
      ...EXPO_VARIABLES,
      EXPO_PUBLIC_API_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      ...(!isForPhone && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  };
}

function printAddresses({ appUrl, serverUrl }) {
  console.log(`
Regulars is running. Ctrl-C stops it.
  App          ${appUrl}
  API          ${serverUrl}/api/v1
  Mail         ${serverUrl}/dev/mail
  Test logins  dev/logins.json
`);
}

async function startDevelopment(isForPhone) {
  const host = isForPhone ? findLanAddress() : LOOPBACK_ADDRESS;
  const apiPort = await readFreePort('API_PORT', 8000, host);
  const metroPort = await readFreePort('METRO_PORT', 8081, host);
  const mailPort = await getPort({ host: LOOPBACK_ADDRESS });
  const serverUrl = `http://${host}:${apiPort}`;
  const dataDirectory = path.join(SERVER_DIRECTORY, 'var');
  const variables = buildServerVariables({ serverUrl, mailPort, dataDirectory });

  await runDevCommand(['prepare'], variables);
  await runDevCommand(['seed'], variables);

  const gunicornOptions = `--bind ${host}:${apiPort} --workers 1 --graceful-timeout 1 --reload`;
  const { commands, result } = concurrently(
    [
      ...buildServerCommands({ gunicornOptions, variables }),
      buildMetroCommand({ isForPhone, host, metroPort, serverUrl }),
    ],
    {
      prefix: 'name',
      prefixColors: ['auto'],
      killOthersOn: ['success', 'failure'],
      killTimeout: KILL_TIMEOUT_MS,
      successCondition: 'first',
    },
  );
  result.catch(() => {
    process.exitCode = 1;
  });

  await waitForServer(serverUrl, commands);
  // Metro listens on whichever of 127.0.0.1 and ::1 the name localhost resolves to.
  printAddresses({ appUrl: `http://${isForPhone ? host : 'localhost'}:${metroPort}`, serverUrl });
}

const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
try {
  await startDevelopment(values.phone);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
