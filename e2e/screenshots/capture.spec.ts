import { test } from '../support/fixtures';

test('capture', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.pressButton(t('capture.title'));
  await device
    .getField(t('capture.input'))
    .fill(translateText(['Call the plumber', 'Позвонить сантехнику', 'Llamar al fontanero']));
  await saveScreenshot('capture');
});
