import type { ShareSheet } from '../../src/services/ShareSheet';

/** Desktop Chromium has no share sheet: text goes to the clipboard, and a file is downloaded. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    shareText: text => navigator.clipboard.writeText(text),
    async shareFile({ uri, name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
  };
}
