export const NOTE_BLOCK_TYPES = ['heading', 'paragraph', 'checklist', 'image'] as const;
export const MAX_NOTE_BLOCK_COUNT = 2000;
/** The size of a note's blocks as UTF-8 JSON. */
export const MAX_NOTE_KB = 500;
export const NOTE_VERSION_RETENTION_DAYS = 30;

// Node and Hermes both provide it, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

interface BlockContent {
  type: (typeof NOTE_BLOCK_TYPES)[number];
  text?: string;
  checked?: boolean;
  imageId?: string;
}

export type NoteLimit = 'blockCount' | 'size';

export function findExceededLimit(blocks: readonly BlockContent[]): NoteLimit | undefined {
  if (blocks.length > MAX_NOTE_BLOCK_COUNT) {
    return 'blockCount';
  }
  const byteCount = new TextEncoder().encode(JSON.stringify(blocks)).length;
  return byteCount > MAX_NOTE_KB * 1024 ? 'size' : undefined;
}

/** A string that is equal for two blocks that differ at most in their ids. */
export function serializeBlockContent({
  type,
  text = '',
  checked = false,
  imageId,
}: BlockContent): string {
  return JSON.stringify([type, text, checked, imageId]);
}

export function hasSameContent(
  left: readonly BlockContent[],
  right: readonly BlockContent[],
): boolean {
  return left.map(serializeBlockContent).join() === right.map(serializeBlockContent).join();
}

export function listImageIds(blocks: readonly BlockContent[]): string[] {
  return [...new Set(blocks.flatMap(block => block.imageId ?? []))];
}

/** The text of the blocks without markup, one line each. It does not include the note's title. */
export function getNoteText(blocks: readonly BlockContent[]): string {
  return blocks.flatMap(block => block.text || []).join('\n');
}

/** Like `getNoteText`, with Markdown prefixes for headings and checklist items. */
export function getNoteMarkdown(
  blocks: readonly BlockContent[],
  formatImage: (imageId: string) => string = () => '[image]',
): string {
  const formatBlock = ({ type, text = '', checked, imageId = '' }: BlockContent): string => {
    switch (type) {
      case 'heading':
        return `## ${text}`;
      case 'checklist':
        return `- [${checked ? 'x' : ' '}] ${text}`;
      case 'image':
        return formatImage(imageId);
      case 'paragraph':
        return text;
    }
  };
  return blocks.map(formatBlock).join('\n');
}

/** Reads the prefixes `# `, `[] ` and `[x] `, and their longer Markdown forms. */
export function parseNoteLine(line: string): BlockContent & { text: string } {
  const headingPrefix = /^#{1,6} /.exec(line)?.[0];
  if (headingPrefix) {
    return { type: 'heading', text: line.slice(headingPrefix.length) };
  }
  const checklistPrefix = /^(?:[-*] )?\[[ x]?\] /i.exec(line)?.[0];
  if (checklistPrefix) {
    const text = line.slice(checklistPrefix.length);
    return { type: 'checklist', text, checked: /x/i.test(checklistPrefix) };
  }
  return { type: 'paragraph', text: line };
}

/** Returns one block, without an id, for each line that is not blank. */
export function parseNoteText(text: string): BlockContent[] {
  return text
    .split(/[\r\n]/)
    .filter(line => line.trim() !== '')
    .map(parseNoteLine);
}
