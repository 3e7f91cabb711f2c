import { HOUR } from '@social-care-shift/core';
import { at, doneTask, PLAN, startGateway } from '../testing';

it("lists the caller's tasks by due date, and done ones for 14 days", async () => {
  const due = {
    id: 'k2',
    employeeId: 'anna',
    title: 'Call',
    body: 'Dr. Roth',
    dueAt: at('12:00'),
    priority: 'high',
  };
  const gateway = await startGateway({
    ...PLAN,
    tasks: [...PLAN.tasks, due, { ...due, id: 'k3', employeeId: 'ben' }],
  });
  const anna = await gateway.signIn('anna');
  await anna.send('/outbox', doneTask('k1', { comment: 'In the car' }));
  expect(await anna.read('/tasks')).toEqual([
    { ...due, status: 'open' },
    { ...PLAN.tasks[0], body: '', priority: 'normal', status: 'done', comment: 'In the car' },
  ]);

  gateway.clock.now += 14 * 24 * HOUR;
  expect(await (await gateway.signIn('anna')).read('/tasks')).toMatchObject([{ id: 'k2' }]);
});
