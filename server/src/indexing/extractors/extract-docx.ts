import mammoth from 'mammoth';
import { convertHtmlToText } from './convert-html-to-text.js';

const omitImage = mammoth.images.imgElement(async () => ({ src: '' }));

/** Converts through HTML, because mammoth's raw text has neither footnotes nor line breaks. */
export async function extractDocxText(buffer: Buffer): Promise<string> {
  const { value: html } = await mammoth.convertToHtml({ buffer }, { convertImage: omitImage });
  return convertHtmlToText(html, { whitespaceCharacters: ' \n' });
}
