import type {KeyValueStorage} from '../../src/platform/storage';
import {MemoryStorage} from './MemoryStorage';
import {ObservableFake} from './ObservableFake';

export interface FakeKeyValueStorageState {
  isFailingReads: boolean;
  /** setMany and removeMany reject and change nothing, like a full disk. */
  isFailingWrites: boolean;
}

export interface RecordedWrite {
  key: string;
  valueLength: number;
}

/** Adds failure switches and a record of writes to a backing storage. */
export class FakeKeyValueStorage
  extends ObservableFake<FakeKeyValueStorageState>
  implements KeyValueStorage
{
  readonly writes: RecordedWrite[] = [];

  constructor(readonly backingStorage: KeyValueStorage = new MemoryStorage()) {
    super({isFailingReads: false, isFailingWrites: false});
  }

  async getAllKeys(): Promise<string[]> {
    this.assertSwitchOff('isFailingReads');
    return this.backingStorage.getAllKeys();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.assertSwitchOff('isFailingReads');
    return this.backingStorage.getMany(keys);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertSwitchOff('isFailingWrites');
    await this.backingStorage.setMany(entries);
    Object.entries(entries).forEach(([key, value]) =>
      this.writes.push({key, valueLength: value.length}),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertSwitchOff('isFailingWrites');
    await this.backingStorage.removeMany(keys);
  }

  /** Returns everything that is stored, whatever the failure switches say. */
  async getAllEntries(): Promise<Record<string, string | null>> {
    return this.backingStorage.getMany(await this.backingStorage.getAllKeys());
  }

  setFailingReads(isFailingReads: boolean): void {
    this.setState({isFailingReads});
  }

  setFailingWrites(isFailingWrites: boolean): void {
    this.setState({isFailingWrites});
  }

  private assertSwitchOff(name: keyof FakeKeyValueStorageState): void {
    if (this.state[name]) {
      throw new Error(`FakeKeyValueStorage call failed: ${name} is true`);
    }
  }
}
