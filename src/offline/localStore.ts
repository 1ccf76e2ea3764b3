import type { Storage } from '../device/storage';

/** Starts every key and path that the app stores, so that a later format can migrate them. */
export const FORMAT = 'v1';

/** JSON rows under one prefix of the phone's storage. */
export class LocalStore {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string = `${FORMAT}/`,
  ) {}

  within(name: string): LocalStore {
    return new LocalStore(this.storage, `${this.prefix}${name}/`);
  }

  async get<T>(key: string): Promise<T | undefined> {
    return (await this.read<T>([this.prefix + key]))[0];
  }

  async values<T>(): Promise<T[]> {
    return this.read<T>(await this.fullKeys());
  }

  /** Writes all the rows or none. */
  set(rows: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(rows).map(
      ([key, value]) => [this.prefix + key, JSON.stringify(value)] as const,
    );
    return this.storage.setMany(Object.fromEntries(entries));
  }

  remove(keys: string[]): Promise<void> {
    return this.storage.removeMany(keys.map(key => this.prefix + key));
  }

  async clear(): Promise<void> {
    await this.storage.removeMany(await this.fullKeys());
  }

  private async fullKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix));
  }

  private async read<T>(fullKeys: string[]): Promise<T[]> {
    const rows = Object.values(await this.storage.getMany(fullKeys));
    return rows.flatMap(row => (row ? [JSON.parse(row) as T] : []));
  }
}
