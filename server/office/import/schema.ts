import { LIMITS, type Instant } from '@social-care-shift/core';
import {
  catalogueItemSchema,
  nameSchema,
  taskSchema,
  textSchema,
} from '@social-care-shift/core/wire';
import { z } from 'zod';
import { toSignInName } from '../../auth/organisations';
import { newPasswordSchema } from '../../auth/passwords';
import { choice, id, lenient, listOf, optional, quantity, yesOrNo } from './fields';
import { CSV_LISTS, perList, type List } from './listNames';
import { day, instantIn } from './times';

const MAX_THREAD_MEMBERS = 5000;
const MAX_CSV_FILES = 100;
const MAX_FILE_NAME_LENGTH = 500;

const name = lenient(nameSchema);
const text = lenient(textSchema);
const signInName = lenient(nameSchema, toSignInName);

const WITHOUT_TIMES = {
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
  threads: z.object({ id, title: name, memberIds: listOf(id, MAX_THREAD_MEMBERS) }),
};

/** A bare code stands for its usual quantity. */
const plannedService = z.preprocess(
  (value) => (typeof value === 'string' ? { code: value, quantity: null } : value),
  z.object({ code: id, quantity: quantity.nullable() }),
);

const withTimes = (instant: z.ZodType<Instant>) => ({
  assignments: z
    .object({
      id,
      tourId: optional(id),
      clientId: id,
      ownerEmployeeId: optional(id).describe('Without it, the visit is left out or withdrawn.'),
      plannedStart: instant,
      plannedEnd: instant,
      plannedServices: listOf(plannedService, LIMITS.servicesPerAssignment),
      notes: optional(text),
      cancelled: optional(yesOrNo).describe('To cancel, this and the id are enough.'),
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
});

type ItemSchemas = typeof WITHOUT_TIMES & ReturnType<typeof withTimes>;
export type Item<Name extends List> = z.infer<ItemSchemas[Name]> &
  (Name extends 'assignments' ? { ownerEmployeeId: string } : unknown);

export function itemSchemas(timeZone: string): ItemSchemas {
  return { ...WITHOUT_TIMES, ...withTimes(instantIn(timeZone)) };
}

const IN_ANY_ZONE = itemSchemas('UTC');

export function fieldsOf(list: List): Record<'all' | 'needed', string[]> {
  const fields = Object.entries<z.ZodType>(IN_ANY_ZONE[list].shape);
  return {
    all: fields.map(([field]) => field),
    needed: fields.flatMap(([field, schema]) => (schema instanceof z.ZodOptional ? [] : field)),
  };
}

export const cancellationSchema = z.object({ id, cancelled: yesOrNo.refine(Boolean) });

const csvFileSchema = z.object({
  name: z.string().max(MAX_FILE_NAME_LENGTH).describe('Says what it holds, unless `list` does.'),
  list: z.enum(CSV_LISTS).optional(),
  text: z.string(),
});
export type CsvFile = z.infer<typeof csvFileSchema>;
export const csvFilesSchema = listOf(csvFileSchema, MAX_CSV_FILES);

export const planSchema = z.object({
  ...perList((list) => z.array(IN_ANY_ZONE[list]).optional()),
  csv: csvFilesSchema.optional(),
});
