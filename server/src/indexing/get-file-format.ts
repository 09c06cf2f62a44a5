import { extname } from 'node:path';
import { getMediaKind } from '../domain/media.js';
import type { SourceFile } from './extraction.js';

type FileFormat = 'pdf' | 'docx' | 'pptx' | 'xlsx' | 'html' | 'text' | 'image';

const FORMAT_BY_MIME = new Map<string, FileFormat>([
  ['application/pdf', 'pdf'],
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'docx'],
  ['application/vnd.openxmlformats-officedocument.presentationml.presentation', 'pptx'],
  ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'xlsx'],
  ['application/xhtml+xml', 'html'],
  ['text/html', 'html'],
  ['image/avif', 'image'],
  ['image/gif', 'image'],
  ['image/jpeg', 'image'],
  ['image/png', 'image'],
  ['image/tiff', 'image'],
  ['image/webp', 'image'],
]);

const FORMAT_BY_EXTENSION = new Map<string, FileFormat>([
  ['.pdf', 'pdf'],
  ['.docx', 'docx'],
  ['.pptx', 'pptx'],
  ['.xlsx', 'xlsx'],
  ['.htm', 'html'],
  ['.html', 'html'],
  ['.csv', 'text'],
  ['.md', 'text'],
  ['.txt', 'text'],
  ['.jpeg', 'image'],
  ['.jpg', 'image'],
  ['.png', 'image'],
]);

/** The content decides. Without a known signature the extension does, so that a damaged PDF is reported as corrupt. */
export function getFileFormat({ mime, fileName = '' }: SourceFile): FileFormat | undefined {
  if (getMediaKind(mime) !== 'document') {
    return FORMAT_BY_MIME.get(mime);
  }
  return (
    FORMAT_BY_MIME.get(mime) ??
    FORMAT_BY_EXTENSION.get(extname(fileName).toLowerCase()) ??
    (mime.startsWith('text/') ? 'text' : undefined)
  );
}
