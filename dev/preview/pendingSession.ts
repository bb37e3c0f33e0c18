import type {PlatformServices} from '../../src/platform/PlatformServices';
import {createSessionStore} from '../../src/store/sessionStore';
import type {DevSession} from '../devApi';

const PENDING_SESSION_KEY = 'pendingSession';

/** Makes the next launch start signed in, as if the user had just entered a code. */
export function setPendingSession(session: DevSession): void {
  localStorage.setItem(PENDING_SESSION_KEY, JSON.stringify(session));
}

/** Stores the pending session, if there is one, through the app's own sign-in. */
export async function storePendingSession(
  services: PlatformServices,
): Promise<void> {
  const json = localStorage.getItem(PENDING_SESSION_KEY);
  if (json === null) {
    return;
  }
  localStorage.removeItem(PENDING_SESSION_KEY);
  const {token, user, school}: DevSession = JSON.parse(json);
  const {restoreSession, signIn} = createSessionStore(services).getState();
  await restoreSession();
  await signIn(token, {user, school});
}
