import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { BINARY_MIME } from '../../../server/src/domain/media';
import {
  CameraPermissionError,
  type FilePicker,
  type FileSource,
  type PickedFile,
} from '../FilePicker';
import { convertPathToUri, convertUriToPath, getExtension } from './nativeFilePaths';
import { listDirectory, moveToCache, removePath } from './nativeFileSystem';
import { pickDocuments } from './pickDocuments';

const UNLIMITED_SELECTION = { selectionLimit: 0 };
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** A quality below 1 makes the library re-encode HEIC as JPEG. The size keeps a page legible for OCR. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2560,
  maxHeight: 2560,
};
const VIDEO_OPTIONS: OptionsCommon = { mediaType: 'video', assetRepresentationMode: 'compatible' };

const PICKERS: Record<FileSource, () => Promise<PickedFile[]>> = {
  photos: () => launchImageLibrary({ ...PHOTO_OPTIONS, ...UNLIMITED_SELECTION }).then(importAssets),
  videos: () => launchImageLibrary({ ...VIDEO_OPTIONS, ...UNLIMITED_SELECTION }).then(importAssets),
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
  return importAssets(await launchCamera(PHOTO_OPTIONS));
}

async function importAssets({
  assets = [],
  errorCode,
}: ImagePickerResponse): Promise<PickedFile[]> {
  try {
    if (errorCode) {
      throw new Error(`The image picker failed with errorCode ${errorCode}`);
    }
    return await Promise.all(assets.map(moveAssetToCache));
  } finally {
    await removeUnreportedCopies();
  }
}

async function moveAssetToCache(
  { uri, type, fileSize = 0 }: Asset,
  index: number,
): Promise<PickedFile> {
  if (!uri) {
    throw new Error(`The picked asset at index ${index} has no uri`);
  }
  // Android reports null for an extension that it does not know.
  const reportedMime = type ?? BINARY_MIME;
  const [mime, extension] = isEncodedAsJpeg(reportedMime)
    ? ['image/jpeg', '.jpg']
    : [reportedMime, getExtension(uri)];
  const suffix = index === 0 ? '' : ` (${index + 1})`;
  return {
    uri: convertPathToUri(await moveToCache(convertUriToPath(uri), extension)),
    // The library's own file names are random UUIDs.
    name: format(new Date(), 'yyyy-MM-dd HH.mm') + suffix + extension,
    mime,
    bytes: fileSize,
  };
}

/** Android reports the original's type and extension for a re-encoded photo, and iOS reports `image/jpg`. */
function isEncodedAsJpeg(reportedMime: string): boolean {
  const preservedMimes = Platform.OS === 'ios' ? ['image/png', 'image/gif'] : ['image/png'];
  return reportedMime.startsWith('image/') && !preservedMimes.includes(reportedMime);
}

/** On Android the library leaves one more copy of each original photo in the cache, and two of each video. */
async function removeUnreportedCopies(): Promise<void> {
  const directory = ReactNativeBlobUtil.fs.dirs.CacheDir;
  const fileNames = await listDirectory(directory);
  await Promise.allSettled(
    fileNames
      .filter(fileName => fileName.startsWith(ANDROID_COPY_PREFIX))
      .map(fileName => removePath(`${directory}/${fileName}`)),
  );
}
