import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { tokenizeText } from '../../src/domain/tokenize.js';
import { buildExcerpt } from '../../src/search/build-excerpt.js';
import { chunkPassages } from '../../src/search/chunk-passages.js';
import { weighCorrections } from '../../src/search/correct-spelling.js';
import { fuseRankings, selectResultChunks } from '../../src/search/fuse-rankings.js';
import { MAX_POSTING_COUNT, planCandidates } from '../../src/search/plan-candidates.js';
import { buildQueryTerm } from '../../src/search/query-terms.js';
import { scoreCandidates } from '../../src/search/score-candidates.js';

const buildWords = (count, prefix = 'w') =>
  Array.from({ length: count }, (_, index) => prefix + index).join(' ');
const listIds = chunks => chunks.map(chunk => chunk.id);

function buildQuery(chunkCountByWord) {
  const terms = Object.entries(chunkCountByWord).map(([word, chunkCount]) =>
    buildQueryTerm(
      { word, isStopWord: false, relatedWords: [], inflections: [{ word, chunkCount }] },
      [],
      100_000,
    ),
  );
  return { words: Object.keys(chunkCountByWord), terms, keyTerms: terms };
}

describe('tokenizeText', () => {
  it.each([
    ['folds case and accents', 'La REUNIÓN', ['la', 'reunion']],
    ['folds ё and preserves й', 'Мой отчёт', ['мой', 'отчет']],
    ['preserves a decomposed й', 'мои\u0306', ['мой']],
    ['expands ligatures', 'ﬁnal', ['final']],
    ['ignores soft hyphens', 'agree\u00adment', ['agreement']],
    ['joins a word hyphenated at a line end', 'agree-\r\nment', ['agree', 'agreement', 'ment']],
    ['does not join across a dash', 'price -\nfixed', ['price', 'fixed']],
  ])('%s', (_name, text, expectedWords) => {
    expect([...new Set(tokenizeText(text).map(token => token.word))]).toEqual(expectedWords);
  });

  it('yields only words that need no escaping in a tsquery', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        expect(
          tokenizeText(text).filter(({ word }) => !/^[\p{L}\p{N}\p{M}]+$/u.test(word)),
        ).toEqual([]);
      }),
    );
  });
});

describe('chunkPassages', () => {
  it('splits long text into overlapping chunks of 150 words', () => {
    const chunks = chunkPassages([{ text: buildWords(300) }]).map(chunk => chunk.text.split(' '));

    expect(chunks.map(words => [words[0], words.at(-1)])).toEqual([
      ['w0', 'w149'],
      ['w120', 'w269'],
      ['w240', 'w299'],
    ]);
  });

  it('never joins two pages', () => {
    const pages = [
      { text: 'one', page: 1 },
      { text: 'two', page: 2 },
    ];

    expect(chunkPassages(pages)).toMatchObject(pages);
  });

  it('starts each chunk of a transcript at a segment', () => {
    const segments = ['a', 'b', 'c', 'd'].map((prefix, index) => ({
      text: buildWords(50, prefix),
      startSec: index * 20,
    }));

    const chunks = chunkPassages(segments);

    expect(chunks.map(chunk => [chunk.text.slice(0, 2), chunk.segments[0].startSec])).toEqual([
      ['a0', 0],
      ['c0', 40],
    ]);
  });
});

describe('query expansion', () => {
  it('weighs the typed word above an inflection, and that above a completion', () => {
    const inflections = [
      { word: 'cat', chunkCount: 5 },
      { word: 'cats', chunkCount: 1 },
    ];
    const completions = [{ word: 'catering', chunkCount: 1, weight: 0.7 }];

    const { weightByWord } = buildQueryTerm(
      { word: 'cat', isStopWord: false, relatedWords: [], inflections },
      completions,
      100,
    );

    expect(weightByWord.get('cat')).toBeGreaterThan(weightByWord.get('cats'));
    expect(weightByWord.get('cats')).toBeGreaterThan(weightByWord.get('catering'));
  });

  it('weighs corrections by their distance and drops unrelated words', () => {
    const corrections = weighCorrections('depoist', [
      { word: 'deposit', similarity: 0.33 },
      { word: 'depot', similarity: 0.5 },
      { word: 'deploy', similarity: 0.3 },
    ]);

    expect(corrections).toEqual([
      { word: 'deposit', weight: 0.9 },
      { word: 'depot', weight: 0.4 },
    ]);
  });
});

describe('planCandidates', () => {
  it('selects by the rarest terms that fit the posting limit', () => {
    expect(
      planCandidates(buildQuery({ common: MAX_POSTING_COUNT, rare: 9, unique: 1 })).anyRareTerm,
    ).toBe('(unique) | (rare)');
  });

  it('selects by the rarest term if even that exceeds the limit', () => {
    expect(planCandidates(buildQuery({ common: MAX_POSTING_COUNT + 1 })).anyRareTerm).toBe(
      '(common)',
    );
  });
});

describe('scoreCandidates', () => {
  const query = buildQuery({ venue: 500, deposit: 5 });
  const buildCandidate = (id, positionByWord, titleWords = []) => ({
    id,
    wordCount: 100,
    titleWords,
    occurrences: Object.entries(positionByWord).map(([word, position]) => ({
      word,
      positions: [position],
    })),
  });

  it.each([
    [
      'near words above distant ones',
      buildCandidate(1, { venue: 5, deposit: 1 }),
      { venue: 50, deposit: 1 },
    ],
    ['a rare word above a common one', buildCandidate(1, { deposit: 1 }), { venue: 1 }],
    [
      'a phrase above scattered words',
      buildCandidate(1, { venue: 3, deposit: 4 }),
      { venue: 4, deposit: 3 },
    ],
    [
      'a chunk higher if its title matches',
      buildCandidate(1, { deposit: 1 }, ['venue']),
      { deposit: 1 },
    ],
  ])('ranks %s', (_name, better, worsePositions) => {
    expect(listIds(scoreCandidates([buildCandidate(2, worsePositions), better], query))).toEqual([
      1, 2,
    ]);
  });
});

describe('fuseRankings', () => {
  it('prefers a chunk that both rankings contain', () => {
    expect(listIds(fuseRankings([{ id: 1 }, { id: 2 }], [{ id: 3 }, { id: 2 }]))).toEqual([
      2, 1, 3,
    ]);
  });

  it('puts an exact phrase first', () => {
    expect(listIds(fuseRankings([{ id: 1 }, { id: 2, hasPhrase: true }], [{ id: 1 }]))).toEqual([
      2, 1,
    ]);
  });
});

describe('selectResultChunks', () => {
  const buildChunk = (id, entityId, isTitle = false) => ({
    id,
    entityType: 'note',
    entityId,
    isTitle,
  });

  it('keeps three chunks of one entity', () => {
    expect(listIds(selectResultChunks([1, 2, 3, 4].map(id => buildChunk(id, 'a'))))).toEqual([
      1, 2, 3,
    ]);
  });

  it("replaces a title with the entity's best passage", () => {
    expect(
      listIds(
        selectResultChunks([buildChunk(1, 'a', true), buildChunk(2, 'b'), buildChunk(3, 'a')]),
      ),
    ).toEqual([3, 2]);
  });
});

describe('buildExcerpt', () => {
  const listHighlighted = ({ excerpt, highlights }) =>
    highlights.map(({ start, end }) => excerpt.slice(start, end));

  it('cuts the text at word boundaries around the most matches', () => {
    const text = `deposit ${buildWords(60)} the  deposit\r\n\r\nrefund ${buildWords(60)}`;

    const result = buildExcerpt(text, buildQuery({ deposit: 5, refund: 5 }));

    expect(result.excerpt).toMatch(/^…w\d+ .* the deposit refund .* w\d+…$/);
    expect(listHighlighted(result)).toEqual(['deposit', 'refund']);
  });

  it('cuts the text at sentence boundaries where they fit', () => {
    const sentences =
      'We can refund the deposit if the date moves. Maya will send the budget tomorrow.';
    const text = `${buildWords(60)}.\n${sentences} Then ${buildWords(60)}`;

    expect(buildExcerpt(text, buildQuery({ deposit: 5 })).excerpt).toBe(sentences);
  });

  it('continues past the end of a sentence to include another match', () => {
    const text = `The deposit ${buildWords(20)}. A refund ${buildWords(60)}`;

    const result = buildExcerpt(text, buildQuery({ deposit: 5, refund: 5 }));

    expect(listHighlighted(result)).toEqual(['deposit', 'refund']);
  });

  it('does not cut a surrogate pair', () => {
    const { excerpt } = buildExcerpt(`deposit${'😀'.repeat(100)}`, buildQuery({ deposit: 5 }));

    expect(excerpt.isWellFormed()).toBe(true);
  });

  it('highlights a stop word only beside another match', () => {
    const query = buildQuery({ it: 900, budget: 5 });

    const result = buildExcerpt('It is the IT budget', {
      ...query,
      keyTerms: query.terms.slice(1),
    });

    expect(listHighlighted(result)).toEqual(['IT', 'budget']);
  });

  it('highlights a word hyphenated at a line end once', () => {
    expect(listHighlighted(buildExcerpt('the agree-\nment', buildQuery({ agreement: 1 })))).toEqual(
      ['agree- ment'],
    );
  });
});
