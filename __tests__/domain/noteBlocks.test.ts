import { getNoteText, parseNoteText } from '../../server/src/domain/note-content';
import {
  appendTextBlock,
  changeBlockText,
  deleteBackward,
  insertImages,
  moveCaretToEnd,
} from '../../src/domain/notes/blockEdits';
import { getNotePreview } from '../../src/domain/notes/blocks';
import { addUndoStep } from '../../src/domain/notes/undoHistory';
import { buildBlocks, listLines } from '../../test-support/noteFactories';

/** The blocks as Markdown lines, with `|` at the caret if the edit moves it. */
function formatEdit({ blocks, caret }) {
  const insertCaret = text => `${text.slice(0, caret.offset)}|${text.slice(caret.offset)}`;
  return listLines(
    blocks.map(block =>
      block.id === caret?.blockId ? { ...block, text: insertCaret(block.text) } : block,
    ),
  );
}

it.each([
  ['typing leaves the caret to the input', 'ab', 'abc', ['abc']],
  ['Return splits a paragraph', 'ab', 'a\nb', ['a', '|b']],
  ['Return between equal characters', 'aa', 'a\na', ['a', '|a']],
  ['Return after a heading starts a paragraph', '## a', 'a\n', ['## a', '|']],
  ['Return continues a checklist unchecked', '- [x] a', 'a\n', ['- [x] a', '- [ ] |']],
  ['Return at the start keeps the item checked', '- [x] a', '\na', ['- [ ] ', '- [x] |a']],
  ['Return on an empty item ends the list', '- [ ] ', '\n', ['|']],
  ['Return on an empty paragraph adds another', '', '\n', ['', '|']],
  ['Return accepts an autocorrection', 'teh', 'the\n', ['the', '|']],
  ['"# " makes a heading', '#', '# ', ['## |']],
  ['"# " before text makes a heading', '#a', '# a', ['## |a']],
  ['"[] " makes a checklist item', '[]', '[] ', ['- [ ] |']],
  ['"#" inside a line stays text', 'a #', 'a # ', ['a # ']],
  ['pasted lines become blocks', 'ad', 'ab\r\n# h\n[x] cd', ['ab', '## h', '- [x] c|d']],
  ['pasted lines continue a checklist', '- [ ] ', 'a\nb', ['- [ ] a', '- [ ] b|']],
])('changeBlockText: %s', (_name, line, inputText, expectedLines) => {
  const blocks = buildBlocks([line]);

  expect(formatEdit(changeBlockText(blocks, blocks[0], inputText))).toEqual(expectedLines);
});

it.each([
  ['merges into the previous block', ['## a', 'b'], ['## a|b']],
  ['removes the checkbox first', ['a', '- [x] b'], ['a', 'b']],
  ['removes an empty line above a heading', ['', '## b'], ['## b']],
  ['removes an image above', ['[image]', 'b'], ['b']],
  ['makes a first heading a paragraph', ['## a'], ['a']],
  ['does nothing in the first paragraph', ['a'], ['a']],
])('deleteBackward %s', (_name, lines, expectedLines) => {
  const blocks = buildBlocks(lines);

  expect(formatEdit(deleteBackward(blocks, blocks.at(-1)))).toEqual(expectedLines);
});

it.each([
  [['a'], ['a', '[image]', '|']],
  [[''], ['[image]', '|']],
  [[], ['[image]', '|']],
])('insertImages turns %j into %j', (lines, expectedLines) => {
  expect(formatEdit(insertImages(buildBlocks(lines), ['image-id']))).toEqual(expectedLines);
});

it.each([
  [['[image]'], ['[image]', '|']],
  [['a'], ['a|']],
])('moveCaretToEnd turns %j into %j', (lines, expectedLines) => {
  expect(formatEdit(moveCaretToEnd(buildBlocks(lines)))).toEqual(expectedLines);
});

it.each([
  [['a'], ['a', '## |']],
  [[''], ['## |']],
])('appendTextBlock turns %j into %j', (lines, expectedLines) => {
  expect(formatEdit(appendTextBlock(buildBlocks(lines), 'heading'))).toEqual(expectedLines);
});

it.each([
  ['continuous typing', { inputKey: 'title', editedAtMs: 500 }, 1],
  ['typing after a pause', { inputKey: 'title', editedAtMs: 1500 }, 2],
  ['typing in another input', { inputKey: 'block:0', editedAtMs: 500 }, 2],
])('addUndoStep counts the steps of %s', (_name, step, expectedCount) => {
  expect(addUndoStep([{ inputKey: 'title', editedAtMs: 0 }], step)).toHaveLength(expectedCount);
});

it('returns the text of a note without markup or images', () => {
  expect(getNoteText(buildBlocks(['## a', '[image]', '', '- [x] b']))).toBe('a\nb');
});

it('parses text into blocks and skips blank lines', () => {
  expect(parseNoteText('# a\r\n\r\n- [x] b\nc')).toEqual([
    { type: 'heading', text: 'a' },
    { type: 'checklist', text: 'b', checked: true },
    { type: 'paragraph', text: 'c' },
  ]);
});

it('separates the lines of a preview unless they end in punctuation', () => {
  expect(getNotePreview(buildBlocks(['Pack light.', '[] Hat', '[] Map']))).toBe(
    'Pack light. Hat · Map',
  );
});
