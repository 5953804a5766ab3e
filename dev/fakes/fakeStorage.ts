import { sumValues } from '@/domain/arrays';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

/** In-memory AsyncStorage. As on iOS, `multiSet` and `multiRemove` are not atomic. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The key of each value that was stored, in order. */
  writtenKeys: string[] = [];
  /** Keys whose read rejects, as Android's does for a value over about 2 MB. */
  readonly unreadableKeys = new Set<string>();

  /** The most characters that the values can hold in all. */
  private capacity = Infinity;
  private areReadsFailing = false;
  private remainingWriteCount = Infinity;

  /** Returns the first key of the record `id`. */
  getRecordKey(id: string): string {
    const key = [...this.values.keys()].find((candidate) => candidate.endsWith(id));
    if (key === undefined) throw new Error(`Expected a stored record with id ${id}`);
    return key;
  }

  failReads(): void {
    this.areReadsFailing = true;
  }

  failWrites(): void {
    this.failWritesAfter(0);
  }

  /** Lets `writeCount` more keys be stored or removed, then rejects every write. */
  failWritesAfter(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  /** Sets `capacity` to what the values hold now, so that only a removal makes room. */
  fillDisk(): void {
    this.capacity = this.getUsedCapacity();
  }

  clearFailures(): void {
    this.capacity = Infinity;
    this.areReadsFailing = false;
    this.remainingWriteCount = Infinity;
    this.unreadableKeys.clear();
  }

  async getAllKeys(): Promise<string[]> {
    if (this.areReadsFailing) throw new Error('Failed to list the storage keys');
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.readValue(key)]);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeValue(key, value);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) throw new Error('AsyncStorage rejects a multiSet with no entries');
    for (const [key, value] of entries) this.writeValue(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  private readValue(key: string): string | null {
    if (this.areReadsFailing || this.unreadableKeys.has(key)) {
      throw new Error(`Failed to read key "${key}"`);
    }
    return this.values.get(key) ?? null;
  }

  private writeValue(key: string, value: string): void {
    this.countWrite(key);
    const addedLength = value.length - (this.values.get(key)?.length ?? 0);
    if (this.capacity < Infinity && this.getUsedCapacity() + addedLength > this.capacity) {
      throw createDiskFullError(key);
    }
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }

  private getUsedCapacity(): number {
    return sumValues([...this.values.values()].map((value) => value.length));
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount === 0) throw createDiskFullError(key);
    this.remainingWriteCount -= 1;
  }
}

function createDiskFullError(key: string): Error {
  return new Error(`Failed to write key "${key}": No space left on device`);
}
