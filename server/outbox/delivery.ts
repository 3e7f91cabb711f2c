import {
  findFaults,
  LIMITS,
  type Entity,
  type Fault,
  type Snapshot,
} from '@social-care-shift/core';
import { idSchema, instantSchema, snapshotSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import { sha256 } from '../hashing';
import { ApiError, faulty } from '../http/apiError';
import { check } from '../http/input';

export type SnapshotOf<Kind> = Extract<Snapshot, { entity: Kind }>;

export interface Sender {
  employeeId: string;
  /** The newest feed cursor that the phone has been given. */
  shownCursor: string;
}

/** A well-formed outbox item. */
export type Arrival<Kind = Entity> = SnapshotOf<Kind> &
  Sender & {
    /** As it came, and not as the schema has cut it. */
    item: unknown;
    fingerprint: string;
    /** The rules that it breaks. They are told only to somebody whose thing it is. */
    faults: Fault[];
  };

const legible = idSchema.catch('');
const labelSchema = z
  .object({ id: legible, entity: legible, entityId: legible, createdAt: instantSchema.catch('') })
  .catch({ id: '', entity: '', entityId: '', createdAt: '' });

/** An item that is not applied, with as much of its envelope as can be read. */
export interface Refused extends Sender, z.infer<typeof labelSchema> {
  item: unknown;
  error: ApiError;
}

export type Delivery = Arrival | Refused;

/** Does all that needs no table, so that it holds up no transaction. */
export function readDelivery(sender: Sender, item: unknown): Delivery {
  const refused = (error: ApiError): Refused => ({
    ...labelSchema.parse(item),
    ...sender,
    item: item ?? null,
    error,
  });
  if (Buffer.byteLength(JSON.stringify(item ?? null)) > LIMITS.outboxBodyBytes) {
    const message = `The item is larger than the limit of ${LIMITS.outboxBodyBytes / 1024} KB.`;
    return refused(new ApiError(413, 'too_large', message));
  }
  const { data: snapshot, details } = check(snapshotSchema, item);
  if (details) return refused(faulty(400, 'invalid_request', details));
  const faults = findFaults(snapshot, { employeeId: sender.employeeId, sha256 });
  return { ...snapshot, ...sender, item, faults, fingerprint: sha256(JSON.stringify(snapshot)) };
}
