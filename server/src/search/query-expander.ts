import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { tokenizeText } from '../domain/tokenize.js';
import { isCorrectable, listOneEditVariants, weighCorrections } from './correct-spelling.js';
import { buildQueryTerm, type ExpandedQuery, type WeightedWord } from './query-terms.js';
import { VocabularyRepository } from './vocabulary.repository.js';

const MAX_WORD_COUNT = 32;
const MAX_CORRECTED_WORD_COUNT = 4;
const COMPLETION_WEIGHT = 0.9;
/** Lower, because a prefix that is a word itself may be all that the user meant to type. */
const WORD_COMPLETION_WEIGHT = 0.7;

/** Expands a query's words to their inflections, completions and corrections in the owners' vocabularies. */
@Injectable()
export class QueryExpander {
  constructor(
    private readonly database: Database,
    private readonly vocabulary: VocabularyRepository,
  ) {}

  async expandQuery(ownerIds: string[], text: string): Promise<ExpandedQuery> {
    const words = tokenizeText(text.replaceAll('\n', ' '))
      .slice(0, MAX_WORD_COUNT)
      .map(token => token.word);
    const lastWord = words.at(-1);
    if (lastWord === undefined) {
      return { words, terms: [], keyTerms: [] };
    }
    const [totalChunkCount, matches, completions] = await Promise.all([
      this.vocabulary.countChunks(this.database, ownerIds),
      this.vocabulary.findByStems(this.database, ownerIds, [...new Set(words)]),
      this.findCompletions(ownerIds, lastWord),
    ]);

    const guessesByWord = new Map([[lastWord, completions]]);
    const unknownWords = matches
      .filter(
        ({ word, inflections }) => inflections.length === 0 && !guessesByWord.get(word)?.length,
      )
      .map(match => match.word);
    for (const word of unknownWords.filter(isCorrectable).slice(0, MAX_CORRECTED_WORD_COUNT)) {
      guessesByWord.set(word, await this.findCorrections(ownerIds, word));
    }

    const terms = matches.map(match =>
      buildQueryTerm(match, guessesByWord.get(match.word) ?? [], totalChunkCount),
    );
    const hasOnlyStopWords = matches.every(match => match.isStopWord);
    const keyTerms = terms.filter(
      term => term.forms.length > 0 && (hasOnlyStopWords || !term.isStopWord),
    );
    return { words, terms, keyTerms };
  }

  private async findCompletions(ownerIds: string[], prefix: string): Promise<WeightedWord[]> {
    const completions = await this.vocabulary.findByPrefix(this.database, ownerIds, prefix);
    const weight = completions.some(({ word }) => word === prefix)
      ? WORD_COMPLETION_WEIGHT
      : COMPLETION_WEIGHT;
    return completions.map(completion => ({ ...completion, weight }));
  }

  private async findCorrections(ownerIds: string[], word: string): Promise<WeightedWord[]> {
    return weighCorrections(
      word,
      await this.vocabulary.findSimilar(this.database, ownerIds, word, listOneEditVariants(word)),
    );
  }
}
