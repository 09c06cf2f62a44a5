import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { OTHER_USER_ID } from '../../test-support/factories';
import { buildBase, buildItem, buildItemLink } from '../../test-support/knowledgeFactories';
import { buildPickedFile } from '../../test-support/media';
import { buildNote } from '../../test-support/noteFactories';
import { openKnowledgeBase } from '../../test-support/openKnowledgeBase';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  submitText,
} from '../../test-support/renderApp';

const base = buildBase();

async function chooseSource(name) {
  await pressButton('Add to this base');
  await pressButton(name);
}

describe('adding', () => {
  it('creates an item of the right type for each picked file', async () => {
    const { api, services } = await openKnowledgeBase(base);
    services.filePicker.files = [
      buildPickedFile({ name: 'Contract.pdf', mime: 'application/pdf' }),
      buildPickedFile({ name: 'Visit.m4a', mime: 'audio/mp4' }),
    ];

    await chooseSource('Documents or audio files');

    expect(api.listRecords('knowledgeItem')).toMatchObject([
      { title: 'Contract.pdf', type: 'document' },
      { title: 'Visit.m4a', type: 'audio' },
    ]);
  });

  it('adds a link', async () => {
    const { api } = await openKnowledgeBase(base);

    await chooseSource('Web link');
    await submitText('Web address', 'example.test/menu');

    expect(api.listRecords('knowledgeItem')).toMatchObject([
      { type: 'link', url: 'https://example.test/menu' },
    ]);
  });

  it('adds a new note once it has content', async () => {
    const { api } = await openKnowledgeBase(base);

    await chooseSource('New note');
    await enterText('Note title', 'Questions');
    await advanceTime(2000);

    const [note] = api.listRecords('note');
    expect(api.listRecords('knowledgeItem')).toMatchObject([{ type: 'note', noteId: note.id }]);
  });

  it('adds nothing for a new note that is left empty', async () => {
    const { api } = await openKnowledgeBase(base);

    await chooseSource('New note');
    await pressButton('Back');

    expect(api.listRecords('knowledgeItem')).toEqual([]);
  });

  it("adds one of the user's own notes", async () => {
    const notes = [buildNote(), buildNote({ title: 'Shared', ownerId: OTHER_USER_ID })];
    const { api } = await openKnowledgeBase(base, [], { records: { note: notes } });

    await chooseSource('Existing notes');
    await pressControl('checkbox', 'Outline');

    expect(screen.queryByRole('checkbox', { name: 'Shared' })).toBeNull();
    expect(api.listRecords('knowledgeItem')).toMatchObject([{ noteId: notes[0].id }]);
  });
});

describe('an upload', () => {
  let fileTransfer;
  beforeEach(async () => {
    const { services } = await openKnowledgeBase(base);
    ({ fileTransfer } = services);
    fileTransfer.isPaused = true;
    services.filePicker.files = [buildPickedFile()];
    await chooseSource('Photos');
  });

  it('shows its progress', async () => {
    await act(() => fileTransfer.uploads[0].onProgress(0.4));

    expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();
  });

  it('removes its item when it is cancelled', async () => {
    await pressButton('Cancel upload');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('leaves nothing to restore when it is cancelled', async () => {
    await pressButton('Cancel upload');

    await pressButton('Back');
    await pressControl('tab', 'Projects');
    await pressButton(/^Recently deleted/);

    expect(screen.getByRole('heading', { name: 'Recently deleted' })).toBeOnTheScreen();
    expect(screen.queryByText('Floor plan.jpg')).toBeNull();
  });

  it('is retried after a failure', async () => {
    fileTransfer.errorCode = 'storage_unavailable';
    fileTransfer.uploads[0].sendResponse();
    Object.assign(fileTransfer, { errorCode: undefined, isPaused: false });

    await pressButton('Retry');

    expect(screen.getByText('Preparing for search…')).toBeOnTheScreen();
  });
});

describe('the index status', () => {
  const failedItem = buildItem(base, { indexStatus: 'failed', indexReason: 'encrypted' });
  const retryRoute = `POST /knowledge-items/${failedItem.id}/retry`;
  const untranscribedItem = buildItem(base, { indexReason: 'ai_consent_required' });

  it('follows the server', async () => {
    const item = buildItem(base, { indexStatus: 'pending' });
    const { api } = await openKnowledgeBase(base, [item]);

    api.setRecord('knowledgeItem', { ...item, indexStatus: 'ready', pageCount: 12 });

    expect(await screen.findByText('12 pages')).toBeOnTheScreen();
  });

  it('gives the reason of a failure', async () => {
    await openKnowledgeBase(base, [failedItem]);

    expect(screen.getByText('Protected by a password')).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const { api } = await openKnowledgeBase(base, [failedItem]);
    api.scriptReply(retryRoute, () => Response.json(failedItem));

    await pressButton('Retry');

    expect(api.listRequests(retryRoute)).toHaveLength(1);
  });

  it('reports a retry that fails', async () => {
    const { api } = await openKnowledgeBase(base, [failedItem]);
    api.scriptReply(retryRoute, () => buildProblemResponse(500, 'internal_error'));

    await pressButton('Retry');

    expect(screen.getByText('Something went wrong. Try again in a moment.')).toBeOnTheScreen();
  });

  it('asks for audio consent', async () => {
    const { api } = await openKnowledgeBase(base, [untranscribedItem]);

    await pressButton('Transcribe');
    await pressButton('Allow audio');

    expect(api.listRecords('user')).toMatchObject([{ aiConsentCategories: ['audio'] }]);
  });

  it('offers no transcription while AI is off', async () => {
    await openKnowledgeBase(base, [untranscribedItem], { user: { aiEnabled: false } });

    expect(screen.getByText('Not transcribed while AI is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Transcribe' })).toBeNull();
  });

  it('links to Plans when the transcription quota is exceeded', async () => {
    await openKnowledgeBase(base, [{ ...failedItem, indexReason: 'transcription_limit_reached' }]);

    await pressButton('Contract');
    await pressButton('See plans');

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });
});

describe('an item', () => {
  const [contract, menu] = [buildItem(base), buildItem(base, { title: 'Menu' })];

  it('shows a new link from its other end', async () => {
    await openKnowledgeBase(base, [contract, menu]);
    await pressButton('Contract');
    await pressButton('Link related items');
    await pressControl('checkbox', 'Menu');
    await pressButton('Done');

    await pressButton('Menu');

    expect(screen.getByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Contract' })).toBeOnTheScreen();
  });

  it('is unlinked from either end', async () => {
    const records = { itemLink: [buildItemLink(contract, menu)] };
    const { api } = await openKnowledgeBase(base, [contract, menu], { records });
    await pressButton('Menu');

    await pressButton('1 linked');
    await pressControl('checkbox', 'Contract');

    expect(api.listRecords('itemLink')).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  it('lists its linked items first', async () => {
    const quote = buildItem(base, { title: 'Quote', createdAt: '2027-01-11T08:00:00.000Z' });
    const records = { itemLink: [buildItemLink(contract, menu)] };
    await openKnowledgeBase(base, [quote, contract, menu], { records });
    await pressButton('Menu');

    await pressButton('1 linked');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Contract');
  });

  it('is renamed', async () => {
    await openKnowledgeBase(base, [contract]);
    await pressButton('Contract');

    await pressButton('More');
    await pressButton('Rename');
    await submitText('Name', 'Lease');

    expect(screen.getByRole('heading', { name: 'Lease' })).toBeOnTheScreen();
  });

  it('is deleted', async () => {
    await openKnowledgeBase(base, [contract]);
    await pressButton('Contract');

    await pressButton('More');
    await pressButton('Delete');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('says that its note is kept when it is removed', async () => {
    const note = buildNote();
    const item = buildItem(base, { type: 'note', noteId: note.id });
    await openKnowledgeBase(base, [item], { records: { note: [note] } });
    await pressButton('Outline');

    await pressButton('More');
    await pressButton('Remove from base');

    expect(screen.getByText('Removed. The note stays in Notes.')).toBeOnTheScreen();
  });

  it('is hidden while its note is deleted', async () => {
    const note = buildNote({ deletedAt: '2027-01-11T12:00:00.000Z' });
    const item = buildItem(base, { type: 'note', noteId: note.id });

    await openKnowledgeBase(base, [item], { records: { note: [note] } });

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });
});
