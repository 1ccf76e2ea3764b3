import { createStore, type StoreApi } from 'zustand/vanilla';

/** `intercepted`: something else answered in our place, as operators do when data runs out. */
export type Reach = 'online' | 'offline' | 'intercepted';
export type NetworkStore = StoreApi<{ reach: Reach }>;

/** Follows the real replies of our server, not the radio. */
export function createNetworkStore(): NetworkStore {
  return createStore(() => ({ reach: 'online' as Reach }));
}
