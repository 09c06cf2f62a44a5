import type { TextRange } from './normalizeText';

export type PhraseKind = 'due' | 'repeat' | 'estimate' | 'project' | 'priority';

/** A range of the typed text that sets a field instead of being part of the title. */
export interface Phrase extends TextRange {
  kind: PhraseKind;
}

/** Sorts `phrases` and joins neighbours of one kind, such as "tomorrow" and "at 9". */
export function joinPhrases(text: string, phrases: Phrase[]): Phrase[] {
  const joinedPhrases: Phrase[] = [];
  for (const phrase of [...phrases].sort((left, right) => left.start - right.start)) {
    const previous = joinedPhrases.at(-1);
    if (
      previous?.kind === phrase.kind &&
      /^[\s,.]*$/.test(text.slice(previous.end, phrase.start))
    ) {
      previous.end = phrase.end;
    } else {
      joinedPhrases.push({ ...phrase });
    }
  }
  return joinedPhrases;
}

/** Removes sorted `phrases` with the spaces, commas, dashes and brackets that set them apart. */
export function removePhrases(text: string, phrases: Phrase[]): string {
  return phrases
    .reduceRight((remainingText, { start, end }) => {
      const bracketLength = remainingText[start - 1] === '(' && remainingText[end] === ')' ? 1 : 0;
      const followingText = remainingText.slice(end + bracketLength);
      const isLineEnd = /^ *(?:$|\n)/.test(followingText);
      const before = remainingText
        .slice(0, start - bracketLength)
        .replace(isLineEnd ? /(?: [–—-])?[ ,:]*$/ : /[ ,]+$/, '');
      const after = followingText.replace(before ? /^[ ,]+/ : /^[ ,.:;]+(?:[–—-] )?/, '');
      return /^(?:$|[\n.:;!?)])/.test(after) ? before + after : `${before} ${after}`;
    }, text)
    .trim();
}
