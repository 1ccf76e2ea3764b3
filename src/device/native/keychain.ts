import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../storage';

export const keychain: Keychain = {
  async get(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async set(key, secret) {
    await setGenericPassword(key, secret, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(key) {
    await resetGenericPassword({ service: key });
  },
};
