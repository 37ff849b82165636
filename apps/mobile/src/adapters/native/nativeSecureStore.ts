import { File, Paths } from 'expo-file-system';
import * as Keychain from 'expo-secure-store';
import type { SecureStore } from '../secureStore';

/** Readable when the system starts the app on a locked phone, and never restored to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * iOS keeps keychain items when the app is deleted, but not its files. An item without its marker file therefore
 * belongs to an earlier installation, and must not sign the phone's next user in.
 */
function getMarkerFile(key: string): File {
  return new File(Paths.document, 'keychain-markers', `${key}.marker`);
}

export const nativeSecureStore: SecureStore = {
  async getItem(key) {
    if (getMarkerFile(key).exists) return Keychain.getItemAsync(key, KEYCHAIN_OPTIONS);
    await Keychain.deleteItemAsync(key, KEYCHAIN_OPTIONS);
    return null;
  },

  async setItem(key, value) {
    const markerFile = getMarkerFile(key);
    // The marker comes first, so that a concurrent `getItem` cannot delete the new value.
    if (!markerFile.exists) markerFile.create({ intermediates: true });
    await Keychain.setItemAsync(key, value, KEYCHAIN_OPTIONS);
  },

  deleteItem: (key) => Keychain.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
