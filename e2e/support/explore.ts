/** An app, as far as finding one's way through it goes. Controls are known by their names. */
export interface Explorable {
  controls(): string[];
  tap(control: string, isNew: boolean): Promise<void>;
  restart(): Promise<void>;
}

/** The taps from a restart to some view of the app. */
interface Way {
  whole: string[];
  /** Without the detours that led back to the same controls. Seldom, one of those mattered. */
  short: string[];
}

/**
 * Takes the main way, then taps every control that has come into view, and those which that brings
 * into view, until none is left. Resolves to all that were tapped.
 */
export async function explore(app: Explorable, mainWay: string[]): Promise<string[]> {
  const tapped = new Set<string>();
  const waiting = new Map<string, Way>();
  const shortWays = new Map<string, string[]>();
  const reopened = new Set<string>();
  let way: Way = { whole: [], short: [] };

  function arriveBy({ whole, short }: Way): void {
    const view = app.controls().join();
    const known = shortWays.get(view);
    way = { whole, short: known && known.length < short.length ? known : short };
    shortWays.set(view, way.short);
    for (const control of app.controls()) {
      const isNearer = way.short.length < (waiting.get(control)?.short.length ?? Infinity);
      if (isNearer && !tapped.has(control)) waiting.set(control, way);
    }
  }

  async function tap(controls: string[]): Promise<void> {
    for (const control of controls) {
      if (!app.controls().includes(control)) return;
      await app.tap(control, !tapped.has(control));
      tapped.add(control);
      waiting.delete(control);
      arriveBy({ whole: [...way.whole, control], short: [...way.short, control] });
    }
  }

  async function reach(control: string, { short, whole }: Way): Promise<void> {
    for (const taps of [short, whole]) {
      await app.restart();
      arriveBy({ whole: [], short: [] });
      await tap(taps);
      if (app.controls().includes(control)) return;
    }
    throw new Error(`Lost the way to "${control}": ${whole.join(', ')}`);
  }

  /** One tap that opens a sheet or screen again, for a control that is left there. */
  function opener(): string | undefined {
    for (const [control, { short }] of [...waiting].reverse()) {
      const last = short.at(-1) ?? '';
      if (reopened.has(control) || !app.controls().includes(last)) continue;
      reopened.add(control);
      return last;
    }
  }

  arriveBy(way);
  await tap(mainWay);
  for (const [control] of waiting) {
    for (let there; (there = waiting.get(control));) {
      // From the end, since Back and Close come first.
      const near = app.controls().findLast((one) => waiting.has(one)) ?? opener();
      await (near ? tap([near]) : reach(control, there));
    }
  }
  return [...tapped];
}
