import { credentialsForm, signInNotices } from './signIn.view';

test('stray spaces are dropped from the names, but belong to a password', () => {
  const typed = { orgCode: ' demo ', username: 'carer1 ', password: ' secret ' };
  expect(credentialsForm().validateSync(typed)).toEqual({
    orgCode: 'demo',
    username: 'carer1',
    password: ' secret ',
  });
});

test('a shared phone tells of records that colleagues left on it', () => {
  expect(signInNotices({ phase: 'signed_out', waiting: { own: 0, others: 2 } })).toEqual([
    '2 unsent records on this phone wait for their carer to sign in again.',
  ]);
});
