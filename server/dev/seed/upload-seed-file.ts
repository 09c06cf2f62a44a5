import type { SignedMedia } from '../../src/media/media.dto.js';
import type { SeedClient } from './seed-client.js';

export function buildFileForm(fileName: string, content: Uint8Array): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), fileName);
  return form;
}

/** Uploads `content` as the client's user and returns the media id. */
export async function uploadSeedFile(
  client: SeedClient,
  fileName: string,
  content: Uint8Array,
): Promise<string> {
  const form = buildFileForm(fileName, content);
  return (await client.sendRequest<SignedMedia>('POST', '/media', form)).id;
}
