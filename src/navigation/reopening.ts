import { useRoute, type InitialState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../hooks/useAccount';
import type { Account } from '../services/account';
import { inBackground } from '../utils/inBackground';

const KEY = 'screenToReopen';

/** If the app is killed or locks while this screen is open, it comes back to it. */
export function useReopenAfterRestart(): void {
  const { cache, pin } = useAccount();
  const { name, params } = useRoute();
  useEffect(() => {
    inBackground(cache.set({ [KEY]: { name, params } }));
    return () => {
      if (!pin.isClosed()) inBackground(cache.remove([KEY]));
    };
  }, [cache, pin, name, params]);
}

export async function openingState({ cache }: Account): Promise<InitialState> {
  const screen = await cache.get<{ name: string; params: object }>(KEY);
  return { routes: screen ? [{ name: 'Tabs' }, screen] : [{ name: 'Tabs' }] };
}
