import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { User } from '../../contract/api/accounts';
import type { Collection, RecordOf } from '../../contract/api/sync';
import type { QueuedWork } from '../offline/replica';
import type { Account } from '../services/account';

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountContext');
  return account;
}

export function useUser(): User {
  const account = useAccount();
  return useStore(account.replica.state, () => account.user());
}

const none = {};

/** The user's records by id, unsent work included. */
export function useRecords<C extends Collection>(collection: C): Record<string, RecordOf<C>> {
  return useStore(useAccount().replica.state, state => state.records[collection] ?? none);
}

export function useOutbox(): QueuedWork[] {
  return useStore(useAccount().replica.state, state => state.outbox);
}
