import type { Entity, Origin, Snapshot } from './wire';
import { lookUp, type Work } from './work';

interface Kind {
  /** Where `Work` keeps things of this kind, by id. */
  table: keyof Work;
  /** The payload's field for the state. Without one, the state's fields are the payload's. */
  field?: string;
}

/** A line here is all that a phone needs to queue, store, send and restore a kind. */
const OUTBOX_KINDS: Record<Entity, Kind> = {
  assignment: { table: 'records' },
  timeEntry: { table: 'entries', field: 'entry' },
  task: { table: 'doneTasks' },
  correction: { table: 'corrections' },
};

const ENTITIES = Object.keys(OUTBOX_KINDS) as Entity[];

/** What an outbox item is about. */
export type Thing = Pick<Snapshot, 'entity' | 'entityId'>;
export type ThingState = Thing & Pick<Snapshot, 'payload'>;

export function originIn({ deviceId, revision, basedOn, tookBack }: Origin): Origin {
  return { deviceId, revision, ...(basedOn && { basedOn }), ...(tookBack && { tookBack }) };
}

export function withoutOrigin<Payload extends Origin>(
  payload: Payload,
): Omit<Payload, keyof Origin> {
  const { deviceId, revision, basedOn, tookBack, ...state } = payload;
  return state;
}

export function hasThing(work: Work, { entity, entityId }: Thing): boolean {
  return Object.hasOwn(tableOf(work, entity), entityId);
}

/** The payload that tells of a thing which `work` has. */
export function payloadOf(work: Work, thing: Thing, origin: Origin): Snapshot['payload'] {
  const { field } = OUTBOX_KINDS[thing.entity];
  const state = lookUp(tableOf(work, thing.entity), thing.entityId);
  return { ...(field ? { [field]: state } : state), ...origin } as Snapshot['payload'];
}

export function changedThings(before: Work, after: Work): Thing[] {
  const touched = ENTITIES.filter((entity) => tableOf(after, entity) !== tableOf(before, entity));
  return touched.flatMap((entity) =>
    Object.entries(tableOf(after, entity))
      .filter(([id, state]) => state !== lookUp(tableOf(before, entity), id))
      .map(([entityId]) => ({ entity, entityId })),
  );
}

export function withStates(work: Work, states: readonly ThingState[]): Work {
  return ENTITIES.reduce((result, entity) => {
    const { table, field } = OUTBOX_KINDS[entity];
    const rows = states
      .filter((state) => state.entity === entity)
      .map(({ entityId, payload }): [string, unknown] => {
        const content: Record<string, unknown> = withoutOrigin(payload);
        return [entityId, field ? content[field] : content];
      });
    if (rows.length === 0) return result;
    return { ...result, [table]: { ...tableOf(work, entity), ...Object.fromEntries(rows) } };
  }, work);
}

/** Like a rule, it keeps the identity of every part that it leaves unchanged. */
export function keepThings(work: Work, keep: (thing: Thing) => boolean): Work {
  return ENTITIES.reduce((result, entity) => {
    const rows = Object.entries(tableOf(work, entity));
    const kept = rows.filter(([entityId]) => keep({ entity, entityId }));
    if (kept.length === rows.length) return result;
    return { ...result, [OUTBOX_KINDS[entity].table]: Object.fromEntries(kept) };
  }, work);
}

function tableOf(work: Work, entity: Entity): Record<string, object> {
  return (work[OUTBOX_KINDS[entity].table] ?? {}) as Record<string, object>;
}
