import type {KeyValueStorage} from '../platform/storage';

const FORMAT_VERSION_KEY = 'formatVersion';

/** Returns the entries to write. They commit together with the new version. */
type StorageMigration = (
  storage: KeyValueStorage,
) => Promise<Record<string, string>>;

/** Entry N upgrades format N to N + 1. Format 0 is empty storage. */
const storageMigrations: StorageMigration[] = [async () => ({})];

export async function migrateStorage(
  storage: KeyValueStorage,
  migrations = storageMigrations,
): Promise<void> {
  const stored = await storage.getMany([FORMAT_VERSION_KEY]);
  let formatVersion = Number(stored[FORMAT_VERSION_KEY] ?? 0);
  for (const migration of migrations.slice(formatVersion)) {
    const entries = await migration(storage);
    formatVersion += 1;
    await storage.setMany({
      ...entries,
      [FORMAT_VERSION_KEY]: String(formatVersion),
    });
  }
}
