import { getNoteMarkdown, parseNoteText } from '../server/src/domain/note-content';
import { expect, test } from './support/fixtures';

let account;
test.beforeEach(async ({ createAccount }) => {
  account = await createAccount();
});

const createNote = text =>
  account.createRecord('/notes', { title: 'Outline', blocks: parseNoteText(text) });

const pollSavedText = () =>
  expect.poll(async () => getNoteMarkdown((await account.listRecords('/notes'))[0]?.blocks ?? []));

async function openLibraryItem(device, name) {
  await device.openApp(account);
  await device.openTab('Library');
  await device.getControl('radio', /^Notes/).click();
  await device.pressButton(name);
}

test('a note is written with the keyboard alone', async ({ device, page }) => {
  await openLibraryItem(device, 'New note');
  await expect(device.getField('Note title')).toBeFocused();

  await page.keyboard.type('Trip\n# Packing\n[] Hat\nMap\n\nLeave at six');

  await pollSavedText().toBe('## Packing\n- [ ] Hat\n- [ ] Map\nLeave at six');
});

test('Backspace at the start merges blocks and leaves the caret between them', async ({
  device,
  page,
}) => {
  await createNote('one\ntwo');
  await openLibraryItem(device, 'Outline');
  await device.getField('Paragraph').last().click();

  await page.keyboard.press('Home');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('-');

  await pollSavedText().toBe('one-two');
});

test('typing continues after a paste of 300 lines', async ({ device, page }) => {
  const text = Array.from({ length: 300 }, (_, index) => `Line ${index + 1}`).join('\n');
  await openLibraryItem(device, 'New note');
  await device.getField('Paragraph').click();

  await page.keyboard.insertText(text);
  await expect(page.locator(':focus')).toHaveValue('Line 300');
  await page.keyboard.type('!\nMore\nEnd');

  await pollSavedText().toBe(`${text}!\nMore\nEnd`);
});

test('an image that is added offline reaches a second device', async ({
  device,
  secondDevice,
  page,
}) => {
  await createNote('Plan');
  await openLibraryItem(device, 'Outline');
  await device.setOffline(true);
  const file = { name: 'plan.png', mimeType: 'image/png', buffer: await page.screenshot() };
  page.once('filechooser', chooser => chooser.setFiles(file));

  await device.pressButton('Add image');
  await device.pressButton('Choose photos');
  await expect(device.getControl('img', 'Image').first()).toBeVisible();
  await device.setOffline(false);

  await openLibraryItem(secondDevice, 'Outline');
  await expect(secondDevice.getControl('img', 'Image').first()).toBeVisible();
});

test('of two offline edits the later is current and the other can be restored', async ({
  device,
  secondDevice,
}) => {
  await createNote('[] a');
  for (const eachDevice of [device, secondDevice]) {
    await openLibraryItem(eachDevice, 'Outline');
    await eachDevice.setOffline(true);
  }
  await device.getField('Checklist item').fill('a\nb');
  await device.getText('Saved on this device').waitFor();
  await secondDevice.getControl('checkbox', 'a').click();
  await secondDevice.getText('Saved on this device').waitFor();

  await device.setOffline(false);
  await secondDevice.setOffline(false);

  await expect(device.getControl('checkbox', 'a')).toBeChecked();
  await device.pressButton('See the other version');
  await device.pressButton('Restore');
  await expect(secondDevice.getControl('checkbox', 'b')).toBeVisible();
});
