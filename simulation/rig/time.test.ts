import { setTimeout as pause } from 'node:timers/promises';
import { startVirtualTime } from './time';

test('a job that pauses, as a large purge does, ends while the clock stands still', async () => {
  const time = startVirtualTime(1000);
  const endedAt = await time.hold(() => pause(5).then(() => Date.now())).finally(time.stop);
  expect(endedAt).toBe(1000);
});
