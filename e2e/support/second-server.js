import { concurrently } from 'concurrently';
import getPort from 'get-port';

import { LOOPBACK_ADDRESS } from '../../dev/runner/environment.mjs';
import { buildServerCommands, waitForServer } from '../../dev/runner/server.mjs';

/**
 * Starts one more web worker, with the run's database and Redis, on a port of its own. Workers
 * that share a port leave it to the kernel which of them gets a connection.
 */
export async function startSecondServer() {
  const port = await getPort({ host: LOOPBACK_ADDRESS });
  const apiCommands = buildServerCommands({
    gunicornOptions: `--bind ${LOOPBACK_ADDRESS}:${port} --workers 1 --log-level warning`,
    variables: JSON.parse(process.env.E2E_SERVER_VARIABLES),
  }).filter(({ name }) => name === 'api');
  const { commands, result } = concurrently(apiCommands, { raw: true });
  const exit = Promise.allSettled([result]);

  function stop() {
    commands.forEach((command) => command.kill('SIGKILL'));
    return exit;
  }

  await waitForServer(`http://${LOOPBACK_ADDRESS}:${port}`, commands).catch(async (error) => {
    await stop();
    throw error;
  });
  return { port, stop };
}

/** Reloads `page` with its requests and its socket sent to `port`. Returns the socket. */
export async function switchServer(page, port) {
  await page.addInitScript(
    ([oldHost, newHost]) => {
      const rewriteUrl = (url) => String(url).replace(oldHost, newHost);
      const { open } = globalThis.XMLHttpRequest.prototype;
      globalThis.XMLHttpRequest.prototype.open = function openRewrittenUrl(method, url, ...rest) {
        open.call(this, method, rewriteUrl(url), ...rest);
      };
      globalThis.WebSocket = class extends globalThis.WebSocket {
        constructor(url, protocols) {
          super(rewriteUrl(url), protocols);
        }
      };
    },
    [new URL(process.env.E2E_SERVER_URL).host, `${LOOPBACK_ADDRESS}:${port}`],
  );
  const socket = page.waitForEvent('websocket', (item) => item.url().includes(`:${port}/`));
  await page.reload();
  return socket;
}
