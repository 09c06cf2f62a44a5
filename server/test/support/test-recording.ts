import { buildWav } from '../../dev/sample-files/build-wav.js';
import { UsageService } from '../../src/usage/usage.service.js';
import { listStoredFiles, uploadMedia } from './media.js';

export const AUDIO_CONSENT = { aiConsentCategories: ['audio'] };

export async function uploadSegment(user, durationSec) {
  const media = await uploadMedia(user, { content: buildWav(durationSec), fileName: 'a.wav' });
  return { mediaId: media.id, durationSec };
}

/** An ended and uploaded recording of a new user. Its job has not run yet. */
export async function createTestRecording(
  server,
  { userSettings = AUDIO_CONSENT, durationsSec = [9], ...fields } = {},
) {
  const user = await server.createUser(userSettings);
  const audioSegments = await Promise.all(
    durationsSec.map(durationSec => uploadSegment(user, durationSec)),
  );
  const { id } = await user.createRecord('/recordings', {
    audioSegments,
    hasEnded: true,
    ...fields,
  });
  const runJobs = async () => {
    await server.runDueJobs();
    return user.pullRecord('recording', id);
  };
  const sendTranscribeRequest = (query = {}) =>
    user.http.post(`/recordings/${id}/transcribe`).query(query);

  return {
    id,
    user,
    runJobs,
    sendTranscribeRequest,
    async retryProcessing(query) {
      await sendTranscribeRequest(query).expect(200);
      return runJobs();
    },
    cancelProcessing: () => user.http.post(`/recordings/${id}/cancel`).expect(200),
    updateFields: changes => user.updateRecord('/recordings', id, changes),
    countStoredFiles: () => listStoredFiles(server, user).length,
    getUsage: async () => (await user.http.get('/account/usage')).body,
    addUsage: (metric, amount) =>
      server.database.runTransaction(transaction =>
        server.app.get(UsageService).reserveQuota(transaction, user.id, metric, amount),
      ),
    searchText: async query => (await user.http.post('/search').send({ query })).body.results,
  };
}
