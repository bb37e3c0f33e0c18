import fc from 'fast-check';
import {MemoryStorage} from '../../dev/fakes/MemoryStorage';
import {DocumentStorage} from './DocumentStorage';
import {prepareLogAppend, readLog} from './pagedLog';

it('reads back the entries of any sequence of appends, in order', async () => {
  const appendSize = fc.oneof(fc.nat(1200), fc.constantFrom(0, 1, 499, 500));

  await fc.assert(
    fc.asyncProperty(fc.array(appendSize, {maxLength: 6}), async sizes => {
      const storage = new DocumentStorage(new MemoryStorage(), '');
      const expectedEntries = [];
      for (const length of sizes) {
        const start = expectedEntries.length;
        const entries = Array.from({length}, (_, index) => start + index);
        await storage.write(await prepareLogAppend(storage, 'log', entries));
        expectedEntries.push(...entries);
      }

      const pages = [];
      await readLog(storage, 'log', page => pages.push(page));

      expect(pages.flat()).toEqual(expectedEntries);
    }),
    {seed: 20271015, numRuns: 40},
  );
});
