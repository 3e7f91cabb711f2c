import {
  HOUR,
  type DayPlan,
  type LoginReply,
  type OpenTakeovers,
  type ServiceCatalogItem,
} from '@social-care-shift/core';
import { emptyStore, signedVisit, startInstance, TODAY, TOMORROW } from '../testing';
import { DEMO } from './accounts';
import { ROUNDS } from './provider/tours';
import { seedDemo } from './seed';

async function startDemo() {
  const { app, db, clock, as } = await startInstance(await emptyStore());
  const seed = (later = 0) => seedDemo(app, db, clock.now + later);
  const signIn = async (username: string) => {
    const credentials = { orgCode: DEMO.orgCode, username, password: DEMO.password };
    return as((await as().send<LoginReply>('/auth/login', credentials)).accessToken);
  };
  await seed();
  return { seed, signIn };
}

test('has tours for today and tomorrow, an empty day and work to take over', async () => {
  const { signIn } = await startDemo();
  const [carer1, carer3] = [await signIn('carer1'), await signIn('carer3')];
  for (const day of [TODAY, TOMORROW]) {
    expect((await carer1.read<DayPlan>(`/tours?date=${day}`)).assignments).toHaveLength(10);
    expect((await carer3.read<DayPlan>(`/tours?date=${day}`)).assignments).toEqual([]);
  }
  expect(await carer1.read('/tasks')).toHaveLength(3);
  expect((await carer1.read<OpenTakeovers>('/takeovers/open')).tours).toHaveLength(4);
});

test('plans only what its catalogue allows', async () => {
  const carer = await (await startDemo()).signIn('carer1');
  const catalogue = await carer.read<ServiceCatalogItem[]>('/catalogue');
  const limits = new Map(catalogue.map(({ code, maxQuantity }) => [code, maxQuantity]));
  for (const [code, quantity] of ROUNDS.flatMap(({ visits }) =>
    visits.flatMap((visit) => Object.entries(visit[3])),
  )) {
    expect(quantity).toBeLessThanOrEqual(limits.get(code)!);
  }
});

test('a later start adds the new day and keeps sessions, work and messages', async () => {
  const { seed, signIn } = await startDemo();
  const carer = await signIn('carer1');
  await carer.send('/outbox', signedVisit(`${TODAY}-nord-1`, { employeeId: 'carer1' }));
  const today = await carer.read(`/tours?date=${TODAY}`);

  await seed();
  await seed(24 * HOUR);

  expect(await carer.read(`/tours?date=${TODAY}`)).toEqual(today);
  expect((await carer.read<DayPlan>('/tours?date=2027-01-08')).assignments).toHaveLength(10);
  expect(await carer.read('/chat/threads/team/messages')).toHaveLength(2);
});
