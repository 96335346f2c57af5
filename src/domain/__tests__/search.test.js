import { indexApps, searchApps } from '../search';

const find = (labels, query) =>
  searchApps(indexApps(labels.map((label) => ({ id: label, label, isWork: false }))), query).map(
    ({ label }) => label,
  );

const LABELS = [
  'Météo',
  'K-Mail',
  'Straße',
  'Почта',
  '微信',
  'Χάρτες',
  'Notes (old)',
  'A*',
  'Łódź',
];

test.each([
  ['meteo', 'Météo'],
  ['ME\u0301TÉO', 'Météo'],
  ['kmail', 'K-Mail'],
  [' k mail ', 'K-Mail'],
  ['strasse', 'Straße'],
  ['ПОЧ', 'Почта'],
  ['信', '微信'],
  ['ΧΑΡΤΕΣ', 'Χάρτες'],
  ['lodz', 'Łódź'],
  ['(', 'Notes (old)'],
  ['*', 'A*'],
])('"%s" finds only %s', (query, label) => {
  expect(find(LABELS, query)).toEqual([label]);
});

test.each(['\\', '.*', '[', 'zzz'])('"%s" finds nothing', (query) => {
  expect(find(LABELS, query)).toEqual([]);
});

test('names that start with the query come first, then words that do, then the rest', () => {
  expect(find(['Gmail', 'K-Mail', 'Mailbox', 'Maps'], 'mail')).toEqual([
    'Mailbox',
    'K-Mail',
    'Gmail',
  ]);
});

test('a blank query lists every app by name', () => {
  expect(find(['Radio 10', 'bank', 'Radio 2'], ' ')).toEqual(['bank', 'Radio 2', 'Radio 10']);
});
