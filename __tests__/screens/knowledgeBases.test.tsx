import { fireEvent, screen } from '@testing-library/react-native';
import { buildProject, OTHER_USER_ID } from '../../test-support/factories';
import { buildAttachment, buildBase, buildItem } from '../../test-support/knowledgeFactories';
import { openKnowledgeBase } from '../../test-support/openKnowledgeBase';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const base = buildBase();
const project = buildProject();
const attachment = buildAttachment(base, 'project', project);

describe('creating a base', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await renderApp());
    await pressControl('tab', 'Library');
    await pressButton('New knowledge base');
  });

  it('saves the base and opens it', async () => {
    await submitText('Name', ' Recipes ');

    expect(screen.getByLabelText('Base name')).toHaveDisplayValue('Recipes');
    expect(api.listRecords('knowledgeBase')).toMatchObject([{ name: 'Recipes' }]);
  });

  it('requires a name', async () => {
    await pressButton('Create');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(api.listRecords('knowledgeBase')).toEqual([]);
  });

  it('keeps the typed name when the sheet is dismissed', async () => {
    await enterText('Name', 'Reci');
    await fireEvent(screen.getByLabelText('Sheet'), 'accessibilityEscape');
    await advanceTime();

    await pressButton('New knowledge base');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reci');
  });
});

describe('a base', () => {
  it('shows its item count and attachments on its card', async () => {
    const records = { project: [project], knowledgeAttachment: [attachment] };
    const deletedItem = buildItem(base, { deletedAt: '2027-01-11T12:00:00.000Z' });
    await openKnowledgeBase(base, [buildItem(base), deletedItem], { records });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Venues' })).toHaveTextContent(/1 item.*Website/);
  });

  it('is renamed', async () => {
    const { api } = await openKnowledgeBase(base);

    await pressButton('More');
    await pressButton('Rename');
    await submitText('Name', 'Halls');
    await advanceTime(2000);

    expect(api.listRecords('knowledgeBase')).toMatchObject([{ name: 'Halls' }]);
  });

  it('is deleted', async () => {
    await openKnowledgeBase(base);

    await pressButton('More');
    await pressButton('Delete knowledge base');

    expect(screen.getByText('No knowledge bases yet')).toBeOnTheScreen();
  });

  it('is restored by Undo', async () => {
    await openKnowledgeBase(base);
    await pressButton('More');
    await pressButton('Delete knowledge base');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Venues' })).toBeOnTheScreen();
  });

  it('is attached to a project', async () => {
    const { api } = await openKnowledgeBase(base, [], { records: { project: [project] } });

    await pressButton('Attach to…');
    await pressControl('checkbox', 'Website');

    expect(api.listRecords('knowledgeAttachment')).toMatchObject([
      { baseId: base.id, targetType: 'project', targetId: project.id, deletedAt: null },
    ]);
  });
});

describe('the Knowledge section of a project', () => {
  async function openProject(records) {
    await renderApp({ records: { project: [project], knowledgeBase: [base], ...records } });
    await pressControl('tab', 'Projects');
    await pressButton('Website');
  }

  it('attaches a base that was detached before', async () => {
    const deletedAt = '2027-01-11T12:00:00.000Z';
    await openProject({ knowledgeAttachment: [{ ...attachment, deletedAt }] });
    await pressControl('radio', 'Knowledge');

    await pressButton('Attach a base');
    await pressControl('checkbox', 'Venues');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Venues' })).toBeOnTheScreen();
  });

  it('detaches a base', async () => {
    await openProject({ knowledgeAttachment: [attachment] });
    await pressControl('radio', 'Knowledge 1');

    await fireEvent(screen.getByRole('button', { name: 'Venues' }), 'longPress');
    await pressButton('Detach');

    expect(screen.getByText('No knowledge attached')).toBeOnTheScreen();
  });

  it("is absent from another user's project", async () => {
    await openProject({ project: [{ ...project, ownerId: OTHER_USER_ID }] });

    expect(screen.getByRole('radio', { name: 'Notes' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Knowledge/ })).toBeNull();
  });
});
