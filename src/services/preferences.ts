import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Locale } from '../device/system';
import type { LocalStore } from '../offline/localStore';
import { defaultPreferences, type Preferences } from '../store/preferences';
import type { Account } from './account';

/** The preferences in force: those that the whole phone shares, under one person's tastes. */
export interface PreferencesStore extends StoreApi<Preferences> {
  load(): Promise<void>;
  showFor(account: Account | undefined): void;
  save(changes: Partial<Preferences>, account: Account | undefined): Promise<void>;
}

export function createPreferencesStore(store: LocalStore, locale: Locale): PreferencesStore {
  let shared = defaultPreferences(locale);
  const shown = createStore(() => shared);
  return {
    ...shown,
    async load() {
      const saved = await store.get<Preferences>('preferences');
      shared = { ...shared, ...saved };
    },
    showFor(account) {
      shown.setState({ ...shared, ...account?.tastes });
    },
    async save(changes, account) {
      shown.setState(changes);
      if (account && (changes.appearance || changes.speechRate)) return account.keepTastes(changes);
      shared = { ...shared, ...changes };
      await store.set({ preferences: shared });
    },
  };
}
