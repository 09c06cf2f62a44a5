import { act, screen } from '@testing-library/react-native';
import { RECORDING_RESULT_DEFAULTS } from '../../server/src/domain/recordings';
import { buildUsage } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const INPUT_LABEL = 'What’s on your mind?';

async function openCapture(user = { aiConsentCategories: ['audio'] }) {
  const app = await renderApp({ user });
  app.services.fileTransfer.uploadResponseBody = { text: 'call the bank' };
  await pressButton('Capture');
  return app;
}

async function startDictation({ audioRecorder }) {
  await pressButton('Dictate');
  await act(async () => audioRecorder.captureAudio(4, 0.8));
}

async function dictateClip(services) {
  await startDictation(services);
  await pressButton('Done');
}

it('shows the input level', async () => {
  const { services } = await openCapture();

  await startDictation(services);

  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 80 });
});

it('appends the transcript to the typed text', async () => {
  const { services } = await openCapture();
  await enterText(INPUT_LABEL, 'Tomorrow');

  await dictateClip(services);

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Tomorrow call the bank');
});

it('transcribes what was said before an interruption', async () => {
  const { services } = await openCapture();
  await startDictation(services);

  await act(async () => services.audioRecorder.interruptSegment());
  await advanceTime();

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('call the bank');
});

it('releases the microphone and sends nothing on Cancel', async () => {
  const { services } = await openCapture();
  await startDictation(services);

  await pressButton('Cancel');

  expect([services.audioRecorder.activeSegment, services.fileTransfer.uploads]).toEqual([null, []]);
});

it('keeps the audio of a failed transcription for Retry', async () => {
  const { services } = await openCapture();
  services.fileTransfer.errorCode = 'ai_unavailable';
  await dictateClip(services);

  services.fileTransfer.errorCode = undefined;
  await pressButton('Retry');

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('call the bank');
});

it('dictates again after a clip without speech', async () => {
  const { services } = await openCapture();
  services.fileTransfer.uploadResponseBody = { text: '' };
  await dictateClip(services);

  services.fileTransfer.uploadResponseBody = { text: 'buy stamps' };
  await dictateClip(services);

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('buy stamps');
});

it('sends nothing when consent is declined', async () => {
  const { services } = await openCapture({ aiConsentCategories: [] });
  await dictateClip(services);

  await pressButton('Not now');

  expect(services.fileTransfer.uploads).toEqual([]);
});

it('keeps the audio as a recording when AI is off', async () => {
  const { api, services } = await openCapture({ aiEnabled: false });
  await dictateClip(services);

  await pressButton('Keep as recording');

  expect(api.listRecords('recording')).toMatchObject([{ audioSegments: [{ durationSec: 4 }] }]);
});

it('keeps the audio as a recording when the sheet closes during dictation', async () => {
  const { api, services } = await openCapture();
  await startDictation(services);

  await submitText(INPUT_LABEL, 'Another task');
  await advanceTime();

  expect(api.listRecords('recording')).toMatchObject([{ audioSegments: [{ durationSec: 4 }] }]);
});

it('restores a deleted clip on Undo', async () => {
  const { api, services } = await openCapture({ aiEnabled: false });
  await dictateClip(services);
  await pressButton('Delete voice note');

  await pressButton('Undo');
  await pressButton('Keep as recording');

  expect(api.listRecords('recording')).toMatchObject([{ audioSegments: [{ durationSec: 4 }] }]);
});

it('links to system settings when the microphone is denied', async () => {
  const { services } = await openCapture();
  services.audioRecorder.isPermissionGranted = false;

  await pressButton('Dictate');
  await pressButton(/settings/i);

  expect(services.audioRecorder.openSettingsCount).toBe(1);
});

it('is unavailable while a meeting is being recorded', async () => {
  await openCapture();
  await pressButton('Record a meeting');
  await pressButton('Start recording');
  await pressButton('Minimize');

  await pressButton('Capture');
  await pressButton('Dictate');

  expect(screen.getByText(/A meeting is being recorded/)).toBeOnTheScreen();
});

it('names the limit instead of transcribing when no minutes are left', async () => {
  const { api, services } = await openCapture();
  api.serverFieldDefaults.recording = RECORDING_RESULT_DEFAULTS;
  api.setRecord('usage', buildUsage({ transcriptionMinutes: 30 }));

  await dictateClip(services);

  expect(
    await screen.findByRole('heading', { name: /30\smin of transcription/ }),
  ).toBeOnTheScreen();
});

describe('after the app is killed', () => {
  /** Drops the writes that unmounting makes, since a killed process runs no cleanup. */
  async function killAndRelaunch(app) {
    await advanceTime();
    jest.spyOn(app.services.fileStore, 'saveFile').mockReturnValue(new Promise(() => {}));
    await screen.unmount();
    await renderApp(app);
    await advanceTime();
  }

  it('saves an untranscribed clip as a recording and uploads its audio', async () => {
    const app = await openCapture({ aiEnabled: false });
    await dictateClip(app.services);

    await killAndRelaunch(app);

    expect(app.api.listRecords('recording')).toMatchObject([
      { audioSegments: [{ durationSec: 4 }] },
    ]);
    expect(app.services.fileTransfer.uploads).toHaveLength(1);
  });

  it('does not save a transcribed clip', async () => {
    const app = await openCapture();
    await dictateClip(app.services);

    await killAndRelaunch(app);

    expect(app.api.listRecords('recording')).toEqual([]);
  });

  it('does not save a kept clip again', async () => {
    const app = await openCapture({ aiEnabled: false });
    await dictateClip(app.services);
    await pressButton('Keep as recording');

    await killAndRelaunch(app);

    expect(app.api.listRecords('recording')).toHaveLength(1);
  });
});
