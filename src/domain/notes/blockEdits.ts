import { parseNoteLine } from '../../../server/src/domain/note-content';
import type { NoteBlock } from '../../api/types';
import { buildBlock, buildTextBlock, convertBlock, type TextBlockType } from './blocks';

export interface Caret {
  blockId: string;
  /** Without it, the block's input keeps its selection. */
  offset?: number;
}

/** Blocks that an edit does not affect keep their identity. Without `caret`, focus stays where it is. */
export interface BlockEdit {
  blocks: NoteBlock[];
  caret?: Caret;
}

/**
 * Applies the new text of a block's input. Return and paste both arrive as text with line breaks,
 * which is the only form that every keyboard on both platforms reports.
 */
export function changeBlockText(
  blocks: NoteBlock[],
  block: NoteBlock,
  inputText: string,
): BlockEdit {
  const previousText = block.text ?? '';
  const text = inputText.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const caretAtStart = { blockId: block.id, offset: 0 };

  if (text === `\n${previousText}` && previousText !== '') {
    const emptyBlock = buildTextBlock(getContinuationType(block));
    return { blocks: replaceBlock(blocks, block, [emptyBlock, block]), caret: caretAtStart };
  }
  if (text === '\n' && block.type !== 'paragraph') {
    const paragraph = convertBlock({ ...block, text: '' }, 'paragraph');
    return { blocks: replaceBlock(blocks, block, [paragraph]), caret: caretAtStart };
  }

  const [firstLine = '', ...otherLines] = text.split('\n');
  const firstBlock = applyFirstLine(block, firstLine);
  const lineBlocks = [firstBlock, ...otherLines.map(line => buildLineBlock(block, line))];
  const isPlainTyping = otherLines.length === 0 && firstBlock.text === text;
  return {
    blocks: replaceBlock(blocks, block, lineBlocks),
    caret: isPlainTyping
      ? undefined
      : findCaret(lineBlocks, text.slice(getEditEndOffset(previousText, text))),
  };
}

/** Backspace with the caret at the start of `block`. */
export function deleteBackward(blocks: NoteBlock[], block: NoteBlock): BlockEdit {
  const previousBlock = blocks[blocks.indexOf(block) - 1];
  if (!previousBlock || block.type === 'checklist') {
    return block.type === 'paragraph'
      ? { blocks }
      : { blocks: replaceBlock(blocks, block, [convertBlock(block, 'paragraph')]) };
  }
  const previousText = previousBlock.text ?? '';
  const isEmptyLine = previousBlock.type === 'paragraph' && previousText === '';
  if (isEmptyLine || previousBlock.type === 'image') {
    return removeBlock(blocks, previousBlock);
  }
  const mergedBlock = { ...previousBlock, text: previousText + (block.text ?? '') };
  return {
    blocks: replaceBlock(removeBlock(blocks, block).blocks, previousBlock, [mergedBlock]),
    caret: { blockId: previousBlock.id, offset: previousText.length },
  };
}

/** Choosing the type that a block already has makes it a paragraph. */
export function toggleBlockType(
  blocks: NoteBlock[],
  block: NoteBlock,
  type: TextBlockType,
): BlockEdit {
  const convertedBlock = convertBlock(block, block.type === type ? 'paragraph' : type);
  return { blocks: replaceBlock(blocks, block, [convertedBlock]), caret: { blockId: block.id } };
}

export function toggleBlockChecked(blocks: NoteBlock[], block: NoteBlock): BlockEdit {
  return { blocks: replaceBlock(blocks, block, [{ ...block, checked: !block.checked }]) };
}

export function removeBlock(blocks: NoteBlock[], block: NoteBlock): BlockEdit {
  return { blocks: replaceBlock(blocks, block, []) };
}

/** Adds a paragraph only if the note does not end with text, so that a tap alone is not an edit. */
export function moveCaretToEnd(blocks: NoteBlock[]): BlockEdit {
  const lastBlock = blocks.at(-1);
  return lastBlock && lastBlock.type !== 'image'
    ? { blocks, caret: { blockId: lastBlock.id, offset: lastBlock.text?.length ?? 0 } }
    : appendTextBlock(blocks, 'paragraph');
}

/** Starts a block at the end of the note, reusing the last one if it is empty. */
export function appendTextBlock(blocks: NoteBlock[], type: TextBlockType): BlockEdit {
  const lastBlock = blocks.at(-1);
  const block =
    lastBlock && isEmptyTextBlock(lastBlock) ? convertBlock(lastBlock, type) : buildTextBlock(type);
  return {
    blocks: [...removeBlock(blocks, block).blocks, block],
    caret: { blockId: block.id, offset: 0 },
  };
}

/** Inserts images below `block`, or at the end, with an empty block after them for the caret. */
export function insertImages(
  blocks: NoteBlock[],
  imageIds: string[],
  block = blocks.at(-1),
): BlockEdit {
  const images = imageIds.map(imageId => buildBlock({ type: 'image', imageId }));
  const nextBlock = block && isEmptyTextBlock(block) ? block : buildTextBlock();
  const insertedBlocks = [...images, nextBlock];
  return {
    blocks: block
      ? replaceBlock(
          blocks,
          block,
          block === nextBlock ? insertedBlocks : [block, ...insertedBlocks],
        )
      : insertedBlocks,
    caret: { blockId: nextBlock.id, offset: 0 },
  };
}

/** The offset in `text` at which the part that differs from `previousText` ends. */
export function getEditEndOffset(previousText: string, text: string): number {
  const maxCommonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText.at(-suffixLength - 1) === text.at(-suffixLength - 1)
  ) {
    suffixLength++;
  }
  return text.length - suffixLength;
}

function replaceBlock(
  blocks: NoteBlock[],
  block: NoteBlock,
  replacements: NoteBlock[],
): NoteBlock[] {
  return blocks.flatMap(other => (other.id === block.id ? replacements : other));
}

function isEmptyTextBlock(block: NoteBlock): boolean {
  return block.type !== 'image' && !block.text;
}

function getContinuationType(block: NoteBlock): TextBlockType {
  return block.type === 'checklist' ? 'checklist' : 'paragraph';
}

/** A prefix converts the block only when this edit added it. */
function applyFirstLine(block: NoteBlock, line: string): NoteBlock {
  const content = parseNoteLine(line);
  const hadPrefix = parseNoteLine(block.text ?? '').type !== 'paragraph';
  return content.type === 'paragraph' || hadPrefix
    ? { ...block, text: line }
    : { id: block.id, ...content };
}

function buildLineBlock(editedBlock: NoteBlock, line: string): NoteBlock {
  const content = parseNoteLine(line);
  return content.type === 'paragraph'
    ? buildTextBlock(getContinuationType(editedBlock), line)
    : buildBlock(content);
}

/** Measures from the end of the line, because a prefix may have been removed from its start. */
function findCaret(lineBlocks: NoteBlock[], textAfterCaret: string): Caret | undefined {
  const [restOfLine = '', ...laterLines] = textAfterCaret.split('\n');
  const block = lineBlocks.at(-laterLines.length - 1);
  return (
    block && {
      blockId: block.id,
      offset: Math.max((block.text ?? '').length - restOfLine.length, 0),
    }
  );
}
