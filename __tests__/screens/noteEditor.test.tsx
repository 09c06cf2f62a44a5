import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import * as textBlockLayout from '../../src/screens/notes/editor/TextBlockLayout';
import { buildRecord, OTHER_USER_ID } from '../../test-support/factories';
import { buildBlocks, buildNote, listLines } from '../../test-support/noteFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

// React Native's Jest mock omits this method.
TextInput.prototype.setSelection = jest.fn();

afterEach(() => {
  Platform.OS = 'ios';
});

async function openNote(note, otherRecords = {}) {
  const app = await renderApp({ records: { note: [note], ...otherRecords } });
  await pressControl('tab', 'Library');
  await pressControl('radio', /^Notes/);
  await pressButton('Outline');
  const getSavedLines = async () => {
    await advanceTime(2000);
    return listLines(app.api.listRecords('note')[0].blocks);
  };
  return { ...app, getSavedLines };
}

async function pressBackspace(input, start, end = start) {
  await fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start, end } } });
  await fireEvent(input, 'keyPress', {
    nativeEvent: { key: 'Backspace' },
    preventDefault: jest.fn(),
  });
}

describe('editing', () => {
  it('saves text when the screen is left 100 ms after the edit', async () => {
    const { getSavedLines } = await openNote(buildNote());
    await enterText('Paragraph', 'Edited');
    await advanceTime(100);

    await pressButton('Back');

    expect(await getSavedLines()).toEqual(['Edited']);
  });

  it('converts the focused block from the toolbar', async () => {
    const { getSavedLines } = await openNote(buildNote({ lines: ['a', 'b'] }));
    await fireEvent(screen.getByDisplayValue('a'), 'focus');

    await pressControl('radio', 'Format as checklist');

    expect(await getSavedLines()).toEqual(['- [ ] a', 'b']);
  });

  it('undoes an edit that has already synced', async () => {
    const { getSavedLines } = await openNote(buildNote({ lines: ['ab'] }));
    await enterText('Paragraph', 'a\nb');
    await advanceTime(2000);

    await pressButton('Undo last edit');

    expect(await getSavedLines()).toEqual(['ab']);
  });

  it("shows another device's edit", async () => {
    const note = buildNote();
    const { api } = await openNote(note);

    api.setRecord('note', buildNote({ id: note.id, lines: ['Remote'] }));
    await advanceTime();

    expect(screen.getByLabelText('Paragraph')).toHaveDisplayValue('Remote');
  });

  it.each([
    ['2,000 paragraphs', 'line\n'.repeat(2000)],
    ['500 kB', 'x'.repeat(520_000)],
  ])('refuses a paste beyond %s and names the limit', async (limit, text) => {
    await openNote(buildNote());

    await enterText('Paragraph', text);

    expect(screen.getByText(new RegExp(`holds up to ${limit}`))).toBeOnTheScreen();
    expect(screen.getByLabelText('Paragraph')).toHaveDisplayValue('First line');
  });

  it('re-renders one block of 500 for a keystroke, including its save and sync', async () => {
    await openNote(
      buildNote({ lines: Array.from({ length: 500 }, (_, index) => `Line ${index}`) }),
    );
    await advanceTime();
    const getBlockTextProps = jest.spyOn(textBlockLayout, 'getBlockTextProps');

    await fireEvent.changeText(screen.getByDisplayValue('Line 3'), 'Line 3!');
    await advanceTime(2000);

    expect(getBlockTextProps.mock.calls).toMatchObject([[{ text: 'Line 3!' }]]);
  });

  it('shows a viewer no input and no toolbar', async () => {
    await openNote(buildNote({ ownerId: OTHER_USER_ID, lines: ['a', '[] b'] }));

    expect(screen.getByText('View only')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(Note title|Paragraph|Add image)$/)).toEqual([]);
    expect(screen.getByRole('checkbox', { name: 'b' })).toBeDisabled();
  });
});

describe('Backspace', () => {
  it.each([
    ['merges at the start of a block', 0, 0, ['abc']],
    ['does not merge inside a block', 1, 1, ['a', 'bc']],
    ['does not merge when text is selected from the start', 0, 2, ['a', 'bc']],
  ])('%s', async (_name, start, end, expectedLines) => {
    const { getSavedLines } = await openNote(buildNote({ lines: ['a', 'bc'] }));

    await pressBackspace(screen.getByDisplayValue('bc'), start, end);

    expect(await getSavedLines()).toEqual(expectedLines);
  });

  it('does not merge when Android reports the key after deleting the last character', async () => {
    const { getSavedLines } = await openNote(buildNote({ lines: ['a', 'b'] }));
    const input = screen.getByDisplayValue('b');
    Platform.OS = 'android';

    await fireEvent.changeText(input, '');
    await pressBackspace(input, 0);

    expect(await getSavedLines()).toEqual(['a', '']);
  });
});

describe('an overridden version', () => {
  const note = buildNote({ lines: ['Current'] });
  const version = buildRecord({
    noteId: note.id,
    versionId: 'overridden',
    blocks: buildBlocks(['Other']),
    editedAt: note.createdAt,
  });

  it('is no longer announced after it was reviewed', async () => {
    await openNote(note, { noteVersion: [version] });
    await pressButton('See the other version');

    await pressButton('Done');

    expect(screen.queryByText(/edited in two places/)).toBeNull();
  });

  async function restoreVersionOffline() {
    const { services } = await openNote(note, { noteVersion: [version] });
    await act(() => services.connectivity.setOnline(false));
    await pressButton('See the other version');
    await pressButton('Restore');
  }

  it('becomes the current one when it is restored offline', async () => {
    await restoreVersionOffline();

    expect(screen.getByLabelText('Paragraph')).toHaveDisplayValue('Other');
  });

  it('is replaced by the current one when it is restored offline', async () => {
    await restoreVersionOffline();

    await pressButton('More');
    await pressButton('Other versions');

    expect(screen.getByText('Current')).toBeOnTheScreen();
  });
});
