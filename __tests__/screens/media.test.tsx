import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { CameraPermissionError } from '../../src/services/FilePicker';
import { buildUsage } from '../../test-support/factories';
import { buildMedia, buildPickedFile, scriptMediaUrl } from '../../test-support/media';
import { buildNote } from '../../test-support/noteFactories';
import { advanceTime, pressButton, pressControl, renderApp } from '../../test-support/renderApp';

const MB = 1024 * 1024;
const image = buildMedia();
const notes = [
  buildNote({ title: 'Outline' }),
  buildNote({ title: 'Venue', blocks: [{ id: '0', type: 'image', imageId: image.id }] }),
];

let api, services;
beforeEach(async () => {
  ({ api, services } = await renderApp({
    records: { note: notes, usage: [buildUsage({ storageMb: 490 })] },
  }));
  await pressControl('tab', 'Library');
  await pressControl('radio', /^Notes/);
});

async function addPhotos(files = [buildPickedFile()]) {
  services.filePicker.files = files;
  await pressButton('Outline');
  await pressButton('Add image');
  await pressButton('Choose photos');
}

describe('adding a file', () => {
  it('shows the progress of the upload', async () => {
    services.fileTransfer.isPaused = true;
    await addPhotos();

    await act(() => services.fileTransfer.uploads[0].onProgress(0.4));

    expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();
  });

  it('removes the image on Cancel', async () => {
    services.fileTransfer.isPaused = true;
    await addPhotos();

    await pressButton('Cancel upload');

    expect(screen.queryByRole('img', { name: 'Image' })).toBeNull();
  });

  it('clears a failure on Retry', async () => {
    services.fileTransfer.errorCode = 'storage_unavailable';
    await addPhotos();
    services.fileTransfer.errorCode = undefined;

    await pressButton('Retry');

    expect(screen.queryByText('Couldn’t upload')).toBeNull();
  });

  it('names a file over 100 MB and uploads the others', async () => {
    await addPhotos([buildPickedFile({ name: 'Huge.jpg', bytes: 101 * MB }), buildPickedFile()]);

    expect(screen.getByText('Files can be up to 100 MB. Not added: Huge.jpg')).toBeOnTheScreen();
    expect(services.fileTransfer.uploads).toMatchObject([{ file: { name: 'Floor plan.jpg' } }]);
  });

  it('opens Plans for a file that exceeds the quota', async () => {
    await addPhotos([buildPickedFile({ bytes: 11 * MB })]);

    expect(screen.getByText('Starter')).toBeOnTheScreen();
  });

  it('does not count a failed upload towards the quota', async () => {
    services.fileTransfer.errorCode = 'storage_unavailable';
    await addPhotos([buildPickedFile({ bytes: 6 * MB })]);
    await pressButton('Back');

    await addPhotos([buildPickedFile({ bytes: 6 * MB })]);

    expect(services.fileTransfer.uploads).toHaveLength(2);
  });

  it('links to Plans when the server reports a full quota', async () => {
    services.fileTransfer.errorCode = 'tier_limit_reached';
    await addPhotos();

    await pressButton('See plans');

    expect(screen.getByText('Starter')).toBeOnTheScreen();
  });

  it('reports a full device', async () => {
    services.fileStore.isFull = true;

    await addPhotos();

    expect(screen.getByText(/^Couldn’t add Floor plan\.jpg/)).toBeOnTheScreen();
  });

  it('offers Settings when the camera permission is denied', async () => {
    services.filePicker.error = new CameraPermissionError();

    await addPhotos();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('makes signing out ask while the upload is unsent', async () => {
    services.fileTransfer.isPaused = true;
    await addPhotos();
    await pressButton('Back');
    await advanceTime(3000);
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByText('Sign out and lose changes?')).toBeOnTheScreen();
  });
});

describe('an image from the server', () => {
  it("appears once the collaborator's upload has finished", async () => {
    api.scriptReply(`GET /media/${image.id}/url`, () => buildProblemResponse(409, 'invalid_state'));
    await pressButton('Venue');
    await screen.findByText('Still uploading from another device');

    scriptMediaUrl(api, image);
    await advanceTime(5000);

    expect(screen.getByRole('img', { name: 'Image' })).toBeOnTheScreen();
  });

  it('appears on reconnect', async () => {
    scriptMediaUrl(api, image);
    await act(() => services.connectivity.setOnline(false));
    await pressButton('Venue');
    await screen.findByText(/^Needs connection/);

    await act(() => services.connectivity.setOnline(true));
    await advanceTime();

    expect(screen.getByRole('img', { name: 'Image' })).toBeOnTheScreen();
  });

  it('shows a spinner while it downloads after a reconnect', async () => {
    scriptMediaUrl(api, image);
    services.fileTransfer.isDownloadStalled = true;
    await act(() => services.connectivity.setOnline(false));
    await pressButton('Venue');

    await act(() => services.connectivity.setOnline(true));
    await advanceTime();

    expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen();
  });

  it('opens full screen', async () => {
    scriptMediaUrl(api, image);
    await pressButton('Venue');

    await pressButton('Open image');

    expect(screen.getByRole('img', { name: 'Image' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note title')).toBeNull();
  });

  it('says when it is no longer available', async () => {
    await pressButton('Venue');

    expect(screen.getByText('This file is no longer available')).toBeOnTheScreen();
  });
});
