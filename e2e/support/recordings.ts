import { expect } from './fixtures';

export async function openRecordings(device, t) {
  await device.openTab(t('library.title'));
  await device.page.getByRole('radio', { name: t('recordings.title') }).click();
}

export function waitForRecordedSeconds(device, secondCount) {
  const readSeconds = async () =>
    Number((await device.page.getByRole('timer').textContent()).split(':')[1]);
  return expect.poll(readSeconds).toBeGreaterThanOrEqual(secondCount);
}
