import { filterOptions } from './options';

const options = [
  { value: 'aok', label: 'AOK Baden-Württemberg' },
  { value: 'ikk', label: 'IKK Südwest' },
  { value: 'tk', label: 'Techniker Krankenkasse' },
];

test.each([
  ['', ['aok', 'ikk', 'tk']],
  ['  TECHNIKER ', ['tk']],
  ['süd', ['ikk']],
  ['sud', ['ikk']],
  ['sued', ['ikk']],
  ['baden aok', ['aok']],
  ['barmer', []],
])('the query %j finds %j', (query, expected) => {
  expect(filterOptions(options, query).map(({ value }) => value)).toEqual(expected);
});

test('a pinned option is found by any query', () => {
  const other = { value: 'other', label: 'Other insurer', pinned: true };

  expect(filterOptions([...options, other], 'barmer')).toEqual([other]);
});
