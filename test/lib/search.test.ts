import { filterBySearchQuery } from '@/lib/search';

const NAMES = ['Ana Núñez', 'Łucja Dvořák', 'Sam O’Neill', '李小明', 'Main Hall (east)'];

const searchNames = (query: string) => filterBySearchQuery(NAMES, query, (name) => name);

test.each([
  ['nunez', 'Ana Núñez'],
  ['NÚÑ', 'Ana Núñez'],
  ['lucja', 'Łucja Dvořák'],
  ["o'neill", 'Sam O’Neill'],
  ['小明', '李小明'],
  [' hall  main ', 'Main Hall (east)'],
  ['(', 'Main Hall (east)'],
])('the query %p finds only %p', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('an empty query matches every item', () => {
  expect(searchNames(' ')).toEqual(NAMES);
});

test('every word of the query must match', () => {
  expect(searchNames('ana hall')).toEqual([]);
});
