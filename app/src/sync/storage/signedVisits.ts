import {
  hasThing,
  withoutStrokes,
  withStates,
  type AssignmentRecord,
  type Instant,
} from '@social-care-shift/core';
import { mapValues } from '../../utils/tables';
import { originsOf, type Journal } from '../state/journal';
import {
  isSigned,
  isUnanswered,
  isUnderWay,
  keyOf,
  keysOf,
  oldestFirst,
  toOutboxItem,
  type Delivery,
  type OutboxItem,
  type SignedSnapshot,
} from '../state/outbox';
import { withoutThings } from '../state/retention';

// A signed visit's item is written once, under a key of its own. So no tap rewrites a signature, and
// no row grows towards the 2 MB beyond which Android can write it but never read it again.

/** The journal less its signed items. Of those it says how they stand, by item id. */
export interface MainPart extends Journal {
  /** An item that is not listed has not been tried yet. */
  signedItems: Record<string, Delivery | { sentAt: Instant }>;
}

export function splitJournal(journal: Journal): { main: MainPart; signed: SignedSnapshot[] } {
  const [unsent, sent] = [journal.outbox.filter(isSigned), journal.sent.filter(isSigned)];
  const signedItems: MainPart['signedItems'] = {};
  const tried = unsent.filter(({ error, attempts }) => error || attempts > 0);
  for (const { id, entity, entityId, createdAt, payload, ...standing } of [...tried, ...sent]) {
    signedItems[id] = standing;
  }
  const entryItems = journal.outbox.filter((item) => tellsWholeEntry(item, journal));
  const rest = withoutThings(journal, [...unsent, ...entryItems]);
  const main = {
    ...mapRecords(rest, withoutStrokes),
    outbox: journal.outbox.filter((item) => !isSigned(item)),
    sent: journal.sent.filter((item) => !isSigned(item)),
    signedItems,
  };
  return { main, signed: [...unsent, ...sent] };
}

/** Such a time entry is stored in its item alone, since every tap writes a backlog's entries again. */
function tellsWholeEntry(item: OutboxItem, { work, origins }: Journal): boolean {
  return (
    isUnsentClosedEntry(item) &&
    item.payload.entry === work.entries[item.entityId] &&
    item.payload.revision === origins[keyOf(item)]?.revision
  );
}

function isUnsentClosedEntry(item: OutboxItem): item is OutboxItem & { entity: 'timeEntry' } {
  return item.entity === 'timeEntry' && isUnanswered(item) && !isUnderWay(item);
}

/** An unsent signed item overrides what the main part, which is written later, says of its visit. */
export function joinJournal(
  { signedItems, ...main }: MainPart,
  signed: readonly SignedSnapshot[],
): Journal {
  const sent = [...main.sent];
  const unsent: Journal['outbox'] = [];
  for (const item of [...signed].sort(oldestFirst)) {
    const standing = signedItems[item.id];
    if (standing && 'sentAt' in standing) sent.push({ ...item, ...standing });
    else unsent.push({ ...toOutboxItem(item), ...standing });
  }
  const signatures = new Map(
    signed.map(({ payload: { signature } }) => [signature?.id, signature]),
  );
  const { work } = mapRecords(main, (record) => {
    const signature = signatures.get(record.signature?.id);
    return signature ? { ...record, signature } : record;
  });
  const overridden = keysOf(unsent);
  const others = main.outbox.filter((item) => !overridden.has(keyOf(item)));
  const entryItems = others.filter((item) => isUnsentClosedEntry(item) && !hasThing(work, item));
  const states = [...entryItems, ...unsent];
  return {
    ...main,
    work: withStates(work, states),
    origins: { ...main.origins, ...originsOf(states) },
    outbox: [...others, ...unsent].sort(oldestFirst),
    sent,
  };
}

function mapRecords(
  journal: Journal,
  change: (record: AssignmentRecord) => AssignmentRecord,
): Journal {
  return {
    ...journal,
    work: { ...journal.work, records: mapValues(journal.work.records, change) },
  };
}
