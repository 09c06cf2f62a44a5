import { mergeRanges, sliceExcerpt } from '../../../server/src/domain/excerpt';
import { SEARCH_ENTITY_TYPES, type SearchEntityType } from '../../../server/src/domain/search';
import { tokenizeText } from '../../../server/src/domain/tokenize';
import { createWordSearch, type WordSearchOptions } from '../../domain/search/createWordSearch';
import { selectBaseItems, selectItemTitle } from '../knowledge/knowledgeSelectors';
import { memoizeLatest } from '../memoizeLatest';
import { selectNote } from '../notes/noteSelectors';
import type { EntityRecord } from '../records';
import { extractUserText } from '../recordText';
import type { WorkspaceState } from '../workspaceStore';
import { type SearchResult, selectCanOpenRecord } from './searchSelectors';

const MAX_RESULT_COUNT = 50;

interface SearchRequest {
  query: string;
  baseId?: string;
}

interface SearchDocument extends Pick<SearchResult, 'entityType' | 'entityId' | 'title'> {
  /** The record that has the title and the text. For a note item, that is its note. */
  source: EntityRecord<SearchEntityType>;
}

const getTitleSearch = memoizeLatest((state: WorkspaceState, baseId: string | undefined) =>
  createDocumentSearch(listDocuments(state, baseId), () => ''),
);

/** Matches the cached titles of the workspace, or of one base. */
export function searchTitles(
  state: WorkspaceState,
  { query, baseId }: SearchRequest,
): SearchResult[] {
  return getTitleSearch(state, baseId)(query);
}

/** Corrects the server's results for the records in `editedIds`, whose latest text its index may lack. */
export function applyLocalEdits(
  state: WorkspaceState,
  { query, baseId }: SearchRequest,
  editedIds: ReadonlySet<string>,
  serverResults: SearchResult[],
): SearchResult[] {
  if (editedIds.size === 0) {
    return serverResults;
  }
  const documents = listDocuments(state, baseId).filter(
    ({ entityId, source }) => editedIds.has(entityId) || editedIds.has(source.id),
  );
  const currentResults = serverResults.flatMap(result => {
    const document = documents.find(({ entityId }) => entityId === result.entityId);
    if (!document || document.title === result.title) {
      return result;
    }
    const isTitleMatch = result.excerpt === result.title;
    return isTitleMatch ? [] : { ...result, title: document.title, titleHighlights: [] };
  });
  const foundIds = new Set(currentResults.map(result => result.entityId));
  // A word that the few edited records lack is no typo if the server has matched the query.
  const correctsTypos = serverResults.length === 0;
  const localResults = createDocumentSearch(documents, getEditableText, { correctsTypos })(query);
  return [...localResults.filter(result => !foundIds.has(result.entityId)), ...currentResults];
}

/** As on the server, a workspace search returns a note itself instead of the items that refer to it. */
function listDocuments(state: WorkspaceState, baseId: string | undefined): SearchDocument[] {
  if (baseId !== undefined) {
    return selectBaseItems(state, baseId).map(item => ({
      entityType: 'knowledgeItem',
      entityId: item.id,
      title: selectItemTitle(state, item),
      source: selectNote(state, item.noteId) ?? item,
    }));
  }
  return SEARCH_ENTITY_TYPES.flatMap(entityType =>
    [...state.records[entityType].values()]
      .filter(record => !isNoteItem(record) && selectCanOpenRecord(state, entityType, record.id))
      .map(source => ({ entityType, entityId: source.id, title: source.title, source })),
  );
}

function isNoteItem(record: EntityRecord<SearchEntityType>): boolean {
  return 'baseId' in record && record.noteId !== null;
}

/** Without the title. A transcript is left out too, because only the server's results have its timestamps. */
function getEditableText({ source }: SearchDocument): string {
  return 'transcript' in source ? '' : extractUserText({ ...source, title: null });
}

function createDocumentSearch(
  documents: SearchDocument[],
  getText: (document: SearchDocument) => string,
  options?: WordSearchOptions,
): (query: string) => SearchResult[] {
  const searchWords = createWordSearch(
    documents,
    document => `${document.title} ${getText(document)}`,
    options,
  );
  return query => {
    const { items, matchedWords } = searchWords(query);
    return items
      .slice(0, MAX_RESULT_COUNT)
      .map(document => buildResult(document, getText(document), matchedWords));
  };
}

function buildResult(
  { entityType, entityId, title }: SearchDocument,
  text: string,
  matchedWords: Set<string>,
): SearchResult {
  const findHighlights = (source: string): SearchResult['highlights'] =>
    mergeRanges(tokenizeText(source).filter(token => matchedWords.has(token.word)));
  const [firstMatch] = findHighlights(text);
  const excerpt = firstMatch ? sliceExcerpt(text, firstMatch).replace(/\n/g, ' ') : title;
  return {
    entityType,
    entityId,
    title,
    titleHighlights: findHighlights(title),
    excerpt,
    highlights: findHighlights(excerpt),
    page: null,
    startSec: null,
  };
}
