import {MemoryStorage} from '../../dev/fakes/MemoryStorage';
import {DocumentStorage} from './DocumentStorage';

function createStorages() {
  const memory = new MemoryStorage();
  return {memory, documents: new DocumentStorage(memory, 'user/')};
}

async function readValues(memory) {
  return Object.values(await memory.getMany(await memory.getAllKeys()));
}

it('resolves to undefined for a missing document', async () => {
  const {documents} = createStorages();

  expect(await documents.read('missing')).toBeUndefined();
});

it('reads back a document that spans several chunks', async () => {
  const {documents} = createStorages();
  const document = {text: 'é🎟'.repeat(400_000)};

  await documents.write({large: document});

  expect(await documents.read('large')).toEqual(document);
});

it('stores no value over 1 MB', async () => {
  const {memory, documents} = createStorages();

  await documents.write({large: '€'.repeat(1_000_000)});

  const sizes = (await readValues(memory)).map(text => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
});

it('never splits a surrogate pair between chunks', async () => {
  const {memory, documents} = createStorages();

  await documents.write({large: '🎟'.repeat(400_000)});

  const values = await readValues(memory);
  expect(values.every(text => text.isWellFormed())).toBe(true);
});

it('removes the chunks that a smaller document no longer needs', async () => {
  const {memory, documents} = createStorages();
  await documents.write({name: 'x'.repeat(700_000)});

  await documents.write({name: 'small'});

  expect(await memory.getAllKeys()).toEqual(['user/name', 'user/name#0']);
});

it('destroys only the documents under its prefix', async () => {
  const {memory, documents} = createStorages();
  const otherDocuments = new DocumentStorage(memory, 'scans/');
  await documents.write({name: 1});
  await otherDocuments.write({name: 2});

  await documents.destroy();

  expect(await memory.getAllKeys()).toEqual(['scans/name', 'scans/name#0']);
});

it('runs later operations after one fails', async () => {
  const {memory, documents} = createStorages();
  jest.spyOn(memory, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  await expect(documents.write({name: 1})).rejects.toThrow('disk full');

  await documents.write({name: 2});

  expect(await documents.read('name')).toBe(2);
});
