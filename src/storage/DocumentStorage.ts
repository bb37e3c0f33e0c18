import {createSerialQueue} from '../domain/serialQueue';
import type {KeyValueStorage} from '../platform/storage';

/** At three UTF-8 bytes per UTF-16 code unit, a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_SEPARATOR = '#';

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from(
    {length: chunkCount},
    (_, index) => `${key}${CHUNK_SEPARATOR}${index}`,
  );
}

/**
 * JSON documents of any size, under a key prefix. A document's key holds its
 * chunk count and `key#N` holds chunk N, because Android cannot read a large
 * value. Operations run one at a time, in call order.
 */
export class DocumentStorage {
  private readonly enqueue = createSerialQueue();
  private isDestroyed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  /** Resolves to undefined when name is not stored. */
  read<Document>(name: string): Promise<Document | undefined> {
    return this.enqueue(async () => {
      const chunkKeys = await this.readChunkKeys([name]);
      if (chunkKeys.length === 0) {
        return undefined;
      }
      const chunks = await this.storage.getMany(chunkKeys);
      return JSON.parse(chunkKeys.map(key => chunks[key]).join(''));
    });
  }

  listNames(namePrefix: string): Promise<string[]> {
    return this.enqueue(async () => {
      const keys = await this.listKeys(namePrefix);
      return keys
        .filter(key => !key.includes(CHUNK_SEPARATOR))
        .map(key => key.slice(this.prefix.length));
    });
  }

  /** Writes all documents, keyed by name, in one transaction. */
  write(documents: Record<string, unknown>): Promise<void> {
    return this.enqueueChange(async () => {
      const entries: Record<string, string> = {};
      for (const [name, document] of Object.entries(documents)) {
        const key = this.prefix + name;
        const chunks = splitIntoChunks(JSON.stringify(document));
        entries[key] = String(chunks.length);
        getChunkKeys(key, chunks.length).forEach((chunkKey, index) => {
          entries[chunkKey] = chunks[index] ?? '';
        });
      }
      const previousKeys = await this.readChunkKeys(Object.keys(documents));
      await this.storage.setMany(entries);
      const staleKeys = previousKeys.filter(key => !(key in entries));
      if (staleKeys.length > 0) {
        await this.storage.removeMany(staleKeys);
      }
    });
  }

  remove(names: string[]): Promise<void> {
    return this.enqueueChange(async () => {
      const keys = names.map(name => this.prefix + name);
      const chunkKeys = await this.readChunkKeys(names);
      await this.storage.removeMany([...keys, ...chunkKeys]);
    });
  }

  /** Removes every document, and ignores all later changes to this instance. */
  destroy(): Promise<void> {
    this.isDestroyed = true;
    return this.enqueue(async () =>
      this.storage.removeMany(await this.listKeys('')),
    );
  }

  private async listKeys(namePrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(this.prefix + namePrefix));
  }

  private async readChunkKeys(names: string[]): Promise<string[]> {
    const keys = names.map(name => this.prefix + name);
    const chunkCounts = await this.storage.getMany(keys);
    return keys.flatMap(key =>
      getChunkKeys(key, Number(chunkCounts[key] ?? 0)),
    );
  }

  private enqueueChange(change: () => Promise<void>): Promise<void> {
    return this.isDestroyed ? Promise.resolve() : this.enqueue(change);
  }
}
