/** Encrypted storage for one secret. */
export interface SecureStorage {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}
