import sharp from 'sharp';
import type { Extraction, ExtractionTask } from '../extraction.js';
import { MAX_OCR_IMAGE_SIDE, recognizeText } from './recognize-text.js';

const MAX_PIXEL_COUNT = 250_000_000;

export async function extractImage({
  content,
  ocrDataDirectory,
}: ExtractionTask): Promise<Extraction> {
  let png: Buffer;
  try {
    const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata();
    if (width * height > MAX_PIXEL_COUNT) {
      return { reason: 'too_large' };
    }
    png = await image
      .resize(MAX_OCR_IMAGE_SIDE, MAX_OCR_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .grayscale()
      .png()
      .toBuffer();
  } catch {
    return { reason: 'corrupt' };
  }
  return { passages: [{ text: await recognizeText(png, ocrDataDirectory) }] };
}
