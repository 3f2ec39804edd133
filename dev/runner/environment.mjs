import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
export const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo');

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Keeps the Expo CLI from contacting Expo's servers, which none of our commands needs. */
export const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
