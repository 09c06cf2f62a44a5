import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const ITEM_A = { id: 'a', type: 'checklist', text: 'a', checked: false };
const ITEM_B = { id: 'b', type: 'checklist', text: 'b', checked: false };
const CHECKED_A = { ...ITEM_A, checked: true };

const server = useTestServer();
let user, note, addItem, checkItem;

function buildEdit(base, blocks, time) {
  const fields = { blocks, versionId: randomUUID(), baseVersionId: base.versionId };
  return buildMutation('note', note.id, fields, { updatedAt: `2026-01-01T${time}:00.000Z` });
}

async function pullBlocks() {
  const { changes } = await user.pullChanges();
  const listBlocks = type =>
    changes
      .filter(({ entityType, record }) => entityType === type && record)
      .map(({ record }) => record.blocks);
  return { current: listBlocks('note')[0], overridden: listBlocks('noteVersion') };
}

beforeEach(async () => {
  user = await server.createUser();
  note = await user.createRecord('/notes', { blocks: [ITEM_A], updatedAt: '2026-01-01T09:00:00Z' });
  addItem = buildEdit(note, [ITEM_A, ITEM_B], '10:00');
  checkItem = buildEdit(note, [CHECKED_A], '10:05');
});

describe('concurrent edits', () => {
  it('keeps the earlier edit as a version when it arrives first', async () => {
    await user.pushMutations(addItem, checkItem);

    expect(await pullBlocks()).toEqual({ current: [CHECKED_A], overridden: [[ITEM_A, ITEM_B]] });
  });

  it('keeps the earlier edit as a version when it arrives last', async () => {
    await user.pushMutations(checkItem, addItem);

    expect(await pullBlocks()).toEqual({ current: [CHECKED_A], overridden: [[ITEM_A, ITEM_B]] });
  });

  it('keeps only the last of several overridden edits from one device', async () => {
    await user.pushMutations(checkItem, addItem, buildEdit(addItem.fields, [ITEM_B], '10:01'));

    expect(await pullBlocks()).toEqual({ current: [CHECKED_A], overridden: [[ITEM_B]] });
  });

  it('keeps the current blocks as a version when another is restored', async () => {
    await user.pushMutations(addItem, checkItem);

    await user.pushMutations(buildEdit(addItem.fields, [ITEM_A, ITEM_B], '11:00'));

    expect(await pullBlocks()).toEqual({ current: [ITEM_A, ITEM_B], overridden: [[CHECKED_A]] });
  });

  it('detects a conflict with a write that had no version fields', async () => {
    await user.updateRecord('/notes', note.id, {
      blocks: [ITEM_B],
      updatedAt: '2026-01-01T10:00:00Z',
    });

    await user.pushMutations(checkItem);

    expect(await pullBlocks()).toEqual({ current: [CHECKED_A], overridden: [[ITEM_B]] });
  });

  it('purges a version after 30 days', async () => {
    await user.pushMutations(addItem, checkItem);
    await server.database.query("UPDATE note_versions SET created_at = now() - interval '31 days'");

    await server.runScheduledJob('purge_note_versions');

    expect(await pullBlocks()).toEqual({ current: [CHECKED_A], overridden: [] });
  });
});

describe('creates no version', () => {
  it('for consecutive edits of one device', async () => {
    await user.pushMutations(addItem, buildEdit(addItem.fields, [ITEM_B], '10:01'));

    expect(await pullBlocks()).toEqual({ current: [ITEM_B], overridden: [] });
  });

  it('for a replayed batch', async () => {
    const batch = [addItem, buildEdit(addItem.fields, [ITEM_B], '10:01')];
    await user.pushMutations(...batch);

    await user.pushMutations(...batch);

    expect(await pullBlocks()).toEqual({ current: [ITEM_B], overridden: [] });
  });

  it('for a REST request that is retried after a later edit', async () => {
    const patch = { ...addItem.fields, updatedAt: addItem.updatedAt };
    await user.updateRecord('/notes', note.id, patch);
    await user.pushMutations(buildEdit(patch, [ITEM_B], '10:01'));

    await user.updateRecord('/notes', note.id, patch);

    expect(await pullBlocks()).toEqual({ current: [ITEM_B], overridden: [] });
  });

  it('for an autosave that arrives together with the one that replaced it', async () => {
    const collapsed = buildMutation('note', note.id, { ...addItem.fields, blocks: [ITEM_B] });

    await user.pushMutations(addItem, collapsed);

    expect(await pullBlocks()).toEqual({ current: [ITEM_B], overridden: [] });
  });

  it('when two devices make the same change', async () => {
    await user.pushMutations(checkItem, buildEdit(note, [CHECKED_A], '10:06'));

    expect(await pullBlocks()).toEqual({ current: [CHECKED_A], overridden: [] });
  });

  it('when the other device only renamed the note', async () => {
    await user.updateRecord('/notes', note.id, { title: 'Renamed' });

    await user.pushMutations(checkItem);

    expect(await pullBlocks()).toEqual({ current: [CHECKED_A], overridden: [] });
  });

  it('for a write without version fields', async () => {
    await user.updateRecord('/notes', note.id, { blocks: [ITEM_B] });

    expect(await pullBlocks()).toEqual({ current: [ITEM_B], overridden: [] });
  });
});
