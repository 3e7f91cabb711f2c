import { compareText, lookUp } from '@social-care-shift/core';
import { recordIn, type AssignmentHeading, type Journal } from '../state/journal';
import { isAbout, isSigned, isUnanswered, type Rejection, type SignedItem } from '../state/outbox';
import { withoutRecords } from '../state/retention';

// A signed assignment is written once, under a key of its own. So no tap rewrites a signature, and
// no row grows towards the 2 MB beyond which Android can write it but never read it again.

export interface Seal {
  item: SignedItem;
  heading: AssignmentHeading;
}

/** The journal less its signed, unsent assignments. Of those it keeps the refusals, by item id. */
export interface MainPart extends Journal {
  sealRefusals: Record<string, Rejection | undefined>;
}

export function splitJournal(journal: Journal): { main: MainPart; seals: Seal[] } {
  const signed = journal.outbox.filter(isSigned);
  const refused = signed.filter((item) => !isUnanswered(item));
  const main = {
    ...withoutRecords(journal, new Set(signed.map(({ entityId }) => entityId))),
    outbox: journal.outbox.filter((item) => !isSigned(item)),
    sealRefusals: Object.fromEntries(refused.map(({ id, error }) => [id, error])),
  };
  const seals = signed.flatMap((item) => {
    const heading = lookUp(journal.headings, item.entityId);
    return heading ? [{ item, heading }] : [];
  });
  return { main, seals };
}

/** A seal overrides what the main part says of its assignment, short of that being transmitted. */
export function joinJournal({ sealRefusals, ...main }: MainPart, stored: Seal[]): Journal {
  const seals = stored.filter(({ heading }) => !lookUp(main.headings, heading.id)?.transmitted);
  const records = { ...main.work.records };
  const headings = { ...main.headings };
  const outbox = main.outbox.filter(
    (item) => !seals.some(({ heading }) => isAbout(item, 'assignment', heading.id)),
  );
  for (const { item, heading } of seals) {
    const error = sealRefusals[item.id];
    records[heading.id] = recordIn(item.payload);
    headings[heading.id] = heading;
    outbox.push({ ...item, attempts: 0, state: error ? 'rejected' : 'pending', error });
  }
  outbox.sort((a, b) => compareText(a.createdAt, b.createdAt));
  return { ...main, work: { ...main.work, records }, headings, outbox };
}
