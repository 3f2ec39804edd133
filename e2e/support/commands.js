// Changes that no user can make through the API. They run as commands of server/dev.
import { runDevCommand } from '../../dev/runner/server.mjs';

export function runServerCommand(...commandArguments) {
  return runDevCommand(commandArguments, JSON.parse(process.env.E2E_SERVER_VARIABLES));
}

/** Moves the start of `occurrence` relative to now; a negative value is in the past. */
export function moveOccurrence(occurrence, startsInMinutes) {
  return runServerCommand('move-occurrence', occurrence.id, `--starts-in=${startsInMinutes}`);
}

/** @param {'active' | 'lapsed'} state */
export function setPremium(user, state) {
  return runServerCommand('set-premium', user.email, state);
}
