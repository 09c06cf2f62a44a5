import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Response } from 'express';
import { createToken } from '../../common/secrets.js';
import { getLanguageTag } from '../guest.decorator.js';
import { getLocale } from '../localization.js';
import { PAGE_STRINGS } from './page-strings.js';

export interface GuestPage {
  template: 'link' | 'booking' | 'message';
  data: object;
  status?: number;
}

const VIEWS_DIRECTORY = fileURLToPath(new URL('../../../views/booking', import.meta.url));

/** Returns the file's text without indentation. */
const readAsset = (fileName: string): string =>
  readFileSync(join(VIEWS_DIRECTORY, 'assets', fileName), 'utf8').replace(/^ +/gm, '');

/** Inlined, so that a page is a single response. */
const ASSETS = {
  stylesheet: readAsset('page.css') + readAsset('slot-picker.css'),
  script: readAsset('slot-picker.js'),
  logoUrl: `data:image/svg+xml;base64,${btoa(readAsset('logo.svg'))}`,
};

const eta = new Eta({ views: VIEWS_DIRECTORY, autoEscape: true, cache: true, rmWhitespace: true });

export function sendPage(response: Response, { template, data, status = 200 }: GuestPage): void {
  const locale = getLocale(getLanguageTag(response.req));
  const nonce = createToken();
  response
    .status(status)
    .set({
      'Content-Security-Policy': buildContentSecurityPolicy(nonce),
      'Content-Language': locale,
    })
    .type('html')
    .send(
      eta.render(template, {
        ...data,
        locale,
        nonce,
        strings: PAGE_STRINGS[locale],
        assets: ASSETS,
      }),
    );
}

/** Replaces the API's default policy, whose upgrade-insecure-requests breaks the form on plain HTTP. */
function buildContentSecurityPolicy(nonce: string): string {
  return [
    "default-src 'none'",
    `style-src 'nonce-${nonce}'`,
    `script-src 'nonce-${nonce}'`,
    'img-src data:',
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Pages link by path, so that they work under every host name that reaches the server. */
export function getUrlPath(url: string): string {
  return new URL(url).pathname;
}
