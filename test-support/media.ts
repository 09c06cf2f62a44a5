import { FAKE_SERVER_URL } from '../dev/fakes/FakeApi';
import { buildRecord } from './factories';

export function buildMedia(overrides = {}) {
  return buildRecord({
    fileName: 'Floor plan.jpg',
    kind: 'image',
    mime: 'image/jpeg',
    bytes: 2048,
    uploadedAt: '2027-01-10T12:00:00.000Z',
    ...overrides,
  });
}

/** For `services.filePicker.files`. */
export function buildPickedFile(overrides = {}) {
  return {
    uri: 'file:///picker/1.jpg',
    name: 'Floor plan.jpg',
    mime: 'image/jpeg',
    bytes: 2048,
    ...overrides,
  };
}

/** Makes the fake API issue a signed URL for `media`. */
export function scriptMediaUrl(api, media) {
  return api.scriptReply(`GET /media/${media.id}/url`, () =>
    Response.json({ ...media, url: `${FAKE_SERVER_URL}/media/${media.id}?signature=valid` }),
  );
}
