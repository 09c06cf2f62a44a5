import { convert, type HtmlToTextOptions } from 'html-to-text';

const SKIPPED_TAGS = ['title', 'script', 'style', 'template', 'nav', 'img', 'svg', 'hr'];
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const LINE_TAGS = ['td', 'th', 'dt', 'dd', 'option', 'button', 'figcaption', 'summary'];

/** By default the converter prints URLs, writes headings in upper case and joins table cells. */
const SELECTORS = [
  { selector: 'a', format: 'inline' },
  ...SKIPPED_TAGS.map(selector => ({ selector, format: 'skip' })),
  ...HEADING_TAGS.map(selector => ({ selector, format: 'paragraph' })),
  ...LINE_TAGS.map(selector => ({
    selector,
    format: 'block',
    options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
  })),
];

export function convertHtmlToText(html: string, options?: HtmlToTextOptions): string {
  return convert(html, {
    wordwrap: false,
    selectors: SELECTORS,
    limits: { maxInputLength: Infinity },
    ...options,
  });
}
