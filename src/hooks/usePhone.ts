import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../services/phone';
import type { Preferences } from '../store/preferences';

export const PhoneContext = createContext<Phone | undefined>(undefined);

export function usePhone(): Phone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone needs a PhoneContext');
  return phone;
}

export function useOnline(): boolean {
  return useStore(usePhone().network, network => network.reach === 'online');
}

const nothingToWatch = () => (): void => undefined;

/** The phone's preferences, under those of whoever is using it. */
export function usePreferences(): Preferences {
  const phone = usePhone();
  const preferences = useStore(phone.preferences);
  const account = useStore(phone.roster, roster => roster.active);
  const user = useSyncExternalStore(account?.replica.state.subscribe ?? nothingToWatch, () =>
    account?.user(),
  );
  return user ? { ...preferences, language: user.language, a11y: user.a11y } : preferences;
}
