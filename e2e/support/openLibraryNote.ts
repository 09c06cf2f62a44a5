export async function openLibraryNotes(device, t) {
  await device.openTab(t('library.title'));
  await device.getControl('radio', new RegExp(`^${t('notes.title')}`)).click();
}

export async function openLibraryNote(device, t, title) {
  await openLibraryNotes(device, t);
  await device.pressButton(title);
}
