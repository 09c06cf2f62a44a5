import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { BINARY_MIME, SVG_MIME } from '../domain/media.js';
import { MediaUrlSigner } from './media-url-signer.js';
import type { DownloadQuery, Media, SignedMedia } from './media.dto.js';
import { MediaService } from './media.service.js';

/** The types in which a browser would run scripts. */
const SCRIPTABLE_MIMES = new Set(['text/html', 'application/xml', SVG_MIME]);
/** The result of Express's `request.range` for a range beyond the end of the file. */
const UNSATISFIABLE_RANGE = -1;

@Injectable()
export class MediaDownloadService {
  constructor(
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly urlSigner: MediaUrlSigner,
  ) {}

  async getSignedMedia(userId: string, mediaId: string): Promise<SignedMedia> {
    const media = await this.mediaService.requireMedia(this.database, userId, mediaId);
    if (media.uploadedAt === null) {
      throw new ApiError('invalid_state', `Media ${mediaId} is not uploaded yet`);
    }
    return this.urlSigner.signMedia(media, userId);
  }

  /** Access is checked again on every request, so a URL stops working when its user loses access. */
  async sendFile(
    mediaId: string,
    query: DownloadQuery,
    request: Request,
    response: Response,
  ): Promise<void> {
    const userId = this.urlSigner.verifyQuery(mediaId, query);
    const media = await this.mediaService.requireMedia(this.database, userId, mediaId);
    const ranges = request.range(media.bytes, { combine: true });
    if (ranges === UNSATISFIABLE_RANGE) {
      response.status(416).set('Content-Range', `bytes */${media.bytes}`).end();
      return;
    }
    // RFC 9110 lets a server answer a malformed or multipart range with the whole file.
    const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
    const range = isSingleRange ? ranges[0] : undefined;
    const content = await this.mediaService.openFile(mediaId, range);
    setContentHeaders(response, media);
    if (range) {
      response.status(206).set({
        'Content-Range': `bytes ${range.start}-${range.end}/${media.bytes}`,
        'Content-Length': range.end - range.start + 1,
      });
    }
    try {
      await pipeline(content, response);
    } catch (error) {
      // Players close the connection whenever they seek.
      if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    }
  }
}

function setContentHeaders(response: Response, { fileName, mime, bytes }: Media): void {
  response.attachment(fileName).set({
    'Content-Type': mime === null || SCRIPTABLE_MIMES.has(mime) ? BINARY_MIME : mime,
    'Content-Length': bytes,
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Accept-Ranges': 'bytes',
  });
}
