import { isProbablyReaderable, Readability } from '@mozilla/readability';
import { parseHTML } from 'linkedom';
import type { Extraction, SourceFile } from '../extraction.js';
import { convertHtmlToText } from './convert-html-to-text.js';
import { decodeText } from './decode-text.js';

/** Saved pages often declare their charset after the 1,024 bytes that the HTML standard scans first. */
const MAX_CHARSET_OFFSET = 65_536;
/** By default Readability drops a whole section that ends in a list of links. */
const READABILITY_OPTIONS = { linkDensityModifier: 0.3, disableJSONLD: true };

/** A fetched article is reduced to its body. Other pages, and uploaded files, keep all their text. */
export function extractHtml(file: SourceFile): Extraction {
  const html = decodeText(file, { maxBytes: MAX_CHARSET_OFFSET });
  if (html === undefined) {
    return { reason: 'undecodable_text' };
  }
  if (file.fileName !== undefined) {
    return { passages: [{ text: convertHtmlToText(html) }] };
  }
  const { document } = parseHTML(html);
  const title = document.querySelector('title')?.textContent?.replace(/\s+/g, ' ').trim();
  const isArticle = document.querySelector('html > body') && isProbablyReaderable(document);
  const article = isArticle ? new Readability(document, READABILITY_OPTIONS).parse() : null;
  return { title, passages: [{ text: convertHtmlToText(article?.content ?? html) }] };
}
