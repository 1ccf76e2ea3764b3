import { Failure } from '../../contract/errors';

/** Holds the rows and the files. As on a phone, even a rewrite needs room for its new bytes. */
class Disk {
  rows = new Map();
  files = new Map();
  capacity = Infinity;

  get used() {
    return [...this.rows.values(), ...this.files.values()].reduce(
      (total, data) => total + data.length,
      0,
    );
  }

  fill(spareBytes = 0) {
    this.capacity = this.used + spareBytes;
  }

  makeRoom() {
    this.capacity = Infinity;
  }

  reserve(bytes) {
    if (this.capacity < Infinity && this.used + bytes > this.capacity)
      throw new Failure('storage_full');
  }
}

function storageOn(disk) {
  return {
    getAllKeys: async () => [...disk.rows.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, disk.rows.get(key) ?? null])),
    async setMany(rows) {
      disk.reserve(Object.values(rows).join('').length);
      for (const [key, row] of Object.entries(rows)) disk.rows.set(key, row);
    },
    removeMany: async keys => keys.forEach(key => disk.rows.delete(key)),
  };
}

function filesOn(disk) {
  const { files } = disk;
  const offline = () => Promise.reject(new Failure('offline'));
  return {
    async download({ url, headers }, path) {
      const reply = await fetch(url, { headers }).catch(offline);
      const bytes = Buffer.from(await reply.arrayBuffer().catch(offline));
      disk.reserve(bytes.length);
      files.set(path, bytes);
      return { status: reply.status, headers: Object.fromEntries(reply.headers) };
    },
    exists: async path => files.has(path),
    move: async (from, to) => void files.set(to, files.get(from)).delete(from),
    readText: async path => files.get(path).toString(),
    uri: async path => `file:///${path}`,
    async remove(path) {
      for (const saved of files.keys()) if (`${saved}/`.startsWith(`${path}/`)) files.delete(saved);
    },
  };
}

/** A `Device` in memory. Tests also reach its `disk`, its `secrets` and its radio. */
export function memoryDevice() {
  const disk = new Disk();
  const secrets = new Map();
  const radioListeners = new Set();
  return {
    disk,
    secrets,
    setRadio: connected => radioListeners.forEach(listener => listener(connected)),

    name: 'Test phone',
    storage: storageOn(disk),
    files: filesOn(disk),
    keychain: {
      get: async key => secrets.get(key) ?? null,
      set: async (key, secret) => void secrets.set(key, secret),
      remove: async key => void secrets.delete(key),
    },
    connectivity: {
      subscribe(listener) {
        radioListeners.add(listener);
        return () => radioListeners.delete(listener);
      },
    },
    locale: { languages: ['en'], region: 'BF' },
    useFontScale: () => 1,
    pickers: { photo: async () => null, document: async () => null },
    share: { text: async () => {}, file: async () => {} },
    viewers: { WebPage: () => null, Pdf: () => null },
    speech: { hasVoice: async () => false, speak: async () => {}, stop() {} },
  };
}
