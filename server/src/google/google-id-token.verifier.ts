import { Inject, Injectable } from '@nestjs/common';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { emailSchema } from '../common/schemas.js';
import { CONFIG, type Config } from '../config/config.js';

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.boolean().default(false),
  hd: z.string().optional(),
});

interface GoogleAccount {
  /** The `sub` claim, which never changes. */
  subject: string;
  email: string;
  /** Whether Google hosts the mailbox, so that the token proves control of the address. */
  isEmailAuthoritative: boolean;
}

@Injectable()
export class GoogleIdTokenVerifier {
  private readonly remoteKeySet: JWTVerifyGetKey;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    this.remoteKeySet = createRemoteJWKSet(new URL(`${config.GOOGLE_API_URL}/oauth2/v3/certs`));
  }

  /** Returns undefined unless the signature, issuer, audience and expiry are valid. */
  async verifyIdToken(idToken: string): Promise<GoogleAccount | undefined> {
    if (this.config.GOOGLE_CLIENT_IDS.length === 0) {
      throw new ApiError('google_unavailable', 'GOOGLE_CLIENT_IDS is not set');
    }
    try {
      const { payload } = await jwtVerify(idToken, this.getSigningKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: this.config.GOOGLE_CLIENT_IDS,
        requiredClaims: ['exp'],
      });
      const { sub, email, email_verified: isEmailVerified, hd } = claimsSchema.parse(payload);
      const isEmailAuthoritative = email.endsWith('@gmail.com') || (isEmailVerified && Boolean(hd));
      return { subject: sub, email, isEmailAuthoritative };
    } catch (error) {
      if (error instanceof ApiError) {
        throw error;
      }
      return undefined;
    }
  }

  /** Distinguishes a failure to fetch Google's keys from a token that names an unknown key. */
  private readonly getSigningKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await this.remoteKeySet(header, token);
    } catch (error) {
      const isTokenInvalid =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenInvalid
        ? error
        : new ApiError('google_unavailable', 'The Google signing keys could not be fetched');
    }
  };
}
