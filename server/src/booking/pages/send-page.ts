import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Response } from 'express';
import { getLanguageTag } from '../guest.decorator.js';
import { getLocale } from '../localization.js';
import { PAGE_STRINGS } from './page-strings.js';

export interface GuestPage {
  template: 'link' | 'booking' | 'message';
  data: object;
  status?: number;
}

const VIEWS_DIRECTORY = fileURLToPath(new URL('../../../views/booking', import.meta.url));

const readAsset = (fileName: string, encoding: BufferEncoding = 'utf8'): string =>
  readFileSync(join(VIEWS_DIRECTORY, 'assets', fileName), encoding);

/** Inlined, so that a page is a single response. */
const ASSETS = {
  stylesheet: readAsset('page.css') + readAsset('slot-picker.css'),
  script: readAsset('slot-picker.js'),
  logoUrl: `data:image/svg+xml;base64,${readAsset('logo.svg', 'base64')}`,
};

const getHashSource = (text: string): string =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

// Replaces the API's default policy, whose upgrade-insecure-requests breaks the form on plain HTTP.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${getHashSource(ASSETS.stylesheet)}`,
  `script-src ${getHashSource(ASSETS.script)}`,
  'img-src data:',
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const eta = new Eta({ views: VIEWS_DIRECTORY, autoEscape: true, cache: true, rmWhitespace: true });

export function sendPage(response: Response, { template, data, status = 200 }: GuestPage): void {
  const locale = getLocale(getLanguageTag(response.req));
  response
    .status(status)
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Content-Language': locale })
    .type('html')
    .send(eta.render(template, { ...data, locale, strings: PAGE_STRINGS[locale], assets: ASSETS }));
}

/** Pages link by path, so that they work under every host name that reaches the server. */
export function getUrlPath(url: string): string {
  return new URL(url).pathname;
}
