import { Rig, type RigOptions } from '../rig/rig';

export const NOTHING_AMISS = { lost: [], doubled: [], wrong: [], overruled: [] };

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
