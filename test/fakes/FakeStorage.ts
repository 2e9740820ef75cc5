import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  writeCount = 0;
  /** The number of writes that still succeed. Later ones throw, as on a full disk or in a crash. */
  remainingWriteCount = Infinity;

  getString(key: string) {
    return this.values.get(key);
  }

  set(key: string, value: string) {
    this.countWrite();
    this.values.set(key, value);
  }

  remove(key: string) {
    this.countWrite();
    this.values.delete(key);
  }

  getAllKeys() {
    return Array.from(this.values.keys());
  }

  clearAll() {
    this.countWrite();
    this.values.clear();
  }

  private countWrite() {
    if (this.remainingWriteCount <= 0) {
      throw new Error('FakeStorage rejected the write: remainingWriteCount is 0');
    }
    this.remainingWriteCount -= 1;
    this.writeCount += 1;
  }
}
