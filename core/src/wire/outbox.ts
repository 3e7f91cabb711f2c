import { z } from 'zod';
import { idSchema, instantSchema, textSchema, uuidSchema } from './primitives';
import { assignmentRecordSchema, timeEntrySchema } from './records';

const origin = { deviceId: uuidSchema, revision: z.int().nonnegative() };

export const assignmentPayloadSchema = assignmentRecordSchema.extend(origin);
export type AssignmentPayload = z.infer<typeof assignmentPayloadSchema>;

export const timeEntryPayloadSchema = z.object({ entry: timeEntrySchema, ...origin });
export type TimeEntryPayload = z.infer<typeof timeEntryPayloadSchema>;

export const taskPayloadSchema = z.object({
  status: z.literal('done'),
  comment: textSchema.optional(),
  ...origin,
});
export type TaskPayload = z.infer<typeof taskPayloadSchema>;

const envelope = z.object({ id: uuidSchema, entityId: idSchema, createdAt: instantSchema });

/** The body of `POST /outbox`: the complete state of one thing. */
export const snapshotSchema = z.discriminatedUnion('entity', [
  envelope.extend({ entity: z.literal('assignment'), payload: assignmentPayloadSchema }),
  envelope.extend({ entity: z.literal('timeEntry'), payload: timeEntryPayloadSchema }),
  envelope.extend({ entity: z.literal('task'), payload: taskPayloadSchema }),
]);
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Entity = Snapshot['entity'];

export const acknowledgementSchema = z.object({ id: uuidSchema });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
