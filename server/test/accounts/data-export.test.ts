import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import JSZip from 'jszip';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ArchiveDirectory } from '../../src/data-export/archive-directory.js';
import { formatNote } from '../../src/data-export/format-note.js';
import { writeZip } from '../../src/data-export/write-zip.js';
import { ENTITY_TYPES } from '../../src/domain/entity-types.js';
import { MEDIA_STORAGE } from '../../src/media/media-storage.js';
import { createBooking, createLink } from '../support/booking-fixtures.js';
import { GoogleTestUser } from '../support/google-test-user.js';
import { PNG_CONTENT, uploadMedia } from '../support/media.js';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ LOG_LEVEL: 'silent' });
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function downloadExport() {
  const response = await fetch(`${server.url}/account/export`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  return JSZip.loadAsync(await response.arrayBuffer(), { checkCRC32: true });
}

const readExportedText = async path => (await downloadExport()).file(path).async('text');
const readExportedJson = async path => JSON.parse(await readExportedText(path));

describe('records', () => {
  it('has a file for every entity type', async () => {
    const paths = (await downloadExport()).file(/^records/).map(file => file.name);

    expect(paths).toEqual(ENTITY_TYPES.map(entityType => `records/${entityType}.json`));
  });

  it('spans several batches', async () => {
    await Promise.all(Array.from({ length: 30 }, () => user.createRecord('/tasks')));

    expect(await readExportedJson('records/task.json')).toHaveLength(30);
  });

  it('omits a project that is no longer shared', async () => {
    const owner = await server.createUser();
    const share = await createShare(owner, 'project', await owner.createRecord('/projects'), user);
    await owner.deleteRecord('/shares', share.id);

    expect(await readExportedJson('records/project.json')).toEqual([]);
  });

  it('holds no token or signature', async () => {
    const googleUser = new GoogleTestUser(server, user);
    await googleUser.connectCalendar();
    await uploadMedia(user);
    const { pagePath } = await createBooking(server, await createLink(user));
    const secrets = [
      user.token,
      pagePath.split('/').at(-1),
      'signature',
      ...googleUser.google.refreshTokens,
    ];

    const texts = await Promise.all(
      (await downloadExport()).file(/./).map(file => file.async('text')),
    );

    expect(secrets.filter(secret => texts.join().includes(secret))).toEqual([]);
  });
});

describe('notes', () => {
  it('links to an image that a collaborator added', async () => {
    const editor = await server.createUser();
    const note = await user.createRecord('/notes', { title: 'План' });
    await createShare(user, 'note', note, editor);
    const image = await uploadMedia(editor, { fileName: 'the hall.png' });
    await editor.updateRecord('/notes', note.id, {
      blocks: [
        { type: 'heading', text: 'Venue' },
        { type: 'checklist', text: 'Call', checked: true },
        { type: 'image', imageId: image.id },
      ],
    });

    const zip = await downloadExport();

    expect(await zip.file('notes/План.md').async('text')).toBe(
      '# План\n\n## Venue\n\n- [x] Call\n\n![](<../media/the%20hall.png>)\n',
    );
    expect(await zip.file('media/the hall.png').async('nodebuffer')).toEqual(PNG_CONTENT);
  });

  it.each([
    ['<img src=x>', String.raw`\<img src=x\>`],
    ['![a](b) *c*', String.raw`!\[a\](b) \*c\*`],
    ['1. Plan\n- a', '1\\. Plan  \n\\- a'],
    ['R&D costs 1.5 - really!', 'R&D costs 1.5 - really!'],
  ])('keeps %j as text', (text, expectedMarkdown) => {
    expect(formatNote({ title: '', blocks: [{ type: 'paragraph', text }] }, new Map())).toBe(
      `${expectedMarkdown}\n`,
    );
  });
});

describe('calendar', () => {
  const TIMES = { start: '2027-09-05T10:00:00Z', end: '2027-09-05T11:00:00Z' };

  it.each([
    [{}, 'DTSTART:20270905T100000Z'],
    [{ start: '1969-07-20T20:17:00Z' }, 'DTSTART:19690720T201700Z'],
    [{ isAllDay: true, start: '2027-09-05', end: '2027-09-06' }, 'DTEND;VALUE=DATE:20270906'],
    [{ reminderMin: 15 }, 'TRIGGER:-PT15M'],
    [{ reminderMin: 0 }, 'TRIGGER;VALUE=DATE-TIME:20270905T100000Z'],
    [{ notes: 'a;b\rEND:VEVENT' }, String.raw`DESCRIPTION:a\;b\nEND:VEVENT`],
  ])('writes %j as %s', async (fields, expectedLine) => {
    await user.createRecord('/events', { ...TIMES, ...fields });

    expect((await readExportedText('calendar.ics')).split('\r\n')).toContain(expectedLine);
  });
});

describe('file names', () => {
  it.each([
    ['../../etc/passwd', 'media/____etc_passwd'],
    ['C:\\a\u202egnp.exe', 'media/C__a_gnp.exe'],
    ['CON.txt', 'media/CON_.txt'],
    [' . ', 'media/id'],
    [`${'я'.repeat(500)}.pdf`, `media/${'я'.repeat(55)}.pdf`],
  ])('sanitizes case %#', (fileName, expectedPath) => {
    expect(new ArchiveDirectory('media').assignPath('id', fileName)).toBe(expectedPath);
  });

  it('separates names that differ only in case', () => {
    const directory = new ArchiveDirectory('notes');
    directory.assignPath('first', 'plan.md');

    expect(directory.assignPath('second', 'Plan.md')).toBe('notes/Plan second.md');
  });
});

describe('streaming', () => {
  it('marks a file that the storage lacks', async () => {
    const { id } = await uploadMedia(user);
    await server.app.get(MEDIA_STORAGE).deleteUserFiles(user.id);

    expect(await readExportedJson('media-paths.json')).toEqual({ [id]: null });
  });

  it('aborts the response when a file cannot be read', async () => {
    await uploadMedia(user);
    const content = new Readable({ read: () => content.destroy(new Error('EIO')) });
    vi.spyOn(server.app.get(MEDIA_STORAGE), 'openFile').mockResolvedValueOnce(content);

    await expect(downloadExport()).rejects.toThrow('terminated');
  });

  it('closes the current file when the client disconnects', async () => {
    const content = new Readable({ read: size => content.push(randomBytes(size)) });
    const controller = new AbortController();
    const writing = writeZip(
      [{ path: 'a.bin', content, isCompressed: true }],
      new PassThrough(),
      controller.signal,
    );
    await once(content, 'pause');

    controller.abort();
    await writing;

    expect(content.destroyed).toBe(true);
  });
});
