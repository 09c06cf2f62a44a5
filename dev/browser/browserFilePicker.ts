import { BINARY_MIME } from '../../server/src/domain/media';
import type { FilePicker, FileSource, PickedFile } from '../../src/services/FilePicker';

const ACCEPTED_TYPES: Record<FileSource, string> = {
  photos: 'image/*',
  camera: 'image/*',
  videos: 'video/*',
  documents: '',
};

function convertFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || BINARY_MIME,
    bytes: file.size,
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFiles(source) {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: ACCEPTED_TYPES[source],
        multiple: source !== 'camera',
        hidden: true,
      });
      document.body.append(input);
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      return [...(input.files ?? [])].map(convertFile);
    },
  };
}
