import { isUtf8 } from 'node:buffer';
import { decodeBuffer, type SnifferOptions } from 'encoding-sniffer';
import type { SourceFile } from '../extraction.js';

const REPLACEMENT_CHARACTER = '\ufffd';
const CONTROL_CHARACTER = /(?!\s)\p{Cc}/gu;
const SAMPLE_LENGTH = 10_000;
/** UTF-16 without a BOM can be valid UTF-8 in which every second character is a control character. */
const MAX_CONTROL_CHARACTER_RATIO = 0.3;

/** Decodes by the BOM, then the declared charset, then as UTF-8. Returns undefined instead of garbled text. */
export function decodeText(
  { content, charset }: SourceFile,
  options?: SnifferOptions,
): string | undefined {
  const text = decodeBuffer(Buffer.from(content), {
    ...options,
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  const hasInvalidBytes = text.includes(REPLACEMENT_CHARACTER) && !isUtf8(content);
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controlCount = sample.match(CONTROL_CHARACTER)?.length ?? 0;
  return hasInvalidBytes || controlCount > sample.length * MAX_CONTROL_CHARACTER_RATIO
    ? undefined
    : text;
}
