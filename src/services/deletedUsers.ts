import type { Device } from '../device';
import type { Phone } from './phone';

/** Everyone who has rows on the phone, signed in or not. */
async function storedUserIds(storage: Device['storage']): Promise<string[]> {
  const paths = (await storage.getAllKeys()).map(key => key.split('/'));
  return [...new Set(paths.flatMap(([, area, id]) => (area === 'users' && id ? [id] : [])))];
}

/** Those who left rows on the phone when they signed out, and whose accounts have since gone. */
export async function deletedUserIds(phone: Phone): Promise<string[]> {
  const absent = (await storedUserIds(phone.device.storage)).filter(id => !phone.find(id));
  if (absent.length === 0) return [];
  const { ids } = await phone.api.call('POST /auth/deleted', { body: { ids: absent } });
  return ids;
}
