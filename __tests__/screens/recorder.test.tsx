import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProject, buildUsage } from '../../test-support/factories';
import { openRecorder, recordOneMinute } from '../../test-support/openRecording';
import { advanceTime, pressButton, pressControl } from '../../test-support/renderApp';

describe('a phone call at 60 s', () => {
  async function interruptRecording() {
    const recorder = await recordOneMinute();
    await act(() => recorder.audioRecorder.interruptSegment());
    await advanceTime();
    return recorder;
  }

  it('shows the recording as paused with 60 s kept', async () => {
    const { api } = await interruptRecording();

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeVisible();
    expect(api.listRecords('recording')).toMatchObject([{ audioSegments: [{ durationSec: 60 }] }]);
  });

  it('appends to the recording on Resume', async () => {
    const { api, captureAudio } = await interruptRecording();

    await pressButton('Resume');
    await captureAudio(30);
    await pressButton('Stop');

    expect(api.listRecords('recording')).toMatchObject([
      { hasEnded: true, audioSegments: [{ durationSec: 60 }, { durationSec: 30 }] },
    ]);
  });
});

it('saves the options that were chosen before and during the recording', async () => {
  const project = buildProject();
  const { api } = await openRecorder({ records: { project: [project] } });

  await pressButton('Language: English');
  await pressControl('radio', 'Русский');
  await pressButton('Start recording');
  await pressButton(/^Project:/);
  await pressControl('radio', 'Website');
  await pressControl('switch', 'Keep audio');

  expect(api.listRecords('recording')).toMatchObject([
    { language: 'ru', projectId: project.id, keepAudio: false },
  ]);
});

it('sets a light status bar on its native iOS screen', async () => {
  await openRecorder();

  const nativeScreens = screen.container.queryAll(element => element.type === 'RNSScreen');

  expect(nativeScreens.at(-1)).toHaveProp('statusBarStyle', 'light');
});

it('starts when the microphone is pressed', async () => {
  await openRecorder();

  await fireEvent.press(screen.getByTestId('microphone', { includeHiddenElements: true }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
});

it('continues on other screens, where the indicator leads back', async () => {
  const { captureAudio } = await recordOneMinute();

  await pressButton('Minimize');
  await captureAudio(5);
  await pressButton('Recording 1:05');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Recording 1:05' })).toBeNull();
});

describe('with one transcription minute left', () => {
  const records = { usage: [buildUsage({ transcriptionMinutes: 29 })] };

  it('shows that minute for the first 60 s', async () => {
    await recordOneMinute({ records });

    expect(screen.getByText('1 transcription minute left this month')).toBeVisible();
  });

  it('warns from 61 s', async () => {
    const { captureAudio } = await recordOneMinute({ records });

    await captureAudio(1);

    expect(screen.getByText(/^Not enough transcription minutes/)).toBeVisible();
  });
});

it('links to system settings if the microphone is denied', async () => {
  const { api, audioRecorder } = await openRecorder();
  audioRecorder.isPermissionGranted = false;

  await pressButton('Start recording');
  await pressButton('Open Settings');

  expect(audioRecorder.openSettingsCount).toBe(1);
  expect(api.listRecords('recording')).toEqual([]);
});

it('explains why a recording did not start', async () => {
  const { audioRecorder } = await openRecorder();
  audioRecorder.isMicrophoneBusy = true;
  await pressButton('Start recording');

  expect(screen.getByText(/^The microphone is busy/)).toBeVisible();
});

it('clears the error of a failed start when the recorder is opened again', async () => {
  const { audioRecorder } = await openRecorder();
  audioRecorder.isMicrophoneBusy = true;
  await pressButton('Start recording');

  await pressButton('Close');
  await pressButton('Record a meeting');

  expect(screen.queryByText(/^The microphone is busy/)).toBeNull();
});

it('hides the transcription options with AI off', async () => {
  await openRecorder({ user: { aiEnabled: false } });

  expect(screen.queryByText(/Keep audio|Language|transcription/)).toBeNull();
});

it('restores a discarded recording with its audio on Undo', async () => {
  const { api } = await recordOneMinute();
  await pressButton('Delete recording');

  await pressButton('Undo');

  expect(api.listRecords('recording')).toMatchObject([
    { deletedAt: null, hasEnded: true, audioSegments: [{ durationSec: 60 }] },
  ]);
});

describe('the first Stop', () => {
  it('sends the consent before the end of the recording', async () => {
    const { api } = await recordOneMinute({ user: {} });
    await pressButton('Stop');

    await pressButton(/^Allow/);

    const mutations = api.listRequests('POST /sync').flatMap(request => request.body.mutations);
    expect(mutations.slice(-2).map(mutation => mutation.fields)).toEqual([
      { aiConsentCategories: ['audio'] },
      { hasEnded: true },
    ]);
  });

  it('keeps the audio if consent is declined', async () => {
    const { api } = await recordOneMinute({ user: {} });
    await pressButton('Stop');

    await pressButton('Not now');
    await advanceTime();

    expect(api.listRecords('user')).toMatchObject([{ aiConsentCategories: [] }]);
    expect(api.listRecords('recording')).toMatchObject([
      { hasEnded: true, deletedAt: null, audioSegments: [{ durationSec: 60 }] },
    ]);
  });
});

it('keeps the tabs when the recorder is minimized while it stops', async () => {
  const { fileStore } = await recordOneMinute();
  jest
    .spyOn(fileStore, 'saveFile')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 3000)));
  await pressButton('Stop');

  await pressButton('Minimize');
  await advanceTime(3000);

  expect(screen.getByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});
