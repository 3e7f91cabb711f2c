import {
  askForCorrection,
  DAY,
  explainOmission,
  HOUR,
  markMissed,
  MINUTE,
  noteAssignment,
  removeService,
  startAssignment,
  toInstant,
  undoStart,
} from '@social-care-shift/core';
import { sql } from 'kysely';
import type { Carer } from '../rig/carer';
import { LONGEST_DETOUR } from '../rig/link';
import { CATALOGUE } from '../rig/plan';
import type { Rig } from '../rig/rig';
import { sleep } from '../rig/time';
import { LAST_EVENING_OF_A_MONTH, NOTHING_AMISS, withRig } from '../testing/withRig';

/** The office changes the visit while it is done without signal, and again once it has arrived. */
async function planChanges(rig: Rig) {
  const anna = await rig.carerWithVisits('anna', 1);
  anna.handset.setSignal(false);
  const [plannedStart, plannedEnd] = [0, HOUR].map((time) => toInstant(Date.now() + DAY + time));
  await rig.office.change('visit-1', { clientId: 'client-7', plannedStart, plannedEnd });
  await rig.office.import({ catalogue: [{ ...CATALOGUE[2], label: 'Errand', unit: 'count' }] });
  await anna.visit('visit-1');
  anna.handset.setSignal(true);
  await anna.waitUntilSent();
  await rig.office.change('visit-1', { clientId: 'client-8' });
}

async function visitsGoDifferently(rig: Rig) {
  const anna = await rig.carerWithVisits('anna', 2);
  await anna.tap(startAssignment('extra', { client: { displayName: 'A neighbour' } }));
  await anna.waitUntilSent();
  anna.handset.setSignal(false);
  const about = { kind: 'assignment', targetId: 'visit-1', date: '2027-01-31' } as const;
  await anna.tap(askForCorrection({ ...about, targetId: 'extra', note: 'It began earlier' }));
  await anna.tap(undoStart('extra'));
  await anna.tap(startAssignment('unsent', { client: { displayName: 'Another neighbour' } }));
  await anna.tap(askForCorrection({ ...about, targetId: 'unsent', note: 'It began later' }));
  await anna.tap(undoStart('unsent'));
  await anna.visit('visit-1', 3);
  await anna.tap(removeService('visit-1', 'LK2'));
  await anna.tap(explainOmission('visit-1', 'LK2', 'not_needed'));
  await anna.sign('visit-1');
  await anna.tap(markMissed('visit-2', anna.sees('visit-2').copy, 'nobody_opened'));
  await anna.tap(askForCorrection({ ...about, note: 'It took longer' }));
  anna.handset.setSignal(true);
  await anna.waitUntilSent();
  await sleep(2 * MINUTE);
}

async function twoPhones(rig: Rig, meanwhile = async (first: Carer) => first.handset.kill()) {
  const [first, second] = [await rig.carerWithVisits('anna', 2), rig.carer('anna')];
  await second.signIn();
  second.handset.setSignal(false);
  for (const [index, phone] of [second, first].entries()) {
    await phone.visit('visit-1');
    await phone.visit('visit-2', 1);
    await phone.tap(noteAssignment('visit-2', `From phone ${index}`));
  }
  await first.waitUntilSent();
  await meanwhile(first);
  second.handset.link.fateOf = () => 'duplicated';
  second.handset.setSignal(true);
  await sleep(LONGEST_DETOUR + MINUTE);
}

function purge(rig: Rig) {
  return twoPhones(rig, async (first) => {
    // An unfinished visit would keep its whole day.
    await first.visit('visit-2');
    first.handset.kill();
    await sleep(4 * HOUR);
    await rig.purge();
  });
}

async function restore(rig: Rig, closedFor = HOUR) {
  const anna = await rig.carerWithVisits('anna', 1);
  await rig.archive.backUp();
  await anna.visit('visit-1');
  anna.handset.kill();
  await rig.archive.restore();
  await sleep(closedFor);
  await anna.handset.launch();
  await sleep(MINUTE);
}

/** Plants a fault around the gateway's answer to each request. */
const around = (fault) => (rig: Rig) => {
  const answer = rig.gateway.answer.bind(rig.gateway);
  rig.gateway.answer = (request) => fault(request, answer, rig);
};

const inDatabase = (statement: string) =>
  around((request, answer, { gateway }) =>
    answer(request).finally(() => sql.raw(statement).execute(gateway.db.query)),
  );

/** The gateway acknowledges a whole batch, but gets what `apply` gives it. */
const inBatches = (apply) =>
  around(async (request, answer) => {
    if (request.url !== '/outbox/batch') return answer(request);
    const { items } = JSON.parse(request.payload);
    await apply(items, (given) => answer({ ...request, payload: { items: given } }));
    const results = items.map(({ id }) => ({ id, status: 200 }));
    return { status: 200, body: JSON.stringify({ results }) };
  });

const dropsItems = (isDropped) =>
  inBatches((items, give) => give(items.filter((item, index) => !isDropped(item, index))));

const dropsFields = (...names: string[]) =>
  around((request, answer) => {
    if (!request.url.startsWith('/outbox')) return answer(request);
    const without = (name, value) => (names.includes(name) ? undefined : value);
    return answer({ ...request, payload: JSON.parse(request.payload, without) });
  });

const dropsReasons = inBatches((items, give) =>
  give(JSON.parse(JSON.stringify(items).replace(',"reason":"not_needed"', ''))),
);
const commitsLate = inBatches((items, give) => void sleep(MINUTE).then(() => give(items)));
const forgetsEvents = (type: string) => inDatabase(`delete from feedEvents where type = '${type}'`);
const ignoresCursor = around((request, answer) =>
  answer({ ...request, headers: { ...request.headers, 'x-feed-cursor': '' } }),
);
const readsLiveClient = inDatabase(`
  update assignmentRecords set payload = json_set(payload, '$.client.displayName', displayName)
  from assignments join clients on clients.id = assignments.clientId
  where assignments.id = assignmentId`);
const readsLiveUnit = inDatabase(`
  update assignmentRecords set payload = json_set(payload, '$.services[2].unit', unit)
  from catalogue where code = payload ->> '$.services[2].code'`);

describe.each([
  [
    'a plan that changes',
    planChanges,
    [
      ['a copy taken on arrival', dropsFields('client'), /in the feed.*Client No. 7/],
      ['a label taken on arrival', dropsFields('label', 'unit'), /in the feed.*Errand/],
      ['the live client', readsLiveClient, /services.csv.*Client No. 8.*\n.*print.*Client No. 8/],
      ['the live unit', readsLiveUnit, /visit-1 in services.csv.*\n.*visit-1 in print/],
    ],
  ],
  [
    'visits that go differently',
    visitsGoDifferently,
    [
      ['a dropped reason', dropsReasons, /lost: .*omission of LK2: not_needed/],
      ['a dropped "Did not take place"', dropsFields('missed'), /lost: .*missed: nobody_opened/],
      ['a dropped discard', dropsItems(({ entityId }) => entityId === 'extra'), /lost: .*extra/],
      ['a batch that is cut short', dropsItems((_, index) => index > 2), /lost: .*It took longer/],
      ['an unlisted correction', inDatabase('delete from corrections'), /open has correction/],
      [
        'a listed correction of a discarded visit',
        dropsItems(({ entityId }) => entityId === 'unsent'),
        /open has correction.*true instead of false/,
      ],
      ['"all is sent" a minute before it is', commitsLate, /lost: .*visit-1, signature/],
    ],
  ],
  [
    'two phones',
    twoPhones,
    [
      ['a conflict that nobody is told of', forgetsEvents('conflict'), /lost: .*From phone 0/],
      ['forgotten receipts', inDatabase('delete from receipts'), /doubled: /],
      ['a refusal that is not kept', forgetsEvents('refused'), /lost: .*visit-1, signature/],
    ],
  ],
  ['a purge', purge, [['no ids left behind', inDatabase('delete from tombstones'), /doubled: /]]],
  ['a restore', restore, [['that it goes unnoticed', ignoresCursor, /lost: .*signature/]]],
])('in %s, the oracle finds', (_name, story, faults) => {
  test(
    'nothing amiss',
    withRig(async (rig) => {
      await story(rig);
      expect(await rig.audit()).toEqual(NOTHING_AMISS);
    }, LAST_EVENING_OF_A_MONTH),
  );

  test.each(faults)(
    '%s',
    withRig(async (rig, _fault, plant, finding) => {
      plant(rig);
      await story(rig);
      const findings = Object.entries(await rig.audit()).flatMap(([kind, texts]) =>
        texts.map((text) => `${kind}: ${text}`),
      );
      expect(findings.join('\n')).toMatch(finding);
    }, LAST_EVENING_OF_A_MONTH),
  );
});

test(
  'what a restore takes from a phone that stays shut for over two days is counted apart',
  withRig(async (rig) => {
    await restore(rig, 49 * HOUR);
    const takenByRestore = expect.arrayContaining([expect.stringContaining('visit-1, signature')]);
    expect(await rig.audit()).toEqual({ ...NOTHING_AMISS, takenByRestore });
  }),
);
