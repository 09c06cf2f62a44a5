import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { MAX_FILE_BYTES } from '../../../server/src/domain/limits';
import { BINARY_MIME } from '../../../server/src/domain/media';
import type { PickedFile } from '../FilePicker';
import { convertPathToUri, convertUriToPath, getExtension } from './nativeFilePaths';
import { moveToCache, readFileSize, removePath } from './nativeFileSystem';

/** Not the document's own name, which a cloud provider may report with a slash or over 255 bytes long. */
const COPY_FILE_NAME = 'document';

export async function pickDocuments(): Promise<PickedFile[]> {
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
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  const copyPath = convertUriToPath(copy.localUri);
  const path = await moveToCache(copyPath, getExtension(file.name));
  // The library creates a directory for each copy and never removes it.
  await removePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  // A cloud provider may report no size.
  return { ...file, uri: convertPathToUri(path), bytes: await readFileSize(path) };
}
