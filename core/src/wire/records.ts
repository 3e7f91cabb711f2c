import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  ACTIVITY_TYPES,
  MISSED_REASONS,
  OMISSION_REASONS,
  SIGNER_ROLES,
  UNITS,
} from '../vocabulary';
import {
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  quantitySchema,
  textSchema,
  uuidSchema,
} from './primitives';

export const timeEntrySchema = z.object({
  id: uuidSchema,
  employeeId: idSchema,
  kind: z.enum(['shift', 'break', 'activity', 'assignment']),
  activityType: z.enum(ACTIVITY_TYPES).optional(),
  assignmentId: idSchema.optional(),
  start: instantSchema,
  end: instantSchema.optional(),
  deviceTz: nameSchema,
  edited: z.boolean().optional(),
  capturedStart: instantSchema.optional().describe('What the clock said, if the start was edited.'),
  capturedEnd: instantSchema.optional().describe('What the clock said, if the end was edited.'),
  clockAdjusted: z.boolean().optional(),
  note: textSchema.optional(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

/** Absent only where neither the phone nor the catalogue knew the code. */
const wording = { label: nameSchema.optional(), unit: z.enum(UNITS).optional() };

export const plannedServiceSchema = z.object({
  code: idSchema,
  quantity: quantitySchema,
  ...wording,
});
export type PlannedService = z.infer<typeof plannedServiceSchema>;

export const serviceRecordSchema = z.object({
  id: uuidSchema,
  assignmentId: idSchema,
  code: idSchema,
  quantity: quantitySchema,
  planned: z.boolean(),
  performedAt: instantSchema,
  ...wording,
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

export const signatureSchema = z.object({
  id: uuidSchema,
  assignmentId: idSchema,
  signerName: nameSchema,
  signerRole: z.enum(SIGNER_ROLES),
  status: z.enum(['signed', 'refused', 'unable']),
  strokesSvg: z.string().max(LIMITS.strokesSvgLength).optional(),
  signedAt: instantSchema,
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
});
export type Signature = z.infer<typeof signatureSchema>;

/** All that one carer recorded for one assignment, with its own copy of what the screen showed. */
export const assignmentRecordSchema = z.object({
  status: z.enum(['planned', 'in_progress', 'paused', 'ended', 'signed']),
  actualStart: instantSchema.optional(),
  actualEnd: instantSchema.optional(),
  timeEntries: z.array(timeEntrySchema).max(LIMITS.timeEntriesPerAssignment),
  services: z.array(serviceRecordSchema).max(LIMITS.servicesPerAssignment),
  signature: signatureSchema.optional(),
  note: textSchema.optional(),
  client: z
    .object({ id: idSchema.optional(), displayName: nameSchema })
    .optional()
    .describe('Fixed at Start. A client whose name the carer typed has no id.'),
  planned: z
    .object({
      date: daySchema,
      start: instantSchema,
      end: instantSchema,
      services: z.array(plannedServiceSchema).max(LIMITS.servicesPerAssignment),
    })
    .optional()
    .describe('Follows the plan until End. An extra visit has none.'),
  omitted: z
    .array(z.object({ code: idSchema, reason: z.enum(OMISSION_REASONS).optional() }))
    .max(LIMITS.servicesPerAssignment)
    .optional()
    .describe('The planned services that End left out. Resume keeps those with a reason.'),
  missed: z
    .object({ reason: z.enum(MISSED_REASONS), at: instantSchema })
    .optional()
    .describe('The visit did not take place. Its status stays planned.'),
});
export type AssignmentRecord = z.infer<typeof assignmentRecordSchema>;

/** What a carer asks the office to put right. It changes no recorded time and no hash. */
export const correctionSchema = z.object({
  kind: timeEntrySchema.shape.kind,
  targetId: idSchema.optional().describe('The entry or assignment. Absent if never recorded.'),
  date: daySchema.describe('The work day.'),
  start: instantSchema.optional(),
  end: instantSchema.optional(),
  note: textSchema.optional(),
  askedAt: instantSchema,
});
export type Correction = z.infer<typeof correctionSchema>;
