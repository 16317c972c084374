import * as SecureStore from 'expo-secure-store';
import { TOKEN_KEY } from './keys';
import type { Vault } from './token';

// Readable by the background task while the phone is locked, and left out of backups.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const deviceVault: Vault = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  write: value => SecureStore.setItemAsync(TOKEN_KEY, value, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};

export default deviceVault;
