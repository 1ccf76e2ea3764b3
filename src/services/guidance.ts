import type { Opportunity } from '../../contract/api/guidance';
import type { StepEdit } from '../../contract/rules/path';
import type { Account } from './account';

export async function editPath(account: Account, edits: StepEdit[]): Promise<void> {
  await Promise.all(
    edits.map(({ id, fields }) =>
      account.replica.add({ kind: 'pathStep', id, fields }, [
        { collection: 'pathSteps', fields: { ...fields, id } },
      ]),
    ),
  );
  account.sync.soon();
}

export function setSaved(
  account: Account,
  { id, type, title }: Opportunity,
  saved: boolean,
): Promise<void> {
  const fields = { type, title, saved };
  return account.queue({ kind: 'savedItem', id, fields }, [
    { collection: 'savedItems', fields: { ...fields, id } },
  ]);
}

export function checkVaeItem(account: Account, id: string, done: boolean): Promise<void> {
  return account.queue({ kind: 'vaeCheck', id, fields: { done } }, [
    { collection: 'vaeChecks', fields: { id, done } },
  ]);
}
