import { expect, test } from '../support/fixtures';
import { holdNextRequest } from '../support/holdNextRequest';
import { waitForSearchResult } from '../support/waitForSearchResult';

test('Search', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount({ hasDemoData: true, aiConsentCategories: ['audio'] });
  const query = translateText(['deposit refund', 'залог', 'depósito']);
  await waitForSearchResult(account, query, { page: 4 });
  // The fake server's transcript of a knowledge item is English for every user.
  await waitForSearchResult(account, 'refund', { startSec: expect.any(Number) });
  const field = device.getField(t('search.workspaceField'));
  await device.openApp(account);
  await device.pressButton(t('search.title'));
  await saveScreenshot('search-start');

  const heldRoute = holdNextRequest(device, '/search');
  await field.fill(query);
  await saveScreenshot('search-loading');
  await (await heldRoute).abort();
  await saveScreenshot('search-error');

  await device.pressButton(t('common.retry'));
  await device.getText(t('search.page', { page: 4 })).waitFor();
  await saveScreenshot('search-results');

  await field.fill('xylophone');
  await device.getText(t('search.noMatchesTitle')).waitFor();
  await saveScreenshot('search-no-matches');

  await field.fill(translateText(['workshop', 'семинар', 'taller']));
  await device.page.getByRole('radio', { name: t('search.filters.project') }).click();
  await saveScreenshot('search-filtered');

  await device.page.getByRole('radio', { name: t('search.filters.all') }).click();
  await device.setOffline(true);
  await device.getText(t('search.offline')).waitFor();
  await saveScreenshot('search-offline');
});

test('Search in a base', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount({ hasDemoData: true });
  const query = translateText(['studio', 'студия', 'estudio']);
  await waitForSearchResult(account, query, { page: 2 });
  await device.openApp(account);
  await device.openTab(t('library.title'));
  await device.pressButton(
    translateText(['Venues and catering', 'Площадки и кейтеринг', 'Locales y catering']),
  );
  await device.pressButton(t('search.baseField'));
  await saveScreenshot('search-base-start');

  await device.getField(t('search.baseField')).fill(query);
  await device.getText(t('search.page', { page: 2 })).waitFor();
  await saveScreenshot('search-base-results');
});
