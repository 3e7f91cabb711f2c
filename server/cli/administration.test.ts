import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { at, ON_POSTGRES, PLAN, startedVisit, startGateway, tour } from '../testing';
import { parseDay } from './arguments';
import { inEmptyFolder } from './testing/checkout';

test('purge shows its counts, and deletes only with --yes', async () => {
  const day = '2020-01-06';
  const window = { plannedStart: at('07:00', day), plannedEnd: at('07:30', day) };
  const { environment, office, clock, signIn } = await startGateway({
    ...PLAN,
    tours: [tour('t1', { date: day })],
    assignments: PLAN.assignments.map((each) => ({ ...each, ...window })),
  });
  clock.now = Date.parse(at('09:00', day));
  await (
    await signIn('anna')
  ).send('/outbox', startedVisit('a2', { actualStart: at('08:00', day) }));
  const command = (await inEmptyFolder()).command.with(environment);
  const purge = ['purge', 'North', '--before', '2020-02-01'];

  expect(await command.run(purge)).toEqual({
    status: 1,
    stdout: expect.stringMatching(/1 {2}assignments.*kept:\s+1 {2}unfinished visits: a2\n/s),
    stderr: expect.stringContaining('--yes'),
  });
  expect((await office.get('/office/assignments/a1')).status).toBe(200);
  await command.output([...purge, '--yes']);
  expect((await office.get('/office/assignments/a1')).status).toBe(404);
});

test('backup copies no database that is not there', async () => {
  const { command, folder } = await inEmptyFolder();
  expect(await command.run(['backup', 'copy.db'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(ON_POSTGRES ? 'pg_dump' : 'no database'),
  });
  expect(existsSync(join(folder, 'copy.db'))).toBe(false);
});

test.each(['2027-01-06', ' 2027-1-6 ', '06.01.2027', '6.1.2027'])('%j is 6 January', (typed) => {
  expect(parseDay(typed)).toBe('2027-01-06');
});

test.each(['2027-02-30', '01/06/2027', '6.1.27', '2027-01', ''])('%j is no day', (typed) => {
  expect(() => parseDay(typed)).toThrow('2027-01-31');
});
