import type { SecureStorage } from '../../src/services/SecureStorage';

export class FakeSecureStorage implements SecureStorage {
  private secret: string | null = null;

  async getSecret(): Promise<string | null> {
    return this.secret;
  }

  async setSecret(secret: string): Promise<void> {
    this.secret = secret;
  }

  async removeSecret(): Promise<void> {
    this.secret = null;
  }
}
