import { v4 as createUuid } from 'uuid';
import { getNoteText, serializeBlockContent } from '../../../server/src/domain/note-content';
import type { Note, NoteBlock } from '../../api/types';

export type NoteContent = Pick<Note, 'title' | 'blocks'>;
export type TextBlockType = Exclude<NoteBlock['type'], 'image'>;

const PREVIEW_BLOCK_COUNT = 12;
const PREVIEW_LENGTH = 200;

export function buildBlock(content: Omit<NoteBlock, 'id'>): NoteBlock {
  return { id: createUuid(), ...content };
}

export function buildTextBlock(type: TextBlockType = 'paragraph', text = ''): NoteBlock {
  return convertBlock(buildBlock({ type, text }), type);
}

export function convertBlock({ id, text = '' }: NoteBlock, type: TextBlockType): NoteBlock {
  return type === 'checklist' ? { id, type, text, checked: false } : { id, type, text };
}

export function isNoteEmpty({ title, blocks }: NoteContent): boolean {
  return (
    title.trim() === '' && blocks.every(block => block.type !== 'image' && !block.text?.trim())
  );
}

/** The start of the note's text, on one line. */
export function getNotePreview(blocks: NoteBlock[]): string {
  return getNoteText(blocks.slice(0, PREVIEW_BLOCK_COUNT))
    .slice(0, PREVIEW_LENGTH)
    .replace(/([.!?:…])\n+/g, '$1 ')
    .replace(/\n+/g, ' · ')
    .trim();
}

/** The ids of those `blocks` whose content no block of `otherBlocks` has. */
export function findDifferingBlockIds(blocks: NoteBlock[], otherBlocks: NoteBlock[]): Set<string> {
  const otherContents = new Set(otherBlocks.map(serializeBlockContent));
  return new Set(
    blocks.filter(block => !otherContents.has(serializeBlockContent(block))).map(block => block.id),
  );
}
