import {
  changedThings,
  lookUp,
  NO_WORK,
  withCopy,
  withStates,
  type AssignmentRecord,
  type Instant,
  type Snapshot,
  type VisitPlan,
} from '@social-care-shift/core';
import type { PlanCache } from '../../store/plan.slice';
import { mapValues } from '../../utils/tables';
import { originsOf, type Journal } from '../state/journal';
import {
  keyOf,
  oldestFirst,
  snapshotIn,
  toOutboxItem,
  type OutboxItem,
  type Rejection,
  type SignedSnapshot,
} from '../state/outbox';
import type { SignedKey } from './journal.storage';
import type { MainPart } from './signedVisits';

// Converts what the first release stored, in memory. The next save writes it: each signed item over
// its own key, then the main key, and only then do the shelves go. Every step of that can be opened.

/** What format 1 kept of the plan beside a record: as at the first Start, even an undone one. */
interface Heading extends Omit<VisitPlan, 'client'> {
  id: string;
  clientName: string;
  transmitted?: true;
}

export interface Format1Main extends Omit<Journal, 'origins' | 'sent' | 'cursor'> {
  headings: Record<string, Heading>;
  doneTasks: Record<string, { title: string; comment?: string; sentAt?: Instant }>;
  /** The refusals of signed items, by the id that their key ends in. */
  sealRefusals: Record<string, Rejection | undefined>;
  /** The ids of items that still lie on a shelf but no longer count. */
  unshelved?: string[];
}

export interface StoredSigned {
  item: SignedSnapshot;
  /** In format 1 only. */
  heading?: Heading;
}

/** Finished, unsent time entries, which format 1 kept under keys of their own. */
export interface Shelf {
  items: Snapshot[];
}

export class Format1Converter {
  constructor(
    private readonly plan: PlanCache,
    private readonly newId: () => string,
  ) {}

  signed(key: string, { item, heading }: StoredSigned): SignedKey {
    if (!heading) return { key, item };
    return { key, item: this.item(snapshotIn(item), heading), isOutdated: true };
  }

  main(old: Format1Main, signedKeys: readonly SignedKey[], shelves: readonly Shelf[]): MainPart {
    const { headings, doneTasks, sealRefusals, unshelved, ...same } = old;
    const work = {
      ...old.work,
      records: mapValues(old.work.records, (record, id) =>
        this.record(record, lookUp(headings, id)),
      ),
      doneTasks: Object.fromEntries(
        Object.entries(doneTasks).map(([id, { title, comment }]) => [
          id,
          { status: 'done' as const, title, comment },
        ]),
      ),
    };
    const outbox = old.outbox.map((item): OutboxItem => {
      if (item.entity === 'assignment') return this.item(item, lookUp(headings, item.entityId));
      if (item.entity !== 'task') return item;
      const title = lookUp(doneTasks, item.entityId)?.title;
      return { ...item, id: this.newId(), payload: { ...item.payload, title } };
    });
    // Format 1 noted no origins, but none of its states is older than what this phone has sent.
    const latest = { deviceId: old.deviceId, revision: old.revision };
    const accepted = changedThings(NO_WORK, work)
      .filter(({ entity, entityId }) => entity !== 'assignment' || !wasDismissed(old, entityId))
      .map((thing) => [keyOf(thing), latest] as const);
    const origins = { ...Object.fromEntries(accepted), ...originsOf(outbox) };
    const signedItems = standingOfSigned(old, signedKeys);
    return withShelved(
      { ...same, work, origins, outbox, sent: [], signedItems },
      shelves,
      unshelved,
    );
  }

  /** The gateway may have the item already, so other content needs another id. */
  private item<Item extends SignedSnapshot>(item: Item, heading: Heading | undefined): Item {
    const payload = this.record(item.payload, heading);
    return payload === item.payload ? item : { ...item, id: this.newId(), payload };
  }

  /** The copy is what format 1's screens showed: the cached plan, and failing that the heading. */
  private record<Kept extends AssignmentRecord>(record: Kept, heading: Heading | undefined): Kept {
    if (!heading) return record;
    const cached = Object.values(this.plan.days)
      .flatMap((day) => day.assignments)
      .find(({ id }) => id === heading.id);
    const shown = cached ?? { ...heading, client: { displayName: heading.clientName } };
    return withCopy(record, shown, this.plan.catalogue);
  }
}

function wasDismissed({ work, headings }: Format1Main, id: string): boolean {
  return lookUp(work.records, id)?.status === 'signed' && !lookUp(headings, id)?.transmitted;
}

function standingOfSigned(
  old: Format1Main,
  signedKeys: readonly SignedKey[],
): MainPart['signedItems'] {
  const standing: MainPart['signedItems'] = {};
  for (const { key, item } of signedKeys) {
    const error = old.sealRefusals[key.slice(key.lastIndexOf('/') + 1)];
    if (error) standing[item.id] = { attempts: 0, state: 'rejected', error };
    if (lookUp(old.headings, item.entityId)?.transmitted) {
      standing[item.id] = { sentAt: old.lastSyncAt ?? item.createdAt };
    }
  }
  return standing;
}

/** What the main part says of an entry overrides the shelves. */
export function withShelved(
  main: MainPart,
  shelves: readonly Shelf[],
  outdatedIds?: string[],
): MainPart {
  const outdated = new Set(outdatedIds);
  const newest = new Map(
    shelves
      .flatMap(({ items }) => items)
      .filter(({ id, entityId }) => !outdated.has(id) && !main.work.entries[entityId])
      .sort((a, b) => a.payload.revision - b.payload.revision)
      .map((item) => [item.entityId, toOutboxItem(item)]),
  );
  const items = [...newest.values()];
  return {
    ...main,
    work: withStates(main.work, items),
    origins: { ...main.origins, ...originsOf(items) },
    outbox: [...main.outbox, ...items].sort(oldestFirst),
  };
}
