import { idSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
export const emptyReplySchema = z.object({});

/** For a route whose schema only describes the body, because the handler checks it itself. */
export function validatedByHandler(): () => true {
  return () => true;
}
