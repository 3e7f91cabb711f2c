import { MINUTE, noteEntry, startActivity, toInstant, type Rule } from '@social-care-shift/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { MemoryStorage } from '../../testing/memoryStorage';
import type { Journal } from '../state/journal';
import { journalActions, journalSlice } from '../state/journal.slice';
import { changesBetween, toSnapshots } from '../state/snapshots';
import { openEmployeeStorage } from './employee.storage';

const open = (storage: MemoryStorage) => openEmployeeStorage(storage, 'account/o/e/', randomUUID);
const shelvesIn = ({ items }: MemoryStorage) =>
  [...items.keys()].filter((key) => /shelved/.test(key));
const asStored = (journal: Journal) => JSON.parse(JSON.stringify(journal));

function tap(journal: Journal, rule: Rule): Journal {
  let ids = 0;
  const { revision } = journal;
  const stamp = {
    now: Date.parse('2027-01-06T07:00Z') + revision * MINUTE,
    employeeId: 'e',
    deviceTz: 'UTC',
    newId: () => `${revision}-${ids++}`,
  };
  const work = rule(journal.work, stamp) as Journal['work'];
  const snapshots = toSnapshots(journal, changesBetween(journal.work, work), stamp);
  return journalSlice.reducer(
    journal,
    journalActions.workChanged({ work, headings: [], snapshots }),
  );
}

const nextActivity = (journal: Journal) =>
  tap(journal, startActivity(Object.keys(journal.work.entries).length % 2 ? 'travel' : 'other'));

/** Each takes the journal and one item of its outbox. */
const CHANGES = {
  work: nextActivity,
  note: (journal, { entityId }) => tap(journal, noteEntry(entityId, `Note ${journal.revision}`)),
  acknowledge: (journal, { id }) =>
    journalSlice.reducer(journal, journalActions.itemAcknowledged({ id, at: toInstant(0) })),
  refuse(journal, { id }) {
    const error = { cause: 'refused', code: 'forbidden', message: 'No', kept: false } as const;
    return journalSlice.reducer(journal, journalActions.itemRefused({ id, error }));
  },
  requeue: (journal, { id }) => journalSlice.reducer(journal, journalActions.itemRequeued(id)),
};

async function withUnsentActivities(count: number) {
  const storage = new MemoryStorage();
  const disk = await open(storage);
  let { journal } = disk.stored;
  while (journal.outbox.length < count) await disk.saveJournal((journal = nextActivity(journal)));
  return { storage, disk, journal };
}

test('a tap writes as little with 300 unsent entries as with 12', async () => {
  const { storage, disk, journal } = await withUnsentActivities(300);
  const written: number[] = [];
  storage.before = (_operation, _key, value = '') => written.push(value.length);
  await disk.saveJournal(nextActivity(journal));
  expect(Math.max(...written)).toBeLessThan(10_000);
  expect((await open(storage)).stored.journal.outbox).toHaveLength(301);
});

test('the shelves go once their entries are sent', async () => {
  const { storage, disk, journal } = await withUnsentActivities(30);
  expect(shelvesIn(storage)).toHaveLength(2);
  await disk.saveJournal(journal.outbox.reduce(CHANGES.acknowledge, journal));
  expect(shelvesIn(storage)).toEqual([]);
  expect((await open(storage)).stored.journal.outbox).toEqual([]);
});

test('entries that the main key still has outlive a shelf that is set aside', async () => {
  const { storage, disk, journal } = await withUnsentActivities(13);
  storage.before = (_operation, key) =>
    key.includes('journal') && Promise.reject(new Error('crash'));
  await expect(disk.saveJournal(journal)).rejects.toThrow('crash');
  storage.before = () => undefined;
  storage.items.set(shelvesIn(storage)[0]!, 'damaged');
  await open(storage).catch((unreadable) => unreadable.setAside());

  const reopened = await open(storage);
  await reopened.saveJournal(reopened.stored.journal);
  expect((await open(storage)).stored.journal.outbox).toHaveLength(13);
});

test('a crash between any two writes leaves the journal as it was before or after', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat()), {
    minLength: 30,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (changes) => {
      const start = await withUnsentActivities(20);
      let { journal } = start;
      for (const [name, pick] of changes) {
        const item = journal.outbox[pick % journal.outbox.length];
        const changed = item ? CHANGES[name](journal, item) : nextActivity(journal);
        const crashes: MemoryStorage[] = [];
        start.storage.before = () => crashes.push(new MemoryStorage(new Map(start.storage.items)));
        await start.disk.saveJournal(changed);

        for (const crashed of crashes) {
          const found = asStored((await open(crashed)).stored.journal);
          expect([asStored(journal), asStored(changed)]).toContainEqual(found);
        }
        const reopened = await open(new MemoryStorage(start.storage.items));
        expect(asStored(reopened.stored.journal)).toEqual(asStored(changed));
        journal = changed;
      }
    }),
    { seed: 7, numRuns: 15 },
  );
});
