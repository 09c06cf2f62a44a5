import { Inject, Injectable } from '@nestjs/common';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { deriveKey } from '../common/secrets.js';
import { CONFIG, type Config } from '../config/config.js';
import type { GoogleTokens } from './google-oauth.adapter.js';

@Injectable()
export class GoogleTokenCipher {
  private readonly key: Buffer;

  constructor(@Inject(CONFIG) config: Config) {
    this.key = deriveKey(config.APP_SECRET, 'google-tokens');
  }

  encryptTokens({ refresh_token, access_token, expiry_date }: GoogleTokens): Promise<string> {
    return new EncryptJWT({ refresh_token, access_token, expiry_date })
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.key);
  }

  /** Returns undefined if APP_SECRET has changed since the tokens were encrypted. */
  decryptTokens(encryptedTokens: string): Promise<GoogleTokens | undefined> {
    return jwtDecrypt<GoogleTokens>(encryptedTokens, this.key).then(
      result => result.payload,
      () => undefined,
    );
  }
}
