export const MEDIA_KINDS = ['image', 'audio', 'video', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const BINARY_MIME = 'application/octet-stream';
export const SVG_MIME = 'image/svg+xml';

/** SVG counts as a document because the phones' image views cannot draw it. */
export function getMediaKind(mime: string): MediaKind {
  const kind = MEDIA_KINDS.find(candidate => mime.startsWith(`${candidate}/`));
  return kind === undefined || mime === SVG_MIME ? 'document' : kind;
}
