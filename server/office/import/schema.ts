import { LIMITS } from '@social-care-shift/core';
import {
  catalogueItemSchema,
  nameSchema,
  taskSchema,
  textSchema,
} from '@social-care-shift/core/wire';
import { z } from 'zod';
import { toSignInName } from '../../auth/organisations';
import { newPasswordSchema } from '../../auth/passwords';
import { choice, day, id, instant, lenient, listOf, optional, quantity, yesOrNo } from './fields';

const MAX_THREAD_MEMBERS = 5000;

const name = lenient(nameSchema);
const text = lenient(textSchema);
const signInName = lenient(nameSchema, toSignInName);

export const ITEM_SCHEMAS = {
  employees: z.object({
    id,
    displayName: name,
    personnelNo: name,
    username: signInName,
    email: optional(signInName),
    password: optional(newPasswordSchema).describe('If left out, the password stays as it is.'),
    team: optional(choice(nameSchema)).describe('Carers take over within their team.'),
    active: optional(yesOrNo).describe('If left out, it stays as it is, and starts as true.'),
  }),
  clients: z.object({ id, displayName: name, addressText: text, careNotes: optional(text) }),
  catalogue: z.object({
    code: id,
    label: name,
    unit: choice(catalogueItemSchema.shape.unit),
    maxQuantity: quantity,
    active: optional(yesOrNo),
  }),
  tours: z.object({
    id,
    date: day,
    name,
    ownerEmployeeId: id,
    reassign: optional(yesOrNo).describe('Sets the owner even after a takeover.'),
  }),
  assignments: z
    .object({
      id,
      tourId: optional(id),
      clientId: id,
      ownerEmployeeId: id,
      plannedStart: instant,
      plannedEnd: instant,
      plannedServices: listOf(z.object({ code: id, quantity }), LIMITS.servicesPerAssignment),
      notes: optional(text),
      cancelled: optional(yesOrNo),
      reassign: optional(yesOrNo).describe('Sets the owner and the tour even after a takeover.'),
    })
    .refine(({ plannedStart, plannedEnd }) => plannedEnd > plannedStart, {
      path: ['plannedEnd'],
      error: 'The end must be after the start.',
    }),
  tasks: z.object({
    id,
    employeeId: id,
    title: name,
    body: optional(text),
    dueAt: optional(instant),
    priority: optional(choice(taskSchema.shape.priority)),
  }),
  threads: z.object({ id, title: name, memberIds: listOf(id, MAX_THREAD_MEMBERS) }),
};

export type List = keyof typeof ITEM_SCHEMAS;
export type Item<Name extends List> = z.infer<(typeof ITEM_SCHEMAS)[Name]>;
const LISTS = Object.keys(ITEM_SCHEMAS) as List[];

export function perList<Value>(valueFor: (list: List) => Value): Record<List, Value> {
  return Object.fromEntries(LISTS.map((list) => [list, valueFor(list)])) as Record<List, Value>;
}

export const planSchema = z.object(perList((list) => z.array(ITEM_SCHEMAS[list]).optional()));

const tallySchema = z.object({ created: z.int(), changed: z.int(), unchanged: z.int() });
export type Tally = z.infer<typeof tallySchema>;

export const importReplySchema = z.object(perList(() => tallySchema));
export type ImportReply = z.infer<typeof importReplySchema>;
