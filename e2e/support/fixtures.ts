import { test as baseTest, expect } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { saveScreenshots } from './saveScreenshots';
import { getMorningTimeZone, TestAccount } from './TestAccount';
import { TestDevice } from './TestDevice';

export { expect };

export const test = baseTest.extend({
  timezoneId: getMorningTimeZone(),

  language: ({ locale }, provide) => provide(locale.slice(0, 2)),

  /** The app's own strings in the project's language. */
  t: ({ language }, provide) => provide(createI18n(language).t),

  /** Picks the project's language from `[en, ru, es]`. */
  translateText: ({ language }, provide) => provide(([en, ru, es]) => ({ en, ru, es })[language]),

  /** Takes `hasDemoData` and any account settings. */
  createAccount: ({ language, timezoneId }, provide) =>
    provide(options => TestAccount.create({ locale: language, tz: timezoneId, ...options })),

  device: async ({ page }, provide) => {
    const device = new TestDevice(page);
    await provide(device);
    expect(device.pageErrors).toEqual([]);
  },

  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new TestDevice(await context.newPage()));
    await context.close();
  },

  /** Writes screenshots/<language>-<theme>/<name>.png in both themes. */
  saveScreenshot: ({ page, language }, provide) =>
    provide((name, targetPage = page) => saveScreenshots(targetPage, language, name)),
});
