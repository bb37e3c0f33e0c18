import type {DocumentStorage} from './DocumentStorage';

const PROMPT_NAME = 'notifications/hasPrompted';
const PUSH_TOKEN_NAME = 'notifications/pushToken';

export async function loadHasPrompted(
  storage: DocumentStorage,
): Promise<boolean> {
  return (await storage.read<boolean>(PROMPT_NAME)) ?? false;
}

export function saveHasPrompted(storage: DocumentStorage): Promise<void> {
  return storage.write({[PROMPT_NAME]: true});
}

/** The push token that the server holds for this session, or null. */
export async function loadUploadedToken(
  storage: DocumentStorage,
): Promise<string | null> {
  return (await storage.read<string | null>(PUSH_TOKEN_NAME)) ?? null;
}

export function saveUploadedToken(
  storage: DocumentStorage,
  token: string | null,
): Promise<void> {
  return storage.write({[PUSH_TOKEN_NAME]: token});
}
