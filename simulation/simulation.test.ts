import { HOUR } from '@social-care-shift/core';
import { MemoryStorage } from '../app/src/testing/memoryStorage';
import { simulate } from './days/simulate';
import { Link } from './rig/link';

jest.setTimeout(120_000);

const shortDay = (seed: number) => simulate(seed, 1, 2 * HOUR);

async function isNoticed(fault: 'lost' | 'doubled') {
  for (let seed = 1; seed <= 10; seed++) if ((await shortDay(seed))[fault].length > 0) return true;
  return false;
}

afterEach(() => jest.restoreAllMocks());

test('a day full of faults loses and doubles nothing, and its seed replays it exactly', async () => {
  const day = await shortDay(1);

  expect(day).toMatchObject({ lost: [], doubled: [], wrong: [] });
  expect(day.feed.filter(({ billable }) => billable).length).toBeGreaterThan(5);
  expect(Math.min(day.taps.not_saved, day.taps.killed)).toBeGreaterThan(0);

  const withoutCursors = (feed: typeof day.feed) => feed.map((event) => ({ ...event, cursor: '' }));
  expect(withoutCursors((await shortDay(1)).feed)).toEqual(withoutCursors(day.feed));
});

describe('the simulation notices', () => {
  test('a signed visit that is written after the main key has let go of it', async () => {
    const { setItem } = MemoryStorage.prototype;
    const heldBack = new WeakMap<MemoryStorage, [string, string][]>();
    jest.spyOn(MemoryStorage.prototype, 'setItem').mockImplementation(async function (
      this: MemoryStorage,
      key,
      value,
    ) {
      const seals = heldBack.get(this) ?? [];
      if (key.includes('/sealed/')) return void heldBack.set(this, [...seals, [key, value]]);
      await setItem.call(this, key, value);
      for (; seals[0]; seals.shift()) await setItem.call(this, ...seals[0]);
    });

    expect(await isNoticed('lost')).toBe(true);
  });

  test('any 200 being taken for an acknowledgement', async () => {
    const { carry } = Link.prototype;
    jest.spyOn(Link.prototype, 'carry').mockImplementation(async function (
      this: Link,
      request,
      fate,
    ) {
      const reply = await carry.call(this, request, fate);
      const isTaken = request.url === '/outbox' && reply.status === 200;
      return isTaken ? { status: 200, body: String(request.payload) } : reply;
    });

    expect(await isNoticed('lost')).toBe(true);
  });
});
