import { beforeEach, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { uploadMedia } from '../support/media.js';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const AUDIO_CONSENT = { aiConsentCategories: ['audio'] };

describe('an audio item', () => {
  const server = useTestServer();

  it('is indexed by its timed transcript', async () => {
    const base = await createTestBase(server, AUDIO_CONSENT);
    server.fakes.ai.scriptedTranscriptionReplies.push({
      segments: [
        { start: 0, end: 4.8, text: ' Welcome.' },
        { start: 4.8, end: 9, text: ' The kitchen.' },
      ],
    });

    expect(await base.indexFile('visit.wav', buildWav(9))).toMatchObject({
      indexStatus: 'ready',
      durationSec: 9,
      sections: [
        { text: 'Welcome.', startSec: 0, page: null },
        { text: 'The kitchen.', startSec: 4, page: null },
      ],
    });
  });

  it.each([
    ['without audio consent', { aiConsentCategories: ['knowledge'] }],
    ['with AI off', { ...AUDIO_CONSENT, aiEnabled: false }],
  ])('is stored but not sent %s', async (_description, userSettings) => {
    const base = await createTestBase(server, userSettings);

    const item = await base.indexFile('visit.wav', buildWav(9));

    expect(item).toMatchObject({
      indexStatus: 'ready',
      indexReason: 'ai_consent_required',
      durationSec: 9,
    });
    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });

  it('is transcribed when consent arrives', async () => {
    const base = await createTestBase(server);
    const item = await base.indexFile('visit.wav', buildWav(9));

    await base.user.http.patch('/account').send(AUDIO_CONSENT);

    expect(await base.getIndexedItem(item)).toMatchObject({
      indexReason: null,
      text: expect.stringContaining('sample transcript'),
    });
  });

  it('is not sent while its base is deleted', async () => {
    const base = await createTestBase(server, AUDIO_CONSENT);
    await base.addFile('visit.wav', buildWav(9));
    await base.user.deleteRecord('/knowledge-bases', base.id);

    await server.runDueJobs();

    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });

  it('fails if it exceeds the remaining minutes', async () => {
    const base = await createTestBase(server, AUDIO_CONSENT);

    expect(await base.indexFile('lecture.wav', buildWav(31 * 60))).toMatchObject({
      indexStatus: 'failed',
      indexReason: 'transcription_limit_reached',
    });
    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });

  it('fails if the transcription server does', async () => {
    const base = await createTestBase(server, AUDIO_CONSENT);
    server.fakes.ai.scriptedTranscriptionReplies.push({ status: 500 });

    expect(await base.indexFile('visit.wav', buildWav(9))).toMatchObject({
      indexStatus: 'failed',
      indexReason: 'transcription_failed',
    });
  });

  it('stays charged when a second item of the same file fails', async () => {
    const base = await createTestBase(server, AUDIO_CONSENT);
    const { mediaId } = await base.indexFile('visit.wav', buildWav(9));
    server.fakes.ai.scriptedTranscriptionReplies.push({ status: 500 });

    await base.getIndexedItem(await base.addItem({ mediaId }));

    expect((await base.user.http.get('/account/usage')).body.transcriptionMinutes).toBe(1);
  });

  it('is not transcribed again by a retry after success', async () => {
    const base = await createTestBase(server, AUDIO_CONSENT);
    const item = await base.indexFile('visit.wav', buildWav(9));

    await base.user.http.post(`/knowledge-items/${item.id}/retry`).expect(200);
    await server.runDueJobs();

    expect(server.fakes.ai.transcriptionRequests).toHaveLength(1);
  });
});

describe('an audio file that is added as a document', () => {
  const server = useTestServer();
  let base, fields;
  beforeEach(async () => {
    base = await createTestBase(server);
    fields = { type: 'document', mediaId: (await base.user.createRecord('/media')).id };
  });

  const uploadAudio = () => uploadMedia(base.user, { id: fields.mediaId, content: buildWav(1) });

  it('has type audio if the upload came first', async () => {
    await uploadAudio();

    expect((await base.addItem(fields)).type).toBe('audio');
  });

  it('gets type audio with a later upload', async () => {
    const { id } = await base.addItem(fields);

    await uploadAudio();

    expect((await base.user.pullRecord('knowledgeItem', id)).type).toBe('audio');
  });

  it('keeps type audio when the request is repeated', async () => {
    await uploadAudio();
    const { id } = await base.addItem(fields);

    expect((await base.user.updateRecord('/knowledge-items', id, fields)).type).toBe('audio');
  });
});

describe('a server without TRANSCRIPTION_MODEL', () => {
  const server = useTestServer({ TRANSCRIPTION_MODEL: '' });

  it('stores audio with reason transcription_unavailable', async () => {
    const base = await createTestBase(server, AUDIO_CONSENT);

    expect(await base.indexFile('visit.wav', buildWav(9))).toMatchObject({
      indexStatus: 'ready',
      indexReason: 'transcription_unavailable',
    });
  });
});
