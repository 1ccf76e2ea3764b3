import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Failure } from '../../../contract/errors';
import type { Storage } from '../storage';

/** Before Android 12, SQLite takes 999 values in one statement. */
const KEYS_PER_STATEMENT = 900;
/** The library passes on SQLite's wording and drops its code. */
const DISK_FULL = /disk is full|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC/i;

const database = createAsyncStorage('lonsira');

function inBatches<Result>(
  keys: string[],
  run: (batch: string[]) => Promise<Result>,
): Promise<Result[]> {
  const batches = Array.from({ length: Math.ceil(keys.length / KEYS_PER_STATEMENT) }, (_, index) =>
    keys.slice(index * KEYS_PER_STATEMENT, (index + 1) * KEYS_PER_STATEMENT),
  );
  return Promise.all(batches.map(run));
}

export const storage: Storage = {
  getAllKeys: () => database.getAllKeys(),
  async getMany(keys) {
    const batches = await inBatches(keys, batch => database.getMany(batch));
    const found = new Map(batches.flatMap(rows => Object.entries(rows)));
    return Object.fromEntries(keys.map(key => [key, found.get(key) ?? null]));
  },
  async setMany(rows) {
    try {
      await database.setMany(rows);
    } catch (error) {
      throw DISK_FULL.test(String(error)) ? new Failure('storage_full') : error;
    }
  },
  async removeMany(keys) {
    await inBatches(keys, batch => database.removeMany(batch));
  },
};
