import type { SecureStorage } from '@/services/storage/backupCodeStorage';

/** In-memory expo-secure-store. */
export class FakeSecureStorage implements SecureStorage {
  readonly values = new Map<string, string>();

  private areReadsFailing = false;
  private areWritesFailing = false;

  failReads(): void {
    this.areReadsFailing = true;
  }

  failWrites(): void {
    this.areWritesFailing = true;
  }

  clearFailures(): void {
    this.areReadsFailing = false;
    this.areWritesFailing = false;
  }

  async getItemAsync(key: string): Promise<string | null> {
    if (this.areReadsFailing) throw new Error(`Failed to read secure key "${key}"`);
    return this.values.get(key) ?? null;
  }

  async setItemAsync(key: string, value: string): Promise<void> {
    if (this.areWritesFailing) throw new Error(`Failed to write secure key "${key}"`);
    this.values.set(key, value);
  }
}
