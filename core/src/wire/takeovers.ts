import { z } from 'zod';
import { assignmentSchema, tourSchema } from './plan';
import { idSchema, instantSchema, uuidSchema } from './primitives';

export const openTourSchema = tourSchema.extend({
  ownerName: z.string(),
  begun: z.boolean().describe('Some of its assignments have been worked on. Those do not move.'),
});
export type OpenTour = z.infer<typeof openTourSchema>;

export const openAssignmentSchema = assignmentSchema
  .omit({ client: true, notes: true, plannedServices: true, record: true })
  .extend({
    ownerName: z.string(),
    tourName: z.string().optional(),
    clientName: z.string(),
    addressText: z.string(),
  });
export type OpenAssignment = z.infer<typeof openAssignmentSchema>;

export const openTakeoversSchema = z.object({
  tours: z.array(openTourSchema),
  assignments: z.array(openAssignmentSchema),
});
export type OpenTakeovers = z.infer<typeof openTakeoversSchema>;

export const takeoverRequestSchema = z.object({
  id: uuidSchema,
  targetType: z.enum(['tour', 'assignment']),
  targetId: idSchema,
  fromEmployeeId: idSchema,
  version: z.int32(),
});
export type TakeoverRequest = z.infer<typeof takeoverRequestSchema>;

export const takeoverSchema = takeoverRequestSchema.omit({ version: true }).extend({
  toEmployeeId: idSchema,
  requestedAt: instantSchema,
  status: z.enum(['pending', 'accepted', 'rejected']),
  reason: z.string().optional(),
});
export type Takeover = z.infer<typeof takeoverSchema>;
