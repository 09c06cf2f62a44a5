import { createHash, hkdfSync, randomBytes } from 'node:crypto';

/** Derives an independent 256-bit key from APP_SECRET for each `purpose`. */
export function deriveKey(appSecret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', appSecret, '', purpose, 32));
}

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
