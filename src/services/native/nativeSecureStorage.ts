import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { SecureStorage } from '../SecureStorage';

const SERVICE = 'app.daykeel.session';
/** Keychain items survive an uninstall and this marker does not, so a secret without it is stale. */
const INSTALLATION_MARKER_KEY = 'device:hasStoredSecret';

export function createNativeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    async getSecret() {
      const values = await storage.getMany([INSTALLATION_MARKER_KEY]);
      if (!values[INSTALLATION_MARKER_KEY]) {
        await resetGenericPassword({ service: SERVICE });
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async setSecret(secret) {
      await setGenericPassword('session', secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setMany({ [INSTALLATION_MARKER_KEY]: 'true' });
    },

    async removeSecret() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
