import { z } from 'zod';
import { LIMITS } from '../limits';
import { ACTIVITY_TYPES, SIGNER_ROLES } from '../vocabulary';
import {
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

export const serviceRecordSchema = z.object({
  id: uuidSchema,
  assignmentId: idSchema,
  code: idSchema,
  quantity: quantitySchema,
  planned: z.boolean(),
  performedAt: instantSchema,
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

/** All that one carer recorded for one assignment. */
export const assignmentRecordSchema = z.object({
  status: z.enum(['planned', 'in_progress', 'paused', 'ended', 'signed']),
  actualStart: instantSchema.optional(),
  actualEnd: instantSchema.optional(),
  timeEntries: z.array(timeEntrySchema).max(LIMITS.timeEntriesPerAssignment),
  services: z.array(serviceRecordSchema).max(LIMITS.servicesPerAssignment),
  signature: signatureSchema.optional(),
  note: textSchema.optional(),
});
export type AssignmentRecord = z.infer<typeof assignmentRecordSchema>;
