import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { signedContent, type Correction, type StoredRecord } from '@social-care-shift/core';
import type { Archive, FiledEvent } from '../rig/archive';
import type { Office, Row } from '../rig/office';
import { describeSigning, thingOf } from './facts';
import type { Claim, Oracle, Shown } from './oracle';
import { summaryInCsv, summaryInFeed, summaryOnPage } from './summaries';

/** What is compared, what it is, and what it must be. */
type Check = [what: string, found: unknown, expected: unknown];

/** Holds the records, exports and printed pages of this moment against the feed and the screens. */
export async function paperFaults(
  oracle: Oracle,
  office: Office,
  archive: Archive,
): Promise<string[]> {
  const feed = (await archive.read()).filter(({ purgedAt }) => !purgedAt);
  const [services, open] = [await office.export('services'), await office.export('open')];
  const billed = feed.filter(({ billable }) => billable);
  const checks: Check[] = [
    [
      'the visits in services.csv',
      new Set(services.map(({ assignment }) => assignment)),
      new Set(billed.map(({ entityId }) => entityId)),
    ],
  ];

  const latest = new Map(
    feed.filter(({ type }) => type === 'assignment').map((event) => [visitOf(event), event]),
  );
  for (const event of feed.filter(({ type }) => type === 'correction')) {
    const { kind, targetId = '', note = '' } = event.data as Correction;
    const visitId = kind === 'assignment' ? targetId : '';
    const visit = thingOf(event.employeeId, 'assignment', visitId);
    const told = latest.get(visit);
    const isDiscarded = told
      ? await isBlankWithoutPlan(told, office)
      : isDiscardedUntold(oracle.claims.get(visit) ?? [], office.visits.has(visitId), archive);
    if (isDiscarded === undefined) continue;
    const isListed = open.some(
      (row) =>
        row.reason === 'correction' && row.assignment === visitId && row.detail?.endsWith(note),
    );
    checks.push([`open has correction ${event.entityId}`, isListed, !isDiscarded]);
  }

  const billedThings = new Set(billed.map(visitOf));
  for (const [thing, event] of latest) {
    const { entityId, employeeId } = event;
    const record = event.data as StoredRecord;
    const rowsIn = (rows: Row[]): Row[] => rows.filter((row) => row.assignment === entityId);
    const stored = (await office.records(entityId)).find((one) => one.employeeId === employeeId);
    // Without a plan, a blank record is no assignment.
    if (stored ?? record.status !== 'planned') checks.push([thing, stored?.payload, record]);
    checks.push(...outcomeChecks(event, rowsIn(open), office));
    if (!record.signature) continue;

    const screen = oracle.shown.get(thing + describeSigning(record.signature));
    checks.push(...signedChecks(event, screen));
    if (!billedThings.has(thing)) {
      const isTold = rowsIn(open).some(({ detail }) => detail?.includes('NOT in services'));
      checks.push([`open says that ${thing} is not billed`, isTold, true]);
      continue;
    }
    const page = await office.page(entityId);
    checks.push(
      [`${thing} in services.csv`, summaryInCsv(rowsIn(services)), screen?.summary],
      [`${thing} in print`, summaryOnPage(page), screen?.summary],
      [`the printed strokes of ${thing}`, page.includes(record.signature.strokesSvg ?? ''), true],
    );
  }
  return checks
    .filter(([, found, expected]) => !isDeepStrictEqual(found, expected))
    .map(([what, ...sides]) => `Wrong: ${what}: ${sides.map(describe).join(' instead of ')}`);
}

function signedChecks(event: FiledEvent, screen: Shown | undefined): Check[] {
  const [thing, record] = [visitOf(event), event.data as StoredRecord];
  const hash = createHash('sha256').update(signedContent(event.entityId, record)).digest('hex');
  return [
    [`${thing} in the feed`, summaryInFeed(record), screen?.summary],
    [`the omissions of ${thing}`, (record.omitted ?? []).map(({ code }) => code), screen?.leftOut],
    [`the hash of ${thing}`, record.signature?.contentHash, hash],
  ];
}

/** What went differently is among the open points, and what was discarded is not. */
function* outcomeChecks(event: FiledEvent, open: Row[], office: Office): Generator<Check> {
  const thing = visitOf(event);
  const { status, client, planned, missed, note, omitted = [] } = event.data as StoredRecord;
  const plan = office.visits.get(event.entityId);
  const lists = (reason: string, detail: string): boolean =>
    open.some((row) => row.reason === reason && row.detail?.includes(detail));

  if (note)
    yield [`open has the note on ${thing}`, lists('note', note) || lists('missed', note), true];
  for (const { code, reason } of omitted) {
    const detail = reason ? `(${code}): ${reason}` : `(${code})`;
    yield [`open has the omission of ${code} in ${thing}`, lists('omitted', detail), true];
  }
  if (!plan && status === 'planned')
    yield [`the open points of discarded ${thing}`, open.filter(isAboutRecord), []];
  else if (!plan) yield [`extra ${thing} is flagged`, event.flags.includes('not_in_plan'), true];
  else if (missed && office.isPlanComplete) {
    const saidOf = [event.employeeId, client?.id, planned?.start, false];
    const now = [plan.ownerEmployeeId, plan.clientId, plan.plannedStart, !!plan.cancelled];
    if (isDeepStrictEqual(saidOf, now)) {
      yield [`open has missed ${thing}`, lists('missed', missed.reason), true];
    }
  }
}

async function isBlankWithoutPlan(
  { entityId, data }: FiledEvent,
  office: Office,
): Promise<boolean> {
  const { status, missed } = data as StoredRecord;
  if (status !== 'planned' || missed) return false;
  const records = await office.records(entityId);
  return records.length === 0 || records.some(({ flags }) => flags.includes('not_in_plan'));
}

/**
 * The feed tells nothing of a visit that was discarded before the gateway knew of it, so only its
 * phone can. Undefined while the gateway may or may not have the discard.
 */
function isDiscardedUntold(
  claims: Claim[],
  isPlanned: boolean,
  archive: Archive,
): boolean | undefined {
  const losses = [...archive.restores, ...archive.purges];
  const undone = claims.findLast(({ name, value }) => name.startsWith('client at') && !value);
  if (!undone || (isPlanned && losses.length === 0)) return false;
  const { phone, memory, at } = undone;
  const isSent = phone.assurances.some((said) => said.memory === memory && said.at > at);
  return isSent && !isPlanned && losses.every((loss) => loss < at) ? true : undefined;
}

function isAboutRecord({ reason }: Row): boolean {
  return reason !== 'conflict';
}

function visitOf({ employeeId, entityId }: FiledEvent): string {
  return thingOf(employeeId, 'assignment', entityId);
}

function describe(value: unknown): string {
  return JSON.stringify(value instanceof Set ? [...value].sort() : value);
}
