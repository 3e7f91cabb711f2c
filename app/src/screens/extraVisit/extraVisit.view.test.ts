import { clientChoice } from './extraVisit.view';

const CLIENTS = ['Eva Müller', 'Otto Normal', 'Otto Normal'].map((displayName, index) => ({
  id: `c-${index}`,
  displayName,
  addressText: `Lindenweg ${index}`,
  careNotes: 'Allergic to latex',
}));

test.each([
  ['', undefined],
  ['  ', undefined],
  [' MUELLER, eva ', { id: 'c-0', displayName: 'Eva Müller' }],
  [' Karl   Neu ', { displayName: 'Karl Neu' }],
  ['Müller', undefined],
  ['Otto Normal', undefined],
])('typing "%s" chooses %j', (typed, client) => {
  expect(clientChoice(CLIENTS, typed).chosen?.client).toEqual(client);
});

test('part of a name offers the known clients first, with their addresses', () => {
  const { candidates } = clientChoice(CLIENTS, 'otto');
  expect(candidates.map(({ detail }) => detail)).toEqual([
    'Lindenweg 1',
    'Lindenweg 2',
    'Not on this phone',
  ]);
  expect(clientChoice(CLIENTS, 'otto', candidates[1]!.key).chosen?.client.id).toBe('c-2');
});

test('a client who was picked and is then searched away is no longer chosen', () => {
  const { key } = clientChoice(CLIENTS, '').candidates[0]!;
  expect(clientChoice(CLIENTS, 'otto', key).chosen).toBeUndefined();
});
