import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** One opaque pixel, 70 bytes. */
export const PNG_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M/wHwAEBgIApD5fRAAAAABJRU5ErkJggg==',
  'base64',
);

export function sendUpload(
  user,
  { content = PNG_CONTENT, fileName = 'a.png', contentType, id } = {},
) {
  return user.http
    .post('/media')
    .query({ id })
    .attach('file', Buffer.from(content), { filename: fileName, contentType });
}

export async function uploadMedia(user, options) {
  return (await sendUpload(user, options).expect(201)).body;
}

export function listStoredFiles(server, user) {
  const directory = join(server.config.MEDIA_DIRECTORY, user.id);
  return existsSync(directory) ? readdirSync(directory) : [];
}

export async function getStorageMb(user) {
  return (await user.http.get('/account/usage')).body.storageMb;
}
