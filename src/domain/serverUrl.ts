const SERVER_URL_PATTERN = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(\/[^\s?#]*)?$/i;

/** Returns the address with a scheme and without a trailing slash, or null if `text` is not an address. */
export function normalizeServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host = '', port = '', path = ''] = match;
  return `${scheme}${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}
