import { z } from 'zod';
import { UNITS } from '../vocabulary';
import { assignmentPayloadSchema, originSchema } from './outbox';
import { daySchema, idSchema, instantSchema, quantitySchema } from './primitives';
import { plannedServiceSchema, timeEntrySchema } from './records';

export const clientSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  addressText: z.string(),
  careNotes: z.string(),
});
export type Client = z.infer<typeof clientSchema>;

export const catalogueItemSchema = z.object({
  code: idSchema,
  label: z.string(),
  unit: z.enum(UNITS),
  maxQuantity: quantitySchema,
});
export type ServiceCatalogItem = z.infer<typeof catalogueItemSchema>;

export const tourSchema = z.object({
  id: idSchema,
  date: daySchema,
  ownerEmployeeId: idSchema,
  name: z.string(),
  assignmentIds: z.array(idSchema),
  version: z.int(),
});
export type Tour = z.infer<typeof tourSchema>;

export const assignmentSchema = z.object({
  id: idSchema,
  tourId: idSchema.optional(),
  clientId: idSchema,
  ownerEmployeeId: idSchema,
  date: daySchema.describe("Its tour's date, or else the date of plannedStart at the provider."),
  plannedStart: instantSchema,
  plannedEnd: instantSchema,
  status: z.enum(['planned', 'in_progress', 'paused', 'ended', 'signed', 'transmitted']),
  actualStart: instantSchema.optional(),
  actualEnd: instantSchema.optional(),
  version: z.int(),
  client: clientSchema,
  notes: z.string().optional(),
  plannedServices: z.array(plannedServiceSchema),
  record: assignmentPayloadSchema.optional().describe("The caller's last payload, less strokes."),
});
export type Assignment = z.infer<typeof assignmentSchema>;
export type AssignmentStatus = Assignment['status'];

/** Why a visit that was the caller's on a day no longer is. */
export const withdrawalSchema = z.object({
  id: idSchema,
  reason: z.enum(['cancelled', 'moved', 'reassigned', 'taken_over']),
  date: daySchema.optional().describe('The day to which it was moved.'),
  ownerName: z.string().optional().describe('Who took it over.'),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export const dayPlanSchema = z.object({
  date: daySchema,
  tours: z.array(tourSchema),
  assignments: z.array(assignmentSchema),
  timeEntries: z.array(timeEntrySchema),
  cancelledAssignmentIds: z
    .array(idSchema)
    .describe(
      'Assignments of earlier days that the caller left unsigned and the office cancelled.',
    ),
  timeEntryOrigins: z.record(z.string(), originSchema).optional().describe("By the entry's id."),
  withdrawals: z.array(withdrawalSchema).optional(),
  unlistedRecords: z
    .array(z.object({ id: idSchema, record: assignmentPayloadSchema }))
    .optional()
    .describe("The caller's records of visits that are not listed: cancelled, discarded or moved."),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

export const taskSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  title: z.string(),
  body: z.string(),
  dueAt: instantSchema.optional(),
  priority: z.enum(['low', 'normal', 'high']),
  status: z.enum(['open', 'done']),
  comment: z.string().optional(),
});
export type Task = z.infer<typeof taskSchema>;
