import { z } from 'zod';
import { errorReplySchema, idSchema, instantSchema, textSchema } from './primitives';

export const chatMessageSchema = z.object({
  id: z.string(),
  threadId: idSchema,
  clientId: idSchema.describe('Chosen by the sender, so that sending twice stores one message.'),
  from: z.object({ id: z.string(), displayName: z.string() }),
  text: z.string(),
  sentAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatThreadSchema = z.object({
  id: idSchema,
  title: z.string(),
  unread: z.int(),
  lastMessage: chatMessageSchema.optional(),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

export const messageTextSchema = textSchema.trim().min(1);

export const appFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('send'),
    threadId: idSchema,
    text: messageTextSchema,
    clientId: idSchema,
  }),
  z.object({ type: z.literal('read'), threadId: idSchema, messageId: idSchema.optional() }),
  z.object({ type: z.literal('ping') }),
]);
export type AppFrame = z.infer<typeof appFrameSchema>;

export const gatewayFrameSchema = z.discriminatedUnion('type', [
  chatMessageSchema.extend({ type: z.literal('message') }),
  z.object({ type: z.literal('unread'), threadId: idSchema, count: z.int() }),
  errorReplySchema.extend({ type: z.literal('error'), clientId: idSchema.optional() }),
  z.object({ type: z.enum(['plan', 'threads', 'pong']) }),
]);
export type GatewayFrame = z.infer<typeof gatewayFrameSchema>;
