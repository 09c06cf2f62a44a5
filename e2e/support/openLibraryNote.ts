export async function openLibraryNote(device, t, title) {
  await device.openTab(t('library.title'));
  await device.getControl('radio', new RegExp(`^${t('notes.title')}`)).click();
  await device.pressButton(title);
}
