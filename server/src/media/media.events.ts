import type { Media } from './media.dto.js';

/** Published once, when the content arrives. Records may reference the media before or after that. */
export class MediaUploadedEvent {
  constructor(readonly media: Media) {}
}
