import { createHmac, timingSafeEqual } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { deriveKey, hashToken } from '../common/secrets.js';
import { CONFIG, type Config } from '../config/config.js';
import type { DownloadQuery, Media, SignedMedia } from './media.dto.js';

/** Long enough to play a long recording, whose player keeps requesting ranges of one URL. */
const URL_LIFETIME_SEC = 6 * 60 * 60;

@Injectable()
export class MediaUrlSigner {
  private readonly key: Buffer;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    this.key = deriveKey(config.APP_SECRET, 'media-url');
  }

  signMedia(media: Media, userId: string): SignedMedia {
    const expiresAtSec = Math.floor(Date.now() / 1000) + URL_LIFETIME_SEC;
    const expires = String(expiresAtSec);
    const signature = this.computeSignature(media.id, userId, expires);
    const query = new URLSearchParams({ user: userId, expires, signature });
    return {
      ...media,
      url: `${this.config.PUBLIC_URL}/media/${media.id}?${query}`,
      urlExpiresAt: new Date(expiresAtSec * 1000).toISOString(),
    };
  }

  /** Returns the id of the user that the URL was issued to, or throws `forbidden`. */
  verifyQuery(mediaId: string, { user, expires, signature }: DownloadQuery): string {
    const expectedSignature = this.computeSignature(mediaId, user, expires);
    // Hashing gives both values the equal length that timingSafeEqual requires.
    const isAuthentic = timingSafeEqual(hashToken(signature), hashToken(expectedSignature));
    if (!isAuthentic || Number(expires) * 1000 < Date.now()) {
      throw new ApiError('forbidden', 'The URL signature is missing, invalid or expired');
    }
    return user;
  }

  private computeSignature(mediaId: string, userId: string, expires: string): string {
    return createHmac('sha256', this.key)
      .update(JSON.stringify([mediaId, userId, expires]))
      .digest('base64url');
  }
}
