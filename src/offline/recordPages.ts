import type { LocalStore } from './localStore';
import type { Patch } from './records';

/** Few enough to stay far below the size at which Android can't read a row back. */
const RECORDS_PER_PAGE = 40;

interface Page {
  number: number;
  records: Record<string, Patch>;
}

const keyOf = ({ collection, fields }: Patch): string => `${collection}/${fields.id}`;

/** Stores records many to a row, since a year of them would take seconds to read one by one. */
export class RecordPages {
  private readonly pages: Page[] = [];
  private readonly pageNumbers = new Map<string, number>();

  constructor(private readonly cache: LocalStore) {}

  async load(): Promise<Patch[]> {
    const stored = await this.cache.within('records').values<Page>();
    stored.forEach(page => this.hold(page));
    return stored.flatMap(page => Object.values(page.records));
  }

  /** Writes the records together with `alongside`, or nothing. Calls must not overlap. */
  async save(records: Patch[], alongside: Record<string, unknown>): Promise<void> {
    const changed = new Map<number, Page>();
    let count = this.pageNumbers.size;
    for (const record of records) {
      const number = this.pageNumbers.get(keyOf(record)) ?? Math.floor(count++ / RECORDS_PER_PAGE);
      const page = changed.get(number) ?? { number, records: { ...this.pages[number]?.records } };
      page.records[keyOf(record)] = record;
      changed.set(number, page);
    }
    const rows = [...changed].map(([number, page]) => [`records/${number}`, page] as const);
    await this.cache.set({ ...Object.fromEntries(rows), ...alongside });
    changed.forEach(page => this.hold(page));
  }

  private hold(page: Page): void {
    this.pages[page.number] = page;
    for (const key in page.records) this.pageNumbers.set(key, page.number);
  }
}
