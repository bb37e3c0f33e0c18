import type {School, User} from '../domain/models';
import type {KeyValueStorage} from '../platform/storage';
import {DocumentStorage} from './DocumentStorage';

const ACCOUNT_NAME = 'account';

export interface Account {
  user: User;
  /** The chosen school. */
  school: School;
}

/** The signed-in user's documents, which sign-out removes. */
export function createUserStorage(storage: KeyValueStorage): DocumentStorage {
  return new DocumentStorage(storage, 'user/');
}

export function loadAccount(
  storage: DocumentStorage,
): Promise<Account | undefined> {
  return storage.read<Account>(ACCOUNT_NAME);
}

export function saveAccount(
  storage: DocumentStorage,
  account: Account,
): Promise<void> {
  return storage.write({[ACCOUNT_NAME]: account});
}
