import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { CameraPermissionError } from '../../src/services/FilePicker';
import { createNativeFilePicker } from '../../src/services/native/nativeFilePicker';
import { createNativeFileStore } from '../../src/services/native/nativeFileStore';
import { fakeBlobUtil } from '../../test-support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('../../test-support/fakeBlobUtil').fakeBlobUtil);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const { fs } = fakeBlobUtil;
const { pickFiles } = createNativeFilePicker();

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

describe('photos and videos', () => {
  function selectAsset(extension, type) {
    const path = `/cache/rn_image_picker_lib_temp_1${extension}`;
    fs.addFile(path);
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ uri: `file://${path}`, type, fileSize: 7 }] });
  }

  it.each([
    ['android', '.heic', 'image/heic', '2027-01-12 09.41.jpg', 'image/jpeg'],
    ['android', '.gif', 'image/gif', '2027-01-12 09.41.jpg', 'image/jpeg'],
    ['android', '.png', 'image/png', '2027-01-12 09.41.png', 'image/png'],
    ['android', '.mts', null, '2027-01-12 09.41.mts', 'application/octet-stream'],
    ['ios', '.jpg', 'image/jpg', '2027-01-12 09.41.jpg', 'image/jpeg'],
    ['ios', '.gif', 'image/gif', '2027-01-12 09.41.gif', 'image/gif'],
    ['ios', '.mov', 'video/quicktime', '2027-01-12 09.41.mov', 'video/quicktime'],
  ])('on %s maps a %s asset of type %s to %s', async (platform, extension, type, name, mime) => {
    Platform.OS = platform;
    selectAsset(extension, type);

    expect(await pickFiles('photos')).toMatchObject([{ name, mime, bytes: 7 }]);
  });

  it('removes the copies that the library does not report', async () => {
    selectAsset('.mp4', 'video/mp4');
    fs.addFile('/cache/rn_image_picker_lib_temp_2.mp4');

    const [video] = await pickFiles('videos');

    expect(fs.listFilePaths()).toEqual([video.uri.replace('file://', '')]);
  });

  it('leaves no file that clearCache misses', async () => {
    selectAsset('.mp4', 'video/mp4');
    await pickFiles('videos');

    await createNativeFileStore().clearCache();

    expect(fs.listFilePaths()).toEqual([]);
  });

  it('returns no files if the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await pickFiles('photos')).toEqual([]);
  });

  it('rejects if the response has an errorCode', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(pickFiles('camera')).rejects.toThrow('errorCode camera_unavailable');
  });

  it('rejects without the camera permission on iOS', async () => {
    Platform.OS = 'ios';
    jest.mocked(request).mockResolvedValueOnce('blocked');

    await expect(pickFiles('camera')).rejects.toThrow(CameraPermissionError);
  });
});

describe('documents', () => {
  function selectDocument(fields) {
    jest
      .mocked(pick)
      .mockResolvedValue([
        { uri: 'content://drive/1', name: 'Plan.pdf', type: 'application/pdf', size: 7, ...fields },
      ]);
    fs.addFile('/provider/1');
    jest.mocked(keepLocalCopy).mockImplementation(async ({ files: [{ fileName }] }) => {
      await fs.mkdir('/cache/copy-1');
      await fs.cp('/provider/1', `/cache/copy-1/${fileName}`);
      return [{ status: 'success', localUri: encodeURI(`file:///cache/copy-1/${fileName}`) }];
    });
  }

  it('accepts a name with a slash', async () => {
    selectDocument({ name: 'Invoice 01/2027.pdf' });

    expect(await pickFiles('documents')).toMatchObject([{ name: 'Invoice 01/2027.pdf' }]);
  });

  it('measures a document whose provider reports no size', async () => {
    selectDocument({ size: null });

    expect(await pickFiles('documents')).toMatchObject([{ bytes: 7 }]);
  });

  it('does not copy a document above the upload limit', async () => {
    selectDocument({ size: 200_000_000 });

    await pickFiles('documents');

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('leaves no file or directory that clearCache misses', async () => {
    selectDocument({});
    await pickFiles('documents');

    await createNativeFileStore().clearCache();

    expect(await fs.ls('/cache')).toEqual([]);
  });

  it('returns no files if the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickFiles('documents')).toEqual([]);
  });
});
