import { MAX_URL_LENGTH } from '../../server/src/domain/knowledge';

/** The host may have letters of any script. */
const LINK_URL_PATTERN =
  /^(https?:\/\/)?((?:[\w\u00a1-\uffff-]+\.)+[\w\u00a1-\uffff-]+(?::\d{1,5})?(?:[/?#]\S*)?)$/i;

/** Returns the address with a scheme, or null if `text` is not a web address. */
export function normalizeLinkUrl(text: string): string | null {
  const [, scheme = 'https://', address] = LINK_URL_PATTERN.exec(text.trim()) ?? [];
  const url = address && scheme.toLowerCase() + address;
  return url && url.length <= MAX_URL_LENGTH ? url : null;
}
