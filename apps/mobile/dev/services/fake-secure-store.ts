import type { SecureStore } from '@/services/secure-store';
import type { KeyValueStorage } from './memory-storage';

export class FakeSecureStore implements SecureStore {
  constructor(private readonly storage: KeyValueStorage) {}

  async getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) {
      throw new Error(`key "${key}" has a character that expo-secure-store refuses`);
    }
    this.storage.setItem(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.storage.removeItem(key);
  }
}
