import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  isSameClient,
  lookUp,
  type Assignment,
  type Client,
  type RecordCopy,
  type RecordedClient,
} from '@social-care-shift/core';
import type { KeptVisit, PlanCache } from './plan.slice';

export const assignmentsById = weakMapMemoize(
  (days: PlanCache['days']): ReadonlyMap<string, Assignment> =>
    new Map(Object.values(days).flatMap((day) => day.assignments.map((one) => [one.id, one]))),
);

export const clientsById = weakMapMemoize(
  (days: PlanCache['days'], kept: PlanCache['kept']): ReadonlyMap<string, Client> => {
    const visits = [...Object.values(kept), ...assignmentsById(days).values()];
    return new Map(visits.flatMap(({ client }) => (client ? [[client.id, client]] : [])));
  },
);

/** An entry for another day or client describes another visit. */
export function describesVisit(
  entry: Assignment | undefined,
  { client, planned }: RecordCopy,
): boolean {
  return !!entry && entry.date === planned?.date && isSameClient(entry.client, client);
}

type Briefing = Pick<KeptVisit, 'client' | 'notes' | 'tourId'>;

/** Address and notes for a visit to this client. An entry that is about another one gives none. */
export function briefingFor(
  { days, kept }: Pick<PlanCache, 'days' | 'kept'>,
  id: string,
  client: RecordedClient,
  entry = assignmentsById(days).get(id),
): Briefing {
  const former = lookUp(kept, id);
  const isTheirs = (source?: Briefing): boolean =>
    !!source?.client && isSameClient(source.client, client);
  const own = [assignmentsById(days).get(id), former, entry].find(isTheirs);
  return {
    client: clientsById(days, kept).get(client.id ?? '') ?? own?.client,
    notes: own?.notes,
    tourId: (former ?? entry)?.tourId,
  };
}
