import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_FILE_BYTES } from '../../../server/src/domain/limits';
import { BINARY_MIME } from '../../../server/src/domain/media';
import {
  CameraPermissionError,
  type FilePicker,
  type FileSource,
  type PickedFile,
} from '../FilePicker';
import { convertUriToPath, getExtension } from './nativeFilePaths';

const UNLIMITED_SELECTION = { selectionLimit: 0 };

/** A quality below 1 makes the library re-encode HEIC as JPEG. The size keeps a page legible for OCR. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2560,
  maxHeight: 2560,
};
const VIDEO_OPTIONS: OptionsCommon = { mediaType: 'video', assetRepresentationMode: 'compatible' };

const PICKERS: Record<FileSource, () => Promise<PickedFile[]>> = {
  photos: () =>
    launchImageLibrary({ ...PHOTO_OPTIONS, ...UNLIMITED_SELECTION }).then(convertAssets),
  videos: () =>
    launchImageLibrary({ ...VIDEO_OPTIONS, ...UNLIMITED_SELECTION }).then(convertAssets),
  camera: takePhoto,
  documents: pickDocuments,
};

export function createNativeFilePicker(): FilePicker {
  return { pickFiles: source => PICKERS[source]() };
}

async function takePhoto(): Promise<PickedFile[]> {
  // Without the permission iOS shows a black viewfinder. Android's camera app needs none.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
    throw new CameraPermissionError('The camera permission is not granted');
  }
  return convertAssets(await launchCamera(PHOTO_OPTIONS));
}

function convertAssets({ assets = [], errorCode }: ImagePickerResponse): PickedFile[] {
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode ${errorCode}`);
  }
  // The library's own file names are random UUIDs.
  const timestamp = format(new Date(), 'yyyy-MM-dd HH.mm');
  return assets.map(({ uri, type = BINARY_MIME, fileSize = 0 }, index) => {
    if (!uri) {
      throw new Error(`The picked asset at index ${index} has no uri`);
    }
    const suffix = index === 0 ? '' : ` (${index + 1})`;
    return { uri, name: timestamp + suffix + getExtension(uri), mime: type, bytes: fileSize };
  });
}

async function pickDocuments(): Promise<PickedFile[]> {
  try {
    const documents = await pick({ allowMultiSelection: true });
    return await Promise.all(documents.map(copyDocument));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

async function copyDocument({
  uri,
  name,
  type,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  const file = { uri, name: name ?? 'file', mime: type ?? BINARY_MIME, bytes: size ?? 0 };
  // The caller refuses an oversized file, so copying it would only fill the device.
  if (file.bytes > MAX_FILE_BYTES) {
    return file;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: file.name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  // A cloud provider may report no size.
  const stat = await ReactNativeBlobUtil.fs.stat(convertUriToPath(copy.localUri));
  return { ...file, uri: copy.localUri, bytes: Number(stat.size) };
}
