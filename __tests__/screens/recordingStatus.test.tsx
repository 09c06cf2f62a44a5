import { act, screen } from '@testing-library/react-native';
import { buildUsage } from '../../test-support/factories';
import { buildMedia } from '../../test-support/media';
import { openRecording, recordOneMinute } from '../../test-support/openRecording';
import { buildRecording, buildSummarizedRecording } from '../../test-support/recordingFactories';
import { advanceTime, pressButton } from '../../test-support/renderApp';

/** Makes `command` move the recording to `state`. Returns a function that lists its requests. */
function scriptCommand(api, recording, command, state) {
  const route = `POST /recordings/${recording.id}/${command}`;
  api.scriptReply(route, () => {
    api.setRecord('recording', { ...recording, state, failureReason: null });
    return Response.json({});
  });
  return () => api.listRequests(route);
}

async function setOnline(connectivity, isOnline) {
  await act(() => connectivity.setOnline(isOnline));
  await advanceTime();
}

it('counts an offline recording of two segments as one queued change', async () => {
  const { connectivity, captureAudio } = await recordOneMinute();
  await setOnline(connectivity, false);
  await pressButton('Pause');
  await pressButton('Resume');
  await captureAudio(30);

  await pressButton('Stop');

  expect(screen.getByText('Offline · 1 change queued')).toBeVisible();
});

describe('a cancelled upload', () => {
  let device;
  beforeEach(async () => {
    device = await recordOneMinute();
    device.fileTransfer.isPaused = true;
    await pressButton('Stop');
    await pressButton('Cancel');
  });

  it('aborts its request', () => {
    expect(device.fileTransfer.uploads[0].signal.aborted).toBe(true);
  });

  it('keeps the audio', () => {
    expect(device.fileStore.urisByKey.size).toBe(1);
    expect(device.api.listRecords('media')).toMatchObject([{ deletedAt: null }]);
  });

  it('does not restart on reconnection', async () => {
    await setOnline(device.connectivity, false);
    await setOnline(device.connectivity, true);

    expect(device.fileTransfer.uploads).toHaveLength(1);
  });

  it('restarts on Upload', async () => {
    await pressButton('Upload');

    expect(device.fileTransfer.uploads).toHaveLength(2);
  });

  it('is marked in the list', async () => {
    await pressButton('Back');

    expect(screen.getByText('Not uploaded')).toBeVisible();
  });

  it('is complete if the server had already received the file', async () => {
    const [media] = device.api.listRecords('media');

    device.api.setRecord('media', { ...media, uploadedAt: media.createdAt });
    await advanceTime();

    expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
  });
});

describe('a recording that is being processed', () => {
  const recording = buildRecording({ state: 'processing' });

  it('offers Transcribe again after Cancel', async () => {
    const { api } = await openRecording(recording);
    scriptCommand(api, recording, 'cancel', 'ready');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Transcribe' })).toBeVisible();
  });

  it('needs a connection to show progress', async () => {
    const { services } = await openRecording(recording);

    await setOnline(services.connectivity, false);

    expect(screen.getByText(/^Needs connection/)).toBeVisible();
  });
});

describe('a recording without a transcript', () => {
  it('is transcribed on Retry after a failure', async () => {
    const recording = buildRecording({ state: 'failed', failureReason: 'transcription_failed' });
    const { api } = await openRecording(recording);
    scriptCommand(api, recording, 'transcribe', 'processing');

    await pressButton('Retry');

    expect(screen.getByText('Transcribing…')).toBeVisible();
  });

  it('sends nothing if consent is declined', async () => {
    const recording = buildRecording();
    const { api } = await openRecording(recording, { user: {} });
    const listRequests = scriptCommand(api, recording, 'transcribe', 'processing');
    await pressButton('Transcribe');

    await pressButton('Not now');

    expect(listRequests()).toEqual([]);
  });

  it('offers the plans if it is longer than the minutes left', async () => {
    await openRecording(buildRecording(), {
      records: { usage: [buildUsage({ transcriptionMinutes: 24 })] },
    });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Transcribe' })).toBeNull();
  });

  it('has no Transcribe button with AI off', async () => {
    await openRecording(buildRecording(), { user: { aiEnabled: false } });

    expect(screen.getByText(/turn on AI in Settings/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Transcribe' })).toBeNull();
  });

  it('leads to Settings with AI off', async () => {
    await openRecording(buildRecording(), { user: { aiEnabled: false } });

    await pressButton('Open Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('a recording with audio on another phone', () => {
  const records = { media: [buildMedia({ id: 'second-segment', uploadedAt: null })] };

  it('offers to transcribe the uploaded segments', async () => {
    await openRecording(buildRecording({ state: 'uploading' }), { records });

    expect(screen.getByText(/uploaded so far \(5\smin\)/)).toBeVisible();
  });

  it('has no Transcribe button before a segment is uploaded', async () => {
    await openRecording(buildRecording({ state: 'recording', hasEnded: false, audioSegments: [] }));

    expect(screen.queryByRole('button', { name: 'Transcribe' })).toBeNull();
  });
});

describe('a partial transcript', () => {
  const recording = buildSummarizedRecording({ partialTranscriptMediaIds: ['first-segment'] });

  it('needs minutes only for the new audio', async () => {
    await openRecording(recording, {
      records: { usage: [buildUsage({ transcriptionMinutes: 28 })] },
    });

    expect(screen.getByText(/^More audio has arrived \(2\smin\)/)).toBeVisible();
  });

  it('does not allow deleting the audio', async () => {
    await openRecording(recording);

    await pressButton('More');

    expect(screen.queryByRole('button', { name: 'Delete audio only' })).toBeNull();
  });
});
