import { expect } from './fixtures';
import { buildAudioFile } from './knowledge';

export async function openRecordings(device, t) {
  await device.openTab(t('library.title'));
  await device.page.getByRole('radio', { name: t('recordings.title') }).click();
}

export function waitForRecordedSeconds(device, secondCount) {
  const readSeconds = async () =>
    Number((await device.page.getByRole('timer').textContent()).split(':')[1]);
  return expect.poll(readSeconds).toBeGreaterThanOrEqual(secondCount);
}

/** An ended recording of two 30 s segments whose phone has uploaded only the first. */
export async function createIncompleteRecording(request, account, title) {
  const audioSegments = [];
  for (let index = 0; index < 2; index++) {
    const { id } = await account.createRecord('/media', { kind: 'audio' });
    audioSegments.push({ mediaId: id, durationSec: 30 });
  }
  const uploadSegment = ({ mediaId, durationSec }) =>
    request.post(`${account.session.serverUrl}/media?id=${mediaId}`, {
      headers: { Authorization: `Bearer ${account.session.token}` },
      multipart: { file: buildAudioFile('segment.wav', durationSec) },
      failOnStatusCode: true,
    });
  await uploadSegment(audioSegments[0]);
  const language = account.session.user.locale;
  await account.createRecord('/recordings', { title, language, audioSegments, hasEnded: true });
  return { uploadLastSegment: () => uploadSegment(audioSegments[1]) };
}
