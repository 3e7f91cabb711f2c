import { Rig, type RigOptions } from '../rig/rig';

export const NOTHING_AMISS = {
  lost: [],
  doubled: [],
  wrong: [],
  takenByRestore: [],
};

export const LAST_EVENING_OF_A_MONTH = { start: Date.parse('2027-01-31T21:00:00+01:00') };

/** A test's body, on a rig that is taken down afterwards. */
export function withRig<Args extends unknown[]>(
  story: (rig: Rig, ...args: Args) => Promise<void>,
  options?: RigOptions,
) {
  return async (...args: Args) => {
    const rig = await Rig.start(options);
    try {
      await story(rig, ...args);
    } finally {
      await rig.stop();
    }
  };
}

export async function billableVisits({ office }: Rig) {
  return (await office.feed()).filter(({ billable }) => billable).map(({ entityId }) => entityId);
}
