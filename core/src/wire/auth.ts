import { z } from 'zod';
import { idSchema, nameSchema } from './primitives';

export const employeeSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  displayName: z.string(),
  personnelNo: z.string(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const credentialsSchema = z.object({
  orgCode: nameSchema,
  username: nameSchema,
  password: nameSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const loginReplySchema = tokensSchema.extend({ employee: employeeSchema });
export type LoginReply = z.infer<typeof loginReplySchema>;
