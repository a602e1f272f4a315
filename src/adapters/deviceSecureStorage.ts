import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStorage } from '@/dependencies/secureStorage';

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  // With the default accessibility, reads throw while an iPhone is locked.
  setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
};
