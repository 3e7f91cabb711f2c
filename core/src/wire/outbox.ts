import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  errorReplySchema,
  idSchema,
  instantSchema,
  nameSchema,
  textSchema,
  uuidSchema,
} from './primitives';
import { assignmentRecordSchema, correctionSchema, timeEntrySchema } from './records';

const revisionSchema = z.int().nonnegative();

/** Which phone sent a state, its place in that phone's order, and what it built on. */
export const originSchema = z.object({
  deviceId: uuidSchema,
  revision: revisionSchema,
  basedOn: z
    .record(uuidSchema, revisionSchema)
    .optional()
    .describe(
      "By deviceId, the newest revision of each other phone that this state's history has.",
    ),
  tookBack: z
    .boolean()
    .optional()
    .describe('In this history, something recorded was removed or replaced.'),
});
export type Origin = z.infer<typeof originSchema>;

const origin = originSchema.shape;

export const assignmentPayloadSchema = assignmentRecordSchema.extend(origin);
export type AssignmentPayload = z.infer<typeof assignmentPayloadSchema>;

/** A payload as the gateway keeps it, and as the office gets it. */
export const storedRecordSchema = assignmentPayloadSchema.extend({
  carer: z.object({ displayName: z.string(), personnelNo: z.string() }),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export const timeEntryPayloadSchema = z.object({ entry: timeEntrySchema, ...origin });
export type TimeEntryPayload = z.infer<typeof timeEntryPayloadSchema>;

export const storedStateSchema = z.object({
  payload: z.union([assignmentPayloadSchema, timeEntryPayloadSchema]).nullable(),
});
export type StoredState = z.infer<typeof storedStateSchema>;

export const taskPayloadSchema = z.object({
  status: z.literal('done'),
  comment: textSchema.optional(),
  title: nameSchema.optional().describe('With it, a task that the plan lacks is accepted.'),
  ...origin,
});
export type TaskPayload = z.infer<typeof taskPayloadSchema>;

export const correctionPayloadSchema = correctionSchema.extend(origin);
export type CorrectionPayload = z.infer<typeof correctionPayloadSchema>;

const envelope = z.object({ id: uuidSchema, entityId: idSchema, createdAt: instantSchema });

/** The body of `POST /outbox`: the complete state of one thing. */
export const snapshotSchema = z.discriminatedUnion('entity', [
  envelope.extend({ entity: z.literal('assignment'), payload: assignmentPayloadSchema }),
  envelope.extend({ entity: z.literal('timeEntry'), payload: timeEntryPayloadSchema }),
  envelope.extend({ entity: z.literal('task'), payload: taskPayloadSchema }),
  envelope.extend({ entity: z.literal('correction'), payload: correctionPayloadSchema }),
]);
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Entity = Snapshot['entity'];

const cursorSchema = z.string().describe("The feed's end, to be shown in X-Feed-Cursor.");

export const acknowledgementSchema = z.object({ id: uuidSchema, cursor: cursorSchema });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const batchSchema = z.object({
  items: z.array(snapshotSchema).max(LIMITS.itemsPerBatch),
});

export const batchReplySchema = z.object({
  results: z
    .array(
      z.object({
        id: z.string().describe("The item's id. Empty if it had none."),
        status: z.int().describe('What POST /outbox would have answered.'),
        error: errorReplySchema.shape.error.optional(),
      }),
    )
    .describe('One for each item, in the order of the request.'),
  cursor: cursorSchema,
});
export type BatchReply = z.infer<typeof batchReplySchema>;
