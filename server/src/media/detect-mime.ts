import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromStream } from 'file-type';
import { BINARY_MIME, SVG_MIME } from '../domain/media.js';
import type { FileLocation, MediaStorage } from './media-storage.js';

const SAMPLE_RANGE = { start: 0, end: 4095 };
// oxlint-disable-next-line no-control-regex -- the "binary data bytes" of the WHATWG MIME Sniffing Standard
const BINARY_BYTE = /[\x00-\x08\x0b\x0e-\x1a\x1c-\x1f]/;
const UTF16_BOM = /^(\xff\xfe|\xfe\xff)/;
const TEXT_ENCODED_FORMATS = new Set(['application/pdf', 'application/rtf']);
const TEXT_MIME_BY_EXTENSION = new Map([
  ['.md', 'text/markdown'],
  ['.markdown', 'text/markdown'],
  ['.csv', 'text/csv'],
  ['.htm', 'text/html'],
  ['.html', 'text/html'],
]);

/** Detects the type from the content. `fileName` only tells apart text formats, which have no signature. */
export async function detectMime(
  storage: MediaStorage,
  location: FileLocation,
  fileName: string,
): Promise<string> {
  const sample = (await buffer(await storage.openFile(location, SAMPLE_RANGE))).toString('latin1');
  const signatureMime = await detectSignatureMime(storage, location);
  const isText = UTF16_BOM.test(sample) || !BINARY_BYTE.test(sample);
  // Text can start with a signature by chance: "BMW" matches a bitmap's.
  return isText && !TEXT_ENCODED_FORMATS.has(signatureMime)
    ? detectTextMime(sample, fileName)
    : signatureMime;
}

async function detectSignatureMime(storage: MediaStorage, location: FileLocation): Promise<string> {
  const content = await storage.openFile(location);
  try {
    return (await fileTypeFromStream(content))?.mime ?? BINARY_MIME;
  } catch {
    // file-type throws on some corrupt archives, which a user may still store.
    return BINARY_MIME;
  } finally {
    content.destroy();
  }
}

function detectTextMime(sample: string, fileName: string): string {
  const markup = sample.replace(/^\xef\xbb\xbf|<\?xml.*?\?>|<!--.*?-->/gs, '').trimStart();
  if (/^<(!doctype\s+)?html\b/i.test(markup)) {
    return 'text/html';
  }
  if (/^<(!doctype\s+)?svg\b/i.test(markup)) {
    return SVG_MIME;
  }
  return TEXT_MIME_BY_EXTENSION.get(extname(fileName).toLowerCase()) ?? 'text/plain';
}
