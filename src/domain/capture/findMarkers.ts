import type { CaptureLanguage } from './language';
import { foldText } from './normalizeText';
import { raw, WORD_END } from './patterns';
import type { Phrase } from './phrases';

export interface CaptureProject {
  id: string;
  title: string;
}

interface Marker<Value> {
  phrase: Phrase;
  value: Value;
}

export function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Finds the last `#name` that is a project's title, with or without spaces, or the first word of only one. */
export function findProjectMarker(
  foldedText: string,
  projects: CaptureProject[],
): Marker<string> | undefined {
  for (const { index: start } of [...foldedText.matchAll(/(?<!\S)#(?=\S)/g)].reverse()) {
    const name = foldedText.slice(start + 1);
    const [longestTitle] = matchProjects(name, projects, words => words.join('[ _-]?'));
    const firstWords = matchProjects(name, projects, ([firstWord = '']) => firstWord);
    const match = longestTitle ?? (firstWords.length === 1 ? firstWords[0] : undefined);
    if (match) {
      return { phrase: { kind: 'project', start, end: start + 1 + match.length }, value: match.id };
    }
  }
  return undefined;
}

/** Returns the projects whose pattern matches the start of `name`, longest match first. */
function matchProjects(
  name: string,
  projects: CaptureProject[],
  buildPattern: (titleWords: string[]) => string,
): { id: string; length: number }[] {
  return projects
    .map(({ id, title }) => ({ id, title: foldText(title).trim() }))
    .filter(({ title }) => title[0] === name[0])
    .flatMap(({ id, title }) => {
      const pattern = buildPattern(title.split(/\s+/).map(escapePattern));
      const match = new RegExp(`^${pattern}${WORD_END}`).exec(name);
      return match ? { id, length: match[0].length } : [];
    })
    .sort((left, right) => right.length - left.length);
}

/** Finds `!low`, `!medium` or `!high` in any of `languages`. */
export function findPriorityMarker(
  foldedText: string,
  languages: CaptureLanguage[],
): Marker<number> | undefined {
  for (const priority of [3, 2, 1]) {
    const names = languages.map(language => language.priorities[priority - 1]).join('|');
    const match = new RegExp(raw`(?<!\S)!(?:${names})${WORD_END}`).exec(foldedText);
    if (match) {
      const end = match.index + match[0].length;
      return { phrase: { kind: 'priority', start: match.index, end }, value: priority };
    }
  }
  return undefined;
}
