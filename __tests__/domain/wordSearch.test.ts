import { createWordSearch } from '../../src/domain/search/createWordSearch';

const findTitles = (titles, query) => createWordSearch(titles, title => title)(query).items;

it.each([
  ['the start of a word', 'tall', 'Guion del taller'],
  ['a word after punctuation', 'price', 'A fixed-price offer'],
  ['е for ё', 'отчет', 'Годовой Отчёт'],
  ['a wrong letter', 'deposet', 'Venue deposit'],
  ['a missing letter', 'depsit', 'Venue deposit'],
  ['an extra letter', 'depossit', 'Venue deposit'],
])('matches %s', (_name, query, title) => {
  expect(findTitles([title], query)).toEqual([title]);
});

it.each([
  ['the inside of a word', 'tallar', 'Detallar'],
  ['a misspelling of the inside of a word', 'taller', 'Detallar'],
  ['a similar number', '48215', 'Invoice 48216'],
  ['a query without words', '?!', 'Really?!'],
])('does not match %s', (_name, query, title) => {
  expect(findTitles([title], query)).toEqual([]);
});

it('does not correct a word that has a match', () => {
  expect(findTitles(['Price list', 'Prize draw'], 'price')).toEqual(['Price list']);
});

it('ranks a title first if the query is all of it', () => {
  expect(findTitles(['Revise the budget', 'Budget'], 'budget')).toEqual([
    'Budget',
    'Revise the budget',
  ]);
});
