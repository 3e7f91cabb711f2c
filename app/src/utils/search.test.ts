import { hasSameWords, search } from './search';

const CATALOGUE = [
  ['LK 2', 'Teilwaschung'],
  ['LK 31', 'Große Grundpflege'],
  ['032298', 'Kompressionsstrümpfe anziehen'],
  ['032201', 'Blutzucker-Messung, aktuell'],
];

test.each([
  ['', ['LK 2', 'LK 31', '032298', '032201']],
  ['  TEIL ', ['LK 2']],
  ['lk2', ['LK 2']],
  ['0322', ['032298', '032201']],
  ['strümpfe', ['032298']],
  ['struempfe', ['032298']],
  ['STRUMPFE', ['032298']],
  ['stru\u0308mpfe', ['032298']],
  ['anziehen kompression', ['032298']],
  ['grosse', ['LK 31']],
  ['blutzuckermessung', ['032201']],
  ['aktuell', ['032201']],
  ['insulin', []],
])('"%s" finds %j', (query, codes) => {
  expect(search(CATALOGUE, query, (item) => item.join(' ')).map(([code]) => code)).toEqual(codes);
});

test.each([
  ['Mueller, eva', 'Eva Müller', true],
  ['Eva Meier Schulz', 'Eva Meier-Schulz', true],
  ['Dr.Eva Meier', 'Dr. Eva Meier', true],
  ['Eva Meier', 'Eva Meier-Schulz', false],
])('"%s" has the words of "%s": %s', (a, b, isSame) => {
  expect(hasSameWords(a, b)).toBe(isSame);
});
