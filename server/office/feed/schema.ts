import { idSchema, instantSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import { FLAGS } from '../../outbox/flags';

const MAX_FEED_PAGE = 1000;

export const feedQuerySchema = z.object({
  after: z.string().trim().optional().describe('The cursor of the last reply. Omit it to start.'),
  limit: z.coerce
    .number(`Expected a whole number from 1 to the limit of ${MAX_FEED_PAGE}.`)
    .int()
    .min(1)
    .max(MAX_FEED_PAGE)
    .default(100),
});

const feedEventSchema = z.object({
  cursor: z.string(),
  type: z.enum([
    'assignment',
    'timeEntry',
    'task',
    'correction',
    'takeover',
    'message',
    'refused',
    'conflict',
  ]),
  at: instantSchema.describe('When the gateway received it.'),
  itemId: z
    .string()
    .optional()
    .describe('The id of the outbox item. Absent where only flags changed.'),
  employeeId: idSchema,
  entityId: z.string().describe("The thing's id; for a takeover, that of the tour or assignment."),
  clientId: idSchema.optional(),
  data: z
    .unknown()
    .describe(
      'The outbox payload; the takeover, with the assignmentIds that moved; the message; ' +
        'for a refusal, {error, item}; for a conflict, the overruled {entity, payload}.',
    ),
  flags: z.array(z.enum(FLAGS)),
  billable: z.literal(true).optional().describe("On an assignment's first signed event only."),
});
export type FeedEvent = z.infer<typeof feedEventSchema>;

export const feedPageSchema = z.object({
  events: z.array(feedEventSchema),
  cursor: z.string().describe('The next `after`, also when there were no events.'),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
