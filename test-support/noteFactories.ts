import { v4 as createUuid } from 'uuid';
import { getNoteMarkdown, parseNoteLine } from '../server/src/domain/note-content';
import { buildRecord } from './factories';

/** One block for each Markdown line, with its index as the id. */
export function buildBlocks(lines) {
  return lines.map((line, index) => ({
    id: String(index),
    ...(line === '[image]' ? { type: 'image', imageId: createUuid() } : parseNoteLine(line)),
  }));
}

/** The inverse of `buildBlocks`. */
export function listLines(blocks) {
  return blocks.map(block => getNoteMarkdown([block]));
}

export function buildNote({ lines = ['First line'], ...overrides } = {}) {
  return buildRecord({
    title: 'Outline',
    projectId: null,
    blocks: buildBlocks(lines),
    versionId: createUuid(),
    ...overrides,
  });
}
