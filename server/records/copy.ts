import {
  copyOf,
  followingPlan,
  isSameClient,
  withCopy,
  withGivenCopy,
  worded,
  type AssignmentPayload,
  type AssignmentRecord,
  type ServiceCatalogItem,
  type VisitPlan,
} from '@social-care-shift/core';

/**
 * Adds to a payload what it lacks of its copy. One that has none at all keeps the copy of the
 * `earlier` state, as a phone would have: the client from Start, and the rest from End.
 */
export function completeCopy(
  payload: AssignmentPayload,
  earlier: AssignmentRecord | undefined,
  plan: VisitPlan | undefined,
  catalogue: ServiceCatalogItem[],
): AssignmentPayload {
  if (payload.status === 'planned') {
    const lacksCopy = payload.missed && !payload.client;
    return lacksCopy && plan ? { ...payload, ...copyOf(plan, catalogue) } : payload;
  }
  const begun = earlier?.status === 'planned' ? undefined : earlier;
  const followed = begun && plan ? followingPlan(begun, plan, catalogue) : begun;
  const source = payload.client ? payload : followed;
  if (!source?.client) {
    if (plan) return withCopy(payload, plan, catalogue);
    // The assignment is purged, so only the catalogue can add anything.
    return { ...payload, services: payload.services.map((each) => worded(each, catalogue)) };
  }

  const { client, planned } = source;
  const id = plan && isSameClient(client, plan.client) ? plan.client.id : client.id;
  const known = [...source.services, ...(planned?.services ?? []), ...catalogue];
  return withGivenCopy(payload, { client: { ...client, id }, planned }, known);
}
