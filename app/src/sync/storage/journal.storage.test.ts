import {
  copyOf,
  endAssignment,
  isViolation,
  MINUTE,
  noteEntry,
  recordAllAsPlanned,
  signAssignment,
  startActivity,
  startAssignment,
  stopActivity,
  toInstant,
  type Rule,
} from '@social-care-shift/core';
import fc from 'fast-check';
import { GatewayError } from '../../backend/gatewayError';
import { plannedAssignment, SIGNING, todaysFixtures } from '../../testing/fixtures';
import { MemoryStorage } from '../../testing/memoryStorage';
import { afterRestore, withAnswer, withDismissed, withRequeued } from '../state/delivery';
import { withWork, type Journal } from '../state/journal';
import { withoutOldWork } from '../state/retention';
import { openEmployeeStorage } from './employee.storage';

const NOW = Date.parse('2027-01-06T07:00Z');
const { catalogue } = todaysFixtures();

const open = (storage: MemoryStorage) =>
  openEmployeeStorage(storage, 'account/o/e/', () => 'phone');
const asStored = ({ sent, ...journal }: Journal) =>
  JSON.parse(
    JSON.stringify({ ...journal, sent: Object.fromEntries(sent.map((item) => [item.id, item])) }),
  );

function tap(journal: Journal, rule: Rule): Journal {
  let ids = 0;
  const { revision } = journal;
  const stamp = {
    now: NOW + revision * MINUTE,
    employeeId: 'e',
    deviceTz: 'UTC',
    newId: () => `${revision}-${ids++}`,
  };
  const work = rule(journal.work, stamp);
  return isViolation(work) ? journal : withWork(journal, work, stamp);
}

/** Signs the visit that has ended, or else goes through another one up to its end. */
function nextVisitStep(journal: Journal): Journal {
  const [ended] =
    Object.entries(journal.work.records).find(([, { status }]) => status === 'ended') ?? [];
  if (ended) return tap(journal, signAssignment(ended, SIGNING, 'hash'));
  const visit = plannedAssignment(`visit-${journal.revision}`, 'Gisela', '07:00', '2027-01-06');
  const rules = [
    startAssignment(visit.id, copyOf(visit)),
    recordAllAsPlanned(visit.id, catalogue),
    endAssignment(visit.id),
  ];
  return rules.reduce(tap, journal);
}

const failing =
  (kind) =>
  (journal, { id }) => {
    const failure = new GatewayError(kind, { status: 0, code: 'no', message: 'No', kept: true });
    return withAnswer(
      journal,
      { acknowledged: [], failures: new Map([[id, failure]]) },
      toInstant(NOW),
    );
  };

const acknowledge = (journal, ids, at = NOW) =>
  withAnswer(journal, { acknowledged: ids, failures: new Map(), cursor: ids[0] }, toInstant(at));

/** Each takes the journal and one item of its outbox. */
const CHANGES = {
  activity: (journal) => tap(journal, startActivity(journal.revision % 2 ? 'travel' : 'other')),
  visit: nextVisitStep,
  note: (journal, { entityId }) => tap(journal, noteEntry(entityId, `Note ${journal.revision}`)),
  acknowledge: (journal, { id }) => acknowledge(journal, [id]),
  fail: failing('unreachable'),
  refuse: failing('refused'),
  requeue: (journal, { id }) => withRequeued(journal, id),
  dismiss: (journal, { id }) => withDismissed(journal, id, toInstant(NOW)),
  restore: (journal) => afterRestore(journal, journal.cursor, `${journal.deviceId}+`),
};

test('a crash between any two writes leaves the work and its items as they were before or after', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat()), {
    minLength: 40,
    maxLength: 80,
  });
  // A signed item is stored before the count of revisions is, which leaps at each start anyway.
  const content = (journal: Journal) => asStored({ ...journal, revision: 0 });
  await fc.assert(
    fc.asyncProperty(steps, async (changes) => {
      const storage = new MemoryStorage();
      const disk = await open(storage);
      let { journal } = disk.stored;
      for (const [name, pick] of changes) {
        const item = journal.outbox[pick % journal.outbox.length];
        const changed = item ? CHANGES[name](journal, item) : nextVisitStep(journal);
        const crashes: MemoryStorage[] = [];
        storage.before = () => crashes.push(new MemoryStorage(new Map(storage.items)));
        await disk.saveJournal(changed);

        for (const crashed of crashes) {
          const found = content((await open(crashed)).stored.journal);
          expect([content(journal), content(changed)]).toContainEqual(found);
        }
        const reopened = await open(new MemoryStorage(storage.items));
        expect(asStored(reopened.stored.journal)).toEqual(asStored(changed));
        journal = changed;
      }
    }),
    { seed: 7, numRuns: 15, endOnFailure: true },
  );
});

test('storage that a backlog has filled empties once the office has the backlog', async () => {
  const storage = new MemoryStorage();
  const disk = await open(storage);
  const backlog = Array.from({ length: 20 }).reduce(nextVisitStep, disk.stored.journal);
  await disk.saveJournal(backlog);
  expect(storage.text.match(/<svg/g)).toHaveLength(10);

  const later = Date.parse('2027-01-20T07:00Z');
  const sent = acknowledge(
    backlog,
    backlog.outbox.map(({ id }) => id),
    later,
  );
  storage.before = (operation) => operation === 'write' && Promise.reject(new Error('Full'));
  await expect(disk.saveJournal(withoutOldWork(sent, '2027-01-20', later, []))).rejects.toThrow(
    'Full',
  );
  expect(storage.text).not.toContain('<svg');
});

test('an unsent time entry that has ended is stored once, and comes back with its origin', async () => {
  const storage = new MemoryStorage();
  const disk = await open(storage);
  const journal = tap(tap(disk.stored.journal, startActivity('travel')), stopActivity);

  await disk.saveJournal(journal);

  expect(storage.text.match(/travel/g)).toHaveLength(1);
  expect((await open(storage)).stored.journal).toEqual(journal);
});
