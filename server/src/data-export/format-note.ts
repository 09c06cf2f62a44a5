import { getNoteMarkdown } from '../domain/note-content.js';
import type { Note } from '../notes/notes.dto.js';

/** The Markdown file of a note. `mediaPathsById` holds paths from the root of the archive. */
export function formatNote(
  { title, blocks }: Note,
  mediaPathsById: ReadonlyMap<string, string>,
): string {
  const formatImage = (imageId: string): string => {
    const path = mediaPathsById.get(imageId);
    return path ? `![](<../${path.split('/').map(encodeURIComponent).join('/')}>)` : '';
  };
  const paragraphs = blocks.map(block =>
    getNoteMarkdown([{ ...block, text: escapeMarkdown(block.text ?? '') }], formatImage),
  );
  return `${[title && `# ${escapeMarkdown(title)}`, ...paragraphs].filter(Boolean).join('\n\n')}\n`;
}

/** Escapes only what CommonMark or GFM would read as markup, so that the file stays readable as text. */
function escapeMarkdown(text: string): string {
  const escapeLine = (line: string): string =>
    line
      .trim()
      .replaceAll(/[\\`*_[\]<>#|~]|&(?=#?\w+;)/g, '\\$&')
      .replace(/^[-+=]|(?<=^\d+)[.)]/, '\\$&');
  // Two trailing spaces are a line break.
  return text
    .split(/\r\n|[\r\n]/)
    .map(escapeLine)
    .join('  \n');
}
