import { randomUUID } from 'node:crypto';
import { open, writeFile } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { UsageService } from '../../src/usage/usage.service.js';
import {
  getStorageMb,
  listStoredFiles,
  PNG_CONTENT,
  sendUpload,
  uploadMedia,
} from '../support/media.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const MB = 1024 * 1024;
const MP4_CONTENT = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0isommp42', 'latin1');

const server = useTestServer({ LOG_LEVEL: 'silent' });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

it('returns the record with a URL', async () => {
  expect(await uploadMedia(user)).toMatchObject({
    kind: 'image',
    mime: 'image/png',
    bytes: 70,
    url: expect.stringContaining('signature='),
  });
});

it('keeps a Cyrillic file name', async () => {
  expect((await uploadMedia(user, { fileName: 'Отчёт.png' })).fileName).toBe('Отчёт.png');
});

it.each([
  ['renamed.pdf', 'image/png', 'image', PNG_CONTENT],
  ['contract', 'application/pdf', 'document', '%PDF-1.7\n1 0 obj'],
  ['clip.mp4', 'video/mp4', 'video', MP4_CONTENT],
  ['voice.m4a', 'video/mp4', 'audio', MP4_CONTENT],
  ['cars.txt', 'text/plain', 'document', 'BMW and Audi'],
  ['utf16.txt', 'text/plain', 'document', Buffer.from('\ufeffBudget', 'utf16le')],
  ['empty.txt', 'text/plain', 'document', ''],
  ['README.MD', 'text/markdown', 'document', '# Бюджет'],
  ['prices.csv', 'text/csv', 'document', 'item,price'],
  ['page.png', 'text/html', 'document', '<!DOCTYPE html><p>Hello'],
  ['logo.png', 'image/svg+xml', 'document', '<?xml version="1.0"?>\n<svg></svg>'],
  ['unknown.txt', 'application/octet-stream', 'document', Buffer.from([7, 0, 9, 0, 3])],
])('detects %s as %s of kind %s', async (fileName, mime, kind, content) => {
  expect(await uploadMedia(user, { fileName, content })).toMatchObject({ mime, kind });
});

it('returns 400 for a JSON body', async () => {
  expect((await user.http.post('/media').send({})).status).toBe(400);
});

it('returns 400 for a file in another field', async () => {
  expect((await user.http.post('/media').attach('photo', PNG_CONTENT, 'a.png')).status).toBe(400);
});

describe('a reserved id', () => {
  let id;
  beforeEach(async () => {
    id = randomUUID();
    await user.pushMutations(buildMutation('media', id, { fileName: 'Plan.png', bytes: 1 }));
  });

  it('syncs the detected type and size after the upload', async () => {
    await uploadMedia(user, { id });

    expect(await user.pullRecord('media', id)).toMatchObject({
      fileName: 'Plan.png',
      kind: 'image',
      bytes: 70,
      uploadedAt: expect.any(String),
    });
  });

  it('stores and counts a repeated upload once', async () => {
    const options = { id, content: Buffer.alloc(MB) };

    await Promise.all([uploadMedia(user, options), uploadMedia(user, options)]);

    expect([listStoredFiles(server, user).length, await getStorageMb(user)]).toEqual([1, 1]);
  });

  it('ignores a change of bytes after the upload', async () => {
    await uploadMedia(user, { id });

    expect((await user.updateRecord('/media', id, { bytes: 50 * MB })).bytes).toBe(70);
  });

  it("returns 404 for another user's upload", async () => {
    expect((await sendUpload(await server.createUser(), { id })).status).toBe(404);
  });

  it('returns 404 for an upload after the media was deleted', async () => {
    await user.deleteRecord('/media', id);

    expect((await sendUpload(user, { id })).status).toBe(404);
  });
});

describe('limits', () => {
  it('accepts exactly 100 MB', async () => {
    expect((await sendUpload(user, { content: Buffer.alloc(100 * MB) })).status).toBe(201);
  });

  it('refuses one byte more with 413 and leaves no file', async () => {
    const response = await sendUpload(user, { content: Buffer.alloc(100 * MB + 1) });

    expect(response.body).toMatchObject({ status: 413, code: 'file_too_large' });
    expect(listStoredFiles(server, user)).toEqual([]);
  });

  it('stores only the parallel uploads that fit the quota', async () => {
    await server.database.runTransaction(transaction =>
      server.app.get(UsageService).reserveQuota(transaction, user.id, 'storageBytes', 498 * MB),
    );

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => sendUpload(user, { content: Buffer.alloc(MB) })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 429, 429, 429, 429]);
    expect(listStoredFiles(server, user)).toHaveLength(2);
  });
});

describe('failures', () => {
  it('deletes the partial file when the client disconnects', async () => {
    const request = sendHttpRequest(`${server.url}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=b',
      },
    }).on('error', vi.fn());
    request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nStart');
    await expect.poll(() => listStoredFiles(server, user)).toHaveLength(1);

    request.destroy();

    await expect.poll(() => listStoredFiles(server, user)).toEqual([]);
  });

  it('returns storage_unavailable and leaves no file when the disk is full', async () => {
    const fileHandle = await open(import.meta.filename);
    await fileHandle.close();
    const diskError = Object.assign(new Error('No space left'), {
      code: 'ENOSPC',
      syscall: 'write',
    });
    vi.spyOn(Object.getPrototypeOf(fileHandle), 'write').mockRejectedValue(diskError);
    vi.spyOn(Object.getPrototypeOf(fileHandle), 'writev').mockRejectedValue(diskError);
    onTestFinished(() => vi.restoreAllMocks());

    const response = await sendUpload(user, { content: Buffer.alloc(5 * MB) });

    expect(response.body).toMatchObject({ status: 503, code: 'storage_unavailable' });
    expect(listStoredFiles(server, user)).toEqual([]);
  });

  it("returns storage_unavailable when the user's directory cannot be created", async () => {
    await writeFile(join(server.config.MEDIA_DIRECTORY, user.id), '');

    expect((await sendUpload(user)).body.code).toBe('storage_unavailable');
  });
});
