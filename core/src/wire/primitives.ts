import { z } from 'zod';
import { LIMITS } from '../limits';

/** An id that the back office chose. */
export const idSchema = z.string().min(1).max(LIMITS.idLength);
export const uuidSchema = z.guid();
export const nameSchema = z.string().max(LIMITS.nameLength);
export const textSchema = z.string().max(LIMITS.textLength);
export const quantitySchema = z.number().positive().max(LIMITS.quantity);

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();
export type Day = string;

const IN_UTC_MILLIS = /:\d\d\.\d{3}Z$/;

/** Accepts any offset and yields UTC with milliseconds, so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (IN_UTC_MILLIS.test(text) ? text : new Date(text).toISOString()));
export type Instant = string;

export const detailSchema = z.object({
  path: z.string(),
  id: z.string().optional().describe('In an import, the id of the item.'),
  message: z.string(),
});

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.array(detailSchema).optional(),
    kept: z.boolean().optional().describe('The office has a copy of the refused outbox item.'),
  }),
  cursor: z.string().optional().describe("With a kept outbox item: the feed's end."),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
