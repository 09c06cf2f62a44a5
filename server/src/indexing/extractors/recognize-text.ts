import type { Line, Worker } from 'tesseract.js';
import { createOcrEngine } from './create-ocr-engine.js';

/** The long side of an A4 page at 300 dpi, in pixels. */
export const MAX_OCR_IMAGE_SIDE = 3508;

/** On Tesseract's scale of 0 to 100. */
const MIN_LINE_CONFIDENCE = 60;
/** Edges and textures in a photo are read as isolated characters, sometimes with high confidence. */
const WORD_PATTERN = /[\p{L}\p{N}]{3}/u;

/** Loading the languages takes longer than reading a page, so the engine lives as long as its thread. */
let engine: Worker | undefined;

/** Returns the confidently recognized lines of `png`. */
export async function recognizeText(
  png: Buffer,
  ocrDataDirectory: string | undefined,
): Promise<string> {
  engine ??= await createOcrEngine(ocrDataDirectory);
  const { data } = await engine.recognize(png, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(isReliableLine)
    .map(line => line.text.trim())
    .join('\n');
}

function isReliableLine({ confidence, text }: Line): boolean {
  return confidence >= MIN_LINE_CONFIDENCE && WORD_PATTERN.test(text);
}
