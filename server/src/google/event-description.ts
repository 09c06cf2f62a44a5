import { parseHTML } from 'linkedom';

/** Google treats a description as HTML, but many hold plain text such as `Ann <ann@example.com>`. */
const MARKUP_PATTERN = /<\/?[a-z][a-z\d-]*(\s[^<>]*)?\/?>|&(lt|gt|amp|quot|nbsp|#\d+);/i;

/** Converts a description to plain text that keeps its line breaks and link targets. */
export function convertDescriptionToText(description: string): string {
  if (!MARKUP_PATTERN.test(description)) {
    return description;
  }
  const container = parseHTML('<html></html>').document.createElement('div');
  container.innerHTML = description;
  for (const link of container.querySelectorAll('a[href]')) {
    const url = link.getAttribute('href');
    if (!url?.endsWith(link.textContent ?? '')) {
      link.append(` (${url})`);
    }
  }
  for (const block of container.querySelectorAll('br, p, div, li, tr')) {
    block.after('\n');
  }
  return container.textContent?.trim() ?? '';
}

/** Escapes notes that Google would otherwise render as markup. */
export function convertTextToDescription(text: string): string {
  return MARKUP_PATTERN.test(text) ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
