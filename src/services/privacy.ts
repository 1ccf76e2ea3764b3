import type { Device } from '../device';
import type { Account } from './account';
import type { Phone } from './phone';

export async function deleteAccount(phone: Phone, account: Account): Promise<void> {
  await account.api.call('DELETE /me', {});
  await phone.forget(account, 'erase');
}

export async function shareExport({ files, share }: Device, account: Account): Promise<void> {
  const name = 'lonsira.zip';
  const path = `${account.passingFolder}/${name}`;
  await account.api.download('/me/export', path);
  await share.file({ name, uri: await files.uri(path), mime: 'application/zip' });
}
