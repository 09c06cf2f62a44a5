import { act, screen } from '@testing-library/react-native';
import { buildProject, buildTask, OTHER_USER_ID } from '../../test-support/factories';
import { openRecording, openRecordingList } from '../../test-support/openRecording';
import { buildSummarizedRecording } from '../../test-support/recordingFactories';
import { advanceTime, pressButton } from '../../test-support/renderApp';

it('names the project of a transcribed recording', async () => {
  const project = buildProject();

  await openRecording(buildSummarizedRecording({ projectId: project.id }), {
    records: { project: [project] },
  });

  expect(screen.getByText(/min · Website$/)).toBeVisible();
});

describe('playback', () => {
  it("plays a timestamp from its segment's file", async () => {
    const { services } = await openRecording(buildSummarizedRecording());

    await pressButton('5:10 The deposit is 600.');

    expect(services.audioPlayer.playbacks.map(playback => playback.request)).toMatchObject([
      { uri: 'https://api.daykeel.test/media/second-segment', startSec: 10 },
    ]);
  });

  it('continues with the next segment', async () => {
    const { services } = await openRecording(buildSummarizedRecording());
    await pressButton('Play');

    await act(() => services.audioPlayer.playbacks[0].request.onEnd());
    await advanceTime();

    expect(services.audioPlayer.playbacks[1].request).toMatchObject({
      uri: 'https://api.daykeel.test/media/second-segment',
      startSec: 0,
    });
  });

  it('is refused during a recording', async () => {
    const { services } = await openRecordingList({
      records: { recording: [buildSummarizedRecording()] },
    });
    await pressButton('Record a meeting');
    await pressButton('Start recording');
    await pressButton('Minimize');
    await pressButton('Site visit');

    await pressButton('Play');

    expect(screen.getByText('Pause the recording to play audio.')).toBeOnTheScreen();
    expect(services.audioPlayer.playbacks).toEqual([]);
  });
});

it("adds an action item as a task of the recording's project", async () => {
  const project = buildProject();
  const { api } = await openRecording(buildSummarizedRecording({ projectId: project.id }), {
    records: { project: [project] },
  });

  await pressButton('Add task: Send the deposit');

  expect(api.listRecords('task')).toMatchObject([
    { title: 'Send the deposit', projectId: project.id },
  ]);
  expect(screen.getByText('Added')).toBeVisible();
});

it('copies the summary, action items and transcript', async () => {
  const { services } = await openRecording(buildSummarizedRecording());
  const copyText = jest.spyOn(services.clipboard, 'copyText');

  await pressButton('More');
  await pressButton(/^Copy/);

  expect(copyText).toHaveBeenCalledWith(
    'Site visit\n\nThe hall is free.\n\n- Send the deposit\n\n0:00 Welcome.\n5:10 The deposit is 600.',
  );
});

it('deletes only the audio after a confirmation', async () => {
  const { api } = await openRecording(buildSummarizedRecording());
  await pressButton('More');
  await pressButton('Delete audio only');

  await pressButton('Delete');

  expect(api.listRecords('recording')).toMatchObject([{ keepAudio: false, deletedAt: null }]);
});

describe('an action item in a project that the user can only view', () => {
  const project = buildProject({ ownerId: OTHER_USER_ID });
  const recording = buildSummarizedRecording({ projectId: project.id });

  it('is added to the Inbox', async () => {
    const { api } = await openRecording(recording, { records: { project: [project] } });

    await pressButton('Add task: Send the deposit');

    expect(api.listRecords('task')).toMatchObject([{ projectId: null }]);
  });

  it('cannot be completed', async () => {
    const task = buildTask({
      ...recording.actionItems[0],
      ownerId: OTHER_USER_ID,
      projectId: project.id,
    });

    await openRecording(recording, { records: { project: [project], task: [task] } });

    expect(screen.getByRole('checkbox', { name: 'Send the deposit' })).toBeDisabled();
  });
});
