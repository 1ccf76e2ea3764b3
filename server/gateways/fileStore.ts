import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are UUIDs, and a key's bytes never change. */
export interface FileStore {
  put(key: string, bytes: Buffer): Promise<void>;
  read(key: string, range: ByteRange): Promise<ReadableStream>;
  /** Removing what isn't there is harmless. */
  remove(key: string): Promise<void>;
}

export function directoryStore(directory: string): FileStore {
  const pathOf = (key: string): string => join(directory, key.slice(0, 2), key);
  return {
    async put(key, bytes) {
      await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(key), bytes, { mode: 0o600, flush: true });
    },
    read: async (key, range) => Readable.toWeb((await open(pathOf(key))).createReadStream(range)),
    remove: key => rm(pathOf(key), { force: true }),
  };
}
