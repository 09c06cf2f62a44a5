import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { uploadMedia } from '../support/media.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user, media;
beforeEach(async () => {
  user = await server.createUser();
  media = await uploadMedia(user, { content: '0123456789', fileName: 'digits.txt' });
});

it('serves the content without a session', async () => {
  expect(await (await fetch(media.url)).text()).toBe('0123456789');
});

it.each([
  ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=-2', 206, 'bytes 8-9/10', '89'],
  ['bytes=10-', 416, 'bytes */10', ''],
  ['bytes=0-1,5-6', 200, null, '0123456789'],
])('answers Range %s with %i', async (range, status, contentRange, body) => {
  const response = await fetch(media.url, { headers: { Range: range } });

  expect([response.status, response.headers.get('Content-Range'), await response.text()]).toEqual([
    status,
    contentRange,
    body,
  ]);
});

it.each([
  ['page.html', '<html><script>document.title = "ran"</script></html>'],
  ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>'],
])('serves %s as a sandboxed binary attachment', async (fileName, content) => {
  const { url } = await uploadMedia(user, { fileName, content });

  expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

it.each(['', 'Отчёт "1"\r\n😀.txt'])('serves a file named %j', async fileName => {
  await user.updateRecord('/media', media.id, { fileName });

  expect((await fetch(media.url)).status).toBe(200);
});

describe('the signature', () => {
  it('is required', async () => {
    expect((await user.http.get(`/media/${media.id}`)).status).toBe(403);
  });

  it.each(['user', 'expires', 'signature'])('covers the parameter %s', async name => {
    const url = new URL(media.url);
    url.searchParams.set(name, '9999999999');

    expect((await fetch(url)).status).toBe(403);
  });

  it('covers the media id', async () => {
    const otherMedia = await uploadMedia(user);

    expect((await fetch(media.url.replace(media.id, otherMedia.id))).status).toBe(403);
  });

  it('expires', async () => {
    vi.setSystemTime(Date.parse(media.urlExpiresAt) + 1);
    onTestFinished(() => vi.useRealTimers());

    expect((await fetch(media.url)).status).toBe(403);
  });
});

describe('GET /media/:id/url', () => {
  it('returns a working URL', async () => {
    const { body } = await user.http.get(`/media/${media.id}/url`);

    expect(await (await fetch(body.url)).text()).toBe('0123456789');
  });

  it('returns invalid_state before the upload', async () => {
    const { id } = await user.createRecord('/media');

    expect((await user.http.get(`/media/${id}/url`)).body.code).toBe('invalid_state');
  });

  it('returns 404 for another user', async () => {
    const otherUser = await server.createUser();

    expect((await otherUser.http.get(`/media/${media.id}/url`)).status).toBe(404);
  });
});
