import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const NARROW_VIEWPORT = { width: 320, height: 693 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Chromium logs these itself for a refusal or a lost connection, both of which the app handles. */
const NETWORK_LOG_PATTERN =
  /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection to .* failed/;

export function findChromium() {
  const executablePath = [process.env.CHROMIUM_PATH ?? ['chromium', 'chromium-browser']]
    .flat()
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found: put chromium on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Returns the storage in which the preview's secure store holds the session of `user`. */
export function buildSignedInState(user) {
  const localStorage = [{ name: 'sessionToken', value: user.token }];
  return { cookies: [], origins: [{ origin: process.env.E2E_APP_URL, localStorage }] };
}

/** Sets the permission that the preview's notifications adapter starts with. */
export function setNotificationPermission(context, permission) {
  return context.addInitScript(
    ({ origin, value }) => {
      if (window.origin === origin) localStorage.fakeNotificationPermission ??= value;
    },
    { origin: process.env.E2E_APP_URL, value: permission },
  );
}

export async function emulateSafeArea(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Calls `onError` with the text of each uncaught exception and console error in `context`. */
export function listenForErrors(context, onError) {
  context.on('weberror', (webError) => onError(webError.error().stack ?? String(webError.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      onError(`${message.text()} (${message.location().url})`);
    }
  });
}
