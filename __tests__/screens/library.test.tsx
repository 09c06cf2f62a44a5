import { screen } from '@testing-library/react-native';
import { buildProject, OTHER_USER_ID } from '../../test-support/factories';
import { buildNote } from '../../test-support/noteFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const project = buildProject();

async function openLibrary(notes = []) {
  const app = await renderApp({ records: { project: [project], note: notes } });
  await pressControl('tab', 'Library');
  await pressControl('radio', /^Notes/);
  return app;
}

async function openProjectNotes(notes = []) {
  const app = await renderApp({ records: { project: [project], note: notes } });
  await pressControl('tab', 'Projects');
  await pressButton('Website');
  await pressControl('radio', /^Notes/);
  return app;
}

async function leaveEmptiedNote() {
  await pressButton('New note');
  await enterText('Note title', 'Draft');
  await advanceTime();
  await enterText('Note title', ' ');
  await pressButton('Back');
}

describe('Library', () => {
  it('lists a note with its preview', async () => {
    await openLibrary([buildNote({ lines: ['[] Hat', '[] Map'] })]);

    expect(screen.getByText('Hat · Map')).toBeOnTheScreen();
  });

  it('lists a shared note whose project is not shared', async () => {
    await openLibrary([buildNote({ ownerId: OTHER_USER_ID, projectId: 'unshared-project' })]);

    expect(screen.getByText('Shared with me · 1')).toBeOnTheScreen();
  });

  it('moves a note to a project', async () => {
    const { api } = await openLibrary([buildNote()]);
    await pressButton('Outline');
    await pressButton('More');

    await pressButton('Move to project');
    await pressControl('radio', 'Website');

    expect(api.listRecords('note')).toMatchObject([{ projectId: project.id }]);
  });

  it('restores a deleted note with Undo', async () => {
    await openLibrary([buildNote()]);
    await pressButton('Outline');
    await pressButton('More');
    await pressButton('Delete note');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Outline' })).toBeOnTheScreen();
  });
});

describe('a new note', () => {
  it('is not created without input', async () => {
    const { api } = await openLibrary();
    await pressButton('New note');

    await pressButton('Back');

    expect(api.listRecords('note')).toEqual([]);
  });

  it('is discarded when it is left empty', async () => {
    await openLibrary();

    await leaveEmptiedNote();

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it('stays out of Recently deleted when it is discarded', async () => {
    await openLibrary();
    await leaveEmptiedNote();

    await pressControl('tab', 'Projects');
    await pressButton('Recently deleted');

    expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
  });

  it('is shown as missing after another device removes it', async () => {
    const { api } = await openLibrary();
    await pressButton('New note');
    await enterText('Note title', 'Draft');
    await advanceTime();

    api.removeRecord('note', api.listRecords('note')[0].id);
    await advanceTime();

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('a project', () => {
  it('lists only its own notes', async () => {
    await openProjectNotes([
      buildNote({ title: 'Note inside', projectId: project.id }),
      buildNote({ title: 'Note outside' }),
    ]);

    expect(screen.getByRole('button', { name: /^Note / })).toHaveAccessibleName('Note inside');
  });

  it('receives a note that is created from its list', async () => {
    const { api } = await openProjectNotes();
    await pressButton('New note');

    await enterText('Paragraph', 'Idea');
    await advanceTime();

    expect(api.listRecords('note')).toMatchObject([
      { projectId: project.id, blocks: [{ text: 'Idea' }] },
    ]);
  });
});
