import { findSectionIndex } from '../../src/domain/itemLocation';
import { normalizeLinkUrl } from '../../src/domain/linkUrl';

it.each([
  [' example.test/Menu?day=1#top ', 'https://example.test/Menu?day=1#top'],
  ['HTTP://example.test:8080', 'http://example.test:8080'],
  ['пример.test/меню', 'https://пример.test/меню'],
  ['', null],
  ['menu', null],
  ['two words.test', null],
  ['ftp://example.test', null],
  ['ada@example.test', null],
])('normalizes the link %j to %j', (text, expectedUrl) => {
  expect(normalizeLinkUrl(text)).toBe(expectedUrl);
});

it('rejects a link over the length limit', () => {
  expect(normalizeLinkUrl(`example.test/${'a'.repeat(2048)}`)).toBeNull();
});

it.each([
  [0, 0],
  [39.9, 0],
  [40, 1],
  [500, 2],
])('maps second %d to segment %d', (startSec, expectedIndex) => {
  const segments = [{ startSec: 2 }, { startSec: 40 }, { startSec: 80 }];

  expect(findSectionIndex(segments, { startSec })).toBe(expectedIndex);
});

it('finds the first section of a page that has several', () => {
  expect(findSectionIndex([{ page: 1 }, { page: 2 }, { page: 2 }], { page: 2 })).toBe(1);
});
