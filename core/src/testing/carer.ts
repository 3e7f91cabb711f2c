import { createHash } from 'node:crypto';
import {
  copyOf,
  editRange,
  editTime,
  isViolation,
  nearestTimeOfDay,
  NO_WORK,
  recordOf,
  signAssignment,
  signedContent,
  startAssignment,
  toStrokesSvg,
  type EditTarget,
  type Rule,
  type ServiceCatalogItem,
  type Signing,
  type Stamp,
  type Work,
} from '..';

export const WASH: ServiceCatalogItem = {
  code: 'LK2',
  label: 'Wash',
  unit: 'flat',
  maxQuantity: 1,
};
export const INSULIN: ServiceCatalogItem = {
  code: '032301',
  label: 'Insulin',
  unit: 'count',
  maxQuantity: 3,
};
export const COMPANY: ServiceCatalogItem = {
  code: 'LK31',
  label: 'Company',
  unit: 'minutes',
  maxQuantity: 60,
};

export const SIGNING: Signing = {
  status: 'signed',
  signerName: 'Gisela Muster',
  signerRole: 'client',
  strokesSvg: toStrokesSvg({ width: 600, height: 300 }, 'M10 10l50 40'),
};

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

export const planFor = (id: string) => ({
  id,
  client: { id: 'c-1', displayName: 'Gisela Muster' },
  date: '2027-01-06',
  plannedStart: instant('07:20'),
  plannedEnd: instant('07:50'),
  plannedServices: [
    { code: WASH.code, quantity: 1 },
    { code: INSULIN.code, quantity: 2 },
  ],
});

/** A time of day means 6 January 2027. Without an offset it is Berlin time, as tests run in. */
export const millis = (time: string) =>
  Date.parse(time.includes('T') ? time : `2027-01-06T${time}`);
export const instant = (time: string) => new Date(millis(time)).toISOString();

export const CATALOGUE = [WASH, INSULIN, COMPANY];

export const start = (id: string) => startAssignment(id, copyOf(planFor(id), CATALOGUE));

export function sign(id: string, signing = SIGNING): Rule {
  return (work, stamp) =>
    signAssignment(id, signing, sha256(signedContent(id, recordOf(work, id))))(work, stamp);
}

/** Edits as the time picker does: it knows the time of day alone. */
export function pick(target: EditTarget, timeOfDay: string): Rule {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const localMinutes = (at: number) => new Date(at).getHours() * 60 + new Date(at).getMinutes();
  return (work, stamp) => {
    const around = editRange(work, target, stamp.now)?.captured ?? stamp.now;
    const picked = nearestTimeOfDay(hours! * 60 + minutes!, around, localMinutes);
    return editTime(target, picked)(work, stamp);
  };
}

export class Carer {
  work: Work = NO_WORK;
  now = millis('06:00');
  private ids = 0;

  get stamp(): Stamp {
    const newId = () => `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`;
    return { now: this.now, employeeId: 'e-1', deviceTz: 'Europe/Berlin', newId };
  }

  /** Sets the clock and does things that are expected to be allowed. */
  at(time: string, ...rules: Rule[]): this {
    this.now = millis(time);
    for (const rule of rules) {
      const violation = this.tries(rule);
      if (violation) throw new Error(`Refused at ${time}: ${violation}`);
    }
    return this;
  }

  tries(rule: Rule) {
    const outcome = rule(this.work, this.stamp);
    if (isViolation(outcome)) return outcome.violation;
    this.work = outcome;
    return undefined;
  }

  record(id: string) {
    return recordOf(this.work, id);
  }

  entries(kind: string) {
    return Object.values(this.work.entries).filter((entry) => entry.kind === kind);
  }

  edge(kind: string, edge: 'start' | 'end', index = 0): EditTarget {
    return { entity: 'timeEntry', entityId: this.entries(kind)[index]!.id, edge };
  }
}
