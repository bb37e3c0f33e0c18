import {MemoryStorage} from '../../dev/fakes/MemoryStorage';
import {migrateStorage} from './migrations';

async function createStorageAtVersion(formatVersion) {
  const storage = new MemoryStorage();
  await storage.setMany({formatVersion: String(formatVersion), name: 'a'});
  return storage;
}

function createAppendMigration(suffix) {
  return async storage => ({
    name: (await storage.getMany(['name'])).name + suffix,
  });
}

it('marks empty storage as format 1', async () => {
  const storage = new MemoryStorage();

  await migrateStorage(storage);

  expect(await storage.getMany(['formatVersion'])).toEqual({
    formatVersion: '1',
  });
});

it('runs only the migrations after the stored version, in order', async () => {
  const storage = await createStorageAtVersion(1);

  await migrateStorage(storage, ['1', '2', '3'].map(createAppendMigration));

  expect(await storage.getMany(['formatVersion', 'name'])).toEqual({
    formatVersion: '3',
    name: 'a23',
  });
});

it('keeps the data and its version when a migration fails', async () => {
  const storage = await createStorageAtVersion(0);

  await expect(
    migrateStorage(storage, [() => Promise.reject(new Error('failed'))]),
  ).rejects.toThrow('failed');

  expect(await storage.getMany(['formatVersion', 'name'])).toEqual({
    formatVersion: '0',
    name: 'a',
  });
});
