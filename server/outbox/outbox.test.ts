import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import {
  assignment,
  asStored,
  at,
  doneTask,
  entry,
  entryItem,
  PLAN,
  refusal,
  service,
  signedVisit,
  startedVisit,
  startGateway,
  undoneVisit,
} from '../testing';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const a1 = () => gateway.office.read('/office/assignments/a1');
const replan = (fields) =>
  gateway.office.send('/office/import', { assignments: [assignment('a1', fields)] });
const entries = async () => (await anna.read('/tours?date=2027-01-06')).timeEntries;
async function sendAll(...items) {
  for (const item of items)
    expect(await anna.send('/outbox', item)).toEqual({ id: item.id, cursor: expect.any(String) });
}

describe('a signed visit', () => {
  it('reaches the feed as one billable event and is reported as transmitted', async () => {
    const visit = signedVisit('a1');
    await sendAll(visit);
    expect(await gateway.feed()).toEqual([
      {
        cursor: expect.stringMatching(/^[\w-]+$/),
        type: 'assignment',
        at: at('09:00'),
        itemId: visit.id,
        employeeId: 'anna',
        entityId: 'a1',
        clientId: 'c1',
        data: asStored(visit),
        flags: [],
        billable: true,
      },
    ]);
    expect(await a1()).toMatchObject({
      status: 'transmitted',
      actualStart: at('07:00'),
      actualEnd: at('07:25'),
      version: 2,
      records: [{ employeeId: 'anna', payload: visit.payload, flags: [] }],
    });
  });

  it('has one effect when it is sent 20 times at once', async () => {
    const visit = signedVisit('a1');
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => anna.send('/outbox', visit)),
    );
    expect(replies).toEqual(
      Array(20).fill({ id: visit.id, cursor: (await gateway.feed())[0].cursor }),
    );
    expect(await gateway.feed()).toHaveLength(1);
  });

  it('is acknowledged without a second event under another item id', async () => {
    const visit = signedVisit('a1');
    await sendAll(visit, { ...visit, id: randomUUID() });
    expect(await gateway.feed()).toHaveLength(1);
  });

  it('is applied whatever its revision, and is final', async () => {
    await sendAll(startedVisit('a1', { revision: 50 }), signedVisit('a1', { revision: 1 }));
    await sendAll(startedVisit('a1', { revision: 99 }), undoneVisit('a1'));
    expect(await anna.post('/outbox', signedVisit('a1'))).toMatchObject(
      refusal(409, 'already_signed', { kept: true }),
    );
    expect((await a1()).records).toMatchObject([{ payload: { status: 'signed', revision: 1 } }]);
    expect((await gateway.feed()).map((event) => [event.type, event.billable])).toEqual([
      ['assignment', undefined],
      ['assignment', true],
      ['conflict', undefined],
      ['refused', undefined],
    ]);
  });

  it('may be a refusal to sign, with neither name nor strokes', async () => {
    await sendAll(
      signedVisit('a1', { signature: { status: 'unable', signerName: '', strokesSvg: undefined } }),
    );
    expect(await gateway.feed()).toMatchObject([{ billable: true }]);
  });

  it('verifies with times at an offset, nulls and unknown fields', async () => {
    const visit = signedVisit('a1');
    const payload = {
      ...visit.payload,
      actualStart: '2027-01-06T07:00:00+01:00',
      note: null,
      mood: 1,
    };
    await sendAll({ ...visit, payload, attempts: 3 }, visit);
    expect((await gateway.feed()).map((event) => event.data)).toEqual([asStored(visit)]);
  });

  it('survives a NUL and half an emoji in its texts', async () => {
    await sendAll(
      signedVisit('a1', { note: 'a\0b 😀 \ud83d' }),
      doneTask('k1', { comment: '\0\udc00' }),
    );
    expect((await a1()).records[0].payload.note).toBe('a\ufffdb 😀 \ufffd');
    expect(await anna.read('/tasks')).toMatchObject([{ comment: '\ufffd\ufffd' }]);
  });

  it('leaves nothing behind when the last write fails, and is accepted when sent again', async () => {
    const visit = signedVisit('a1');
    await gateway.db.write('north', (tx) =>
      sql`alter table "feedEvents" rename to away`.execute(tx),
    );
    expect(await anna.post('/outbox', visit)).toMatchObject(refusal(500, 'internal_error'));
    expect(await a1()).toMatchObject({ status: 'planned', records: [] });
    await gateway.db.write('north', (tx) =>
      sql`alter table away rename to "feedEvents"`.execute(tx),
    );
    await sendAll(visit);
    expect(await gateway.feed()).toMatchObject([{ itemId: visit.id, billable: true }]);
  });
});

describe('the order of snapshots', () => {
  it('ignores a lower revision from the same phone', async () => {
    const revision = Date.parse(at('07:00'));
    await sendAll(
      startedVisit('a1', { status: 'paused', revision }),
      startedVisit('a1', { revision: revision - 1 }),
    );
    expect((await a1()).status).toBe('paused');
    expect(await gateway.feed()).toHaveLength(1);
  });

  it('raises the version when work starts, and returns to planned on an undone start', async () => {
    await sendAll(startedVisit('a1'), startedVisit('a1', { status: 'paused' }), undoneVisit('a1'));
    expect(await a1()).toMatchObject({ status: 'planned', version: 2 });
    expect(await a1()).not.toHaveProperty('actualStart');
    expect((await gateway.feed()).at(-1)).toMatchObject({ clientId: 'c1', flags: [] });
  });

  it('closes an entry whatever the revision, and never reopens it', async () => {
    const shift = entry('shift');
    const closed = { ...shift, end: at('08:00') };
    await sendAll(entryItem(shift, { revision: 5 }), entryItem(closed, { revision: 2 }));
    await sendAll(entryItem(shift, { revision: 9 }), entryItem(shift, { deviceId: randomUUID() }));
    expect(await entries()).toEqual([closed]);
  });

  it('applies an edit of a closed entry, but not an older one', async () => {
    const closed = entry('shift', { end: at('08:00') });
    const edited = { ...closed, end: at('08:10'), capturedEnd: at('08:00'), edited: true };
    await sendAll(
      entryItem(closed, { revision: 1 }),
      entryItem(edited, { revision: 3 }),
      entryItem(closed, { revision: 2 }),
    );
    expect(await entries()).toEqual([edited]);
  });

  it('keeps the newer comment of a task', async () => {
    await sendAll(
      doneTask('k1', { comment: 'new', revision: 2 }),
      doneTask('k1', { comment: 'old', revision: 1 }),
    );
    expect(await anna.read('/tasks')).toMatchObject([{ status: 'done', comment: 'new' }]);
    expect(await gateway.feed()).toMatchObject([{ type: 'task', data: { comment: 'new' } }]);
  });
});

describe('work that is accepted and flagged', () => {
  const flagsOf = async (item) => {
    await sendAll(item);
    return (await gateway.feed()).at(-1).flags;
  };

  it.each([
    ['reassigned', { ownerEmployeeId: 'ben' }],
    ['cancelled', { cancelled: true }],
  ])('%s while the phone was offline', async (flag, change) => {
    await replan(change);
    expect(await flagsOf(signedVisit('a1'))).toEqual([flag]);
    expect(await a1()).toMatchObject({
      status: 'transmitted',
      records: [{ flags: [flag], billable: true }],
    });
  });

  const twoHoursOfCare = (minutes) =>
    signedVisit('a1', { actualEnd: at('09:00'), services: [service('a1', 'care', minutes)] });

  it.each([
    [['catalogue_mismatch'], () => signedVisit('a1', { services: [service('a1', 'unknown')] })],
    [['catalogue_mismatch'], () => twoHoursOfCare(120.5)],
    [[], () => twoHoursOfCare(120)],
    [['overlong'], () => signedVisit('a1', { actualEnd: at('09:01') })],
    [[], () => signedVisit('a1', { actualEnd: at('09:00') })],
    [['overlong'], () => entryItem(entry('shift', { end: at('21:01') }))],
    [[], () => entryItem(entry('shift', { end: at('21:00') }))],
    [['clock_adjusted'], () => entryItem(entry('break', { clockAdjusted: true }))],
    [
      ['clock_adjusted'],
      () => startedVisit('a1', { timeEntries: [entry('assignment', { clockAdjusted: true })] }),
    ],
  ])('case %# has the flags %j', async (flags, make) => {
    expect(await flagsOf(make())).toEqual(flags);
  });

  it('bills once when two carers sign the same assignment at once', async () => {
    await replan({ ownerEmployeeId: 'ben' });
    const ben = await gateway.signIn('ben');
    await Promise.all([
      sendAll(signedVisit('a1')),
      ben.send('/outbox', signedVisit('a1', { employeeId: 'ben' })),
    ]);
    const [first, second] = await gateway.feed();
    expect([first.billable, second.billable]).toEqual([true, undefined]);
    expect(second.flags).toContain('duplicate');
  });

  it("leaves the status to the owner while a former owner's record is unsigned", async () => {
    await replan({ ownerEmployeeId: 'ben' });
    await sendAll(startedVisit('a1'));
    expect((await a1()).status).toBe('planned');
    await replan({ ownerEmployeeId: 'anna' });
    expect(await a1()).toMatchObject({ status: 'in_progress', actualStart: at('07:00') });
  });

  it('a task that went to a colleague, who does it too', async () => {
    await gateway.office.send('/office/import', {
      tasks: [{ ...PLAN.tasks[0], employeeId: 'ben' }],
    });
    await sendAll(doneTask('k1'));
    await (await gateway.signIn('ben')).send('/outbox', doneTask('k1'));
    expect((await gateway.feed()).map((event) => event.flags)).toEqual([
      ['reassigned'],
      ['duplicate'],
    ]);
  });
});

describe('a refused item', () => {
  it.each([
    [422, 'hash_mismatch', () => signedVisit('a1', { signature: { contentHash: '0'.repeat(64) } })],
    [422, 'no_service', () => signedVisit('a1', { services: [] })],
    [422, 'times_mismatch', () => signedVisit('a1', { timeEntries: [] })],
    [422, 'end_not_after_start', () => entryItem(entry('shift', { end: at('07:00') }))],
    [422, 'edit_out_of_range', () => entryItem(entry('shift', { capturedStart: at('07:16') }))],
    [422, 'unexpected_strokes', () => signedVisit('a1', { signature: { status: 'refused' } })],
    [422, 'missing_strokes', () => signedVisit('a1', { signature: { strokesSvg: undefined } })],
    [
      422,
      'invalid_strokes',
      () => signedVisit('a1', { signature: { strokesSvg: '<svg onload="x"/>' } }),
    ],
    [400, 'invalid_request', () => signedVisit('a1', { services: [service('a1', 'wash', 0)] })],
    [400, 'invalid_request', () => signedVisit('a1', { note: 'x'.repeat(4001) })],
    [400, 'invalid_request', () => ({ entity: 7, entityId: {} })],
    [400, 'invalid_request', () => [1]],
    [404, 'not_found', () => signedVisit('nowhere')],
    [404, 'not_found', () => doneTask('nowhere')],
    [403, 'forbidden', () => entryItem(entry('shift', { employeeId: 'ben' }))],
  ])('gets %i %s, and the office gets one copy (case %#)', async (status, code, make) => {
    const item = make();
    for (const reply of await Promise.all([
      anna.post('/outbox', item),
      anna.post('/outbox', item),
    ])) {
      expect(reply).toMatchObject(refusal(status, code, { kept: true }));
    }
    const events = await gateway.feed();
    expect(events).toMatchObject([
      { type: 'refused', employeeId: 'anna', data: { error: { code } } },
    ]);
    expect(events[0].data.item).toEqual(item);
    expect((await a1()).records).toEqual([]);
  });

  it('names the faulty path', async () => {
    const { body } = await anna.post(
      '/outbox',
      signedVisit('a1', { services: [service('a1', 'wash', -1)] }),
    );
    expect(body.error.details).toMatchObject([{ path: 'payload.services.0.quantity' }]);
  });

  it('is one that reuses an id for other content', async () => {
    const first = startedVisit('a1');
    await sendAll(first);
    expect(await anna.post('/outbox', { ...signedVisit('a1'), id: first.id })).toMatchObject(
      refusal(409, 'id_reused', { kept: true }),
    );
    expect((await a1()).status).toBe('in_progress');
  });

  it('is judged anew when it is sent again', async () => {
    const visit = signedVisit('a3');
    expect((await anna.post('/outbox', visit)).status).toBe(404);
    await gateway.office.send('/office/import', { assignments: [assignment('a3')] });
    await sendAll(visit);
    expect(await gateway.feed()).toMatchObject([{ type: 'refused' }, { billable: true }]);
  });

  it('does not break the feed, however deeply it is nested', async () => {
    const reply = await anna.post('/outbox', '['.repeat(100_000) + ']'.repeat(100_000));
    expect(reply).toMatchObject(refusal(400, 'invalid_request', { kept: true }));
    expect(await gateway.feed()).toHaveLength(1);
  });

  it.each([
    [400, 'invalid_json', 'not valid JSON', '{"id":'],
    [413, 'too_large', '256 KB', JSON.stringify({ note: 'x'.repeat(256 * 1024) })],
  ])('is not kept after %i %s', async (status, code, cause, text) => {
    const reply = await anna.post('/outbox', text);
    expect(reply.body).toEqual({ error: { code, message: expect.stringContaining(cause) } });
    expect([reply.status, await gateway.feed()]).toEqual([status, []]);
  });
});
