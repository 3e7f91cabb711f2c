import { z } from 'zod';
import { dayPlus } from '../../days';
import { sha256 } from '../../hashing';
import { check } from '../../http/input';
import { paced } from '../../paced';
import type { Locate, Row } from './rows';
import type { Clock } from './spelling';
import { clock, day } from './times';

const COLUMN_OF_FIELD: Record<string, string> = {
  plannedStart: 'start',
  plannedEnd: 'end',
  clientId: 'client',
  ownerEmployeeId: 'carer',
  plannedServices: 'services',
  tourId: 'tour',
  name: 'tour',
};

/** Taken as it stands, `4711.0` would plan visit 4711 a second time. */
const notANumber = z
  .string()
  .refine(
    (id) => !/^\d+[.,](0+|\d+E\+\d+)$/i.test(id),
    'A spreadsheet has made a number of this id. Format its column as text.',
  );
const cellsSchema = z.object({ id: notANumber, date: day, start: clock, end: clock });
const DAY_AND_MONTH = /^(\d\d?)[-/](\d\d?)[-/](?=\d{4}\b)/;

export interface Cells {
  value: Partial<Record<string, string>>;
  locate: Locate;
}

/** Each line is an assignment, and may name its tour. */
export async function toSchedule(lines: Cells[]): Promise<Record<'tours' | 'assignments', Row[]>> {
  // One 13/03/2027 settles what 01/03/2027 means in the same file.
  const isDayFirst = lines.some(
    ({ value }) => Number(DAY_AND_MONTH.exec(value.date ?? '')?.[1]) > 12,
  );
  const tours = new Map<string, Row>();
  const assignments: Row[] = [];

  for await (const line of paced(lines)) {
    const { id, date = '', start, end, client, carer, services, tour, ...sameNames } = line.value;
    const locate: Locate = (field = '') => line.locate(columnOf(field));
    const dated = isDayFirst ? date.replace(DAY_AND_MONTH, '$1.$2.') : date;
    const { data: window, details } = check(cellsSchema, { id, date: dated, start, end });
    if (details) {
      assignments.push({ value: { id, ...sameNames }, locate, faults: details });
      continue;
    }
    const tourId = tour && carer && tourIdFor(window.date, carer, tour);
    if (tourId && !tours.has(tourId)) {
      const value = { id: tourId, date: window.date, name: tour, ownerEmployeeId: carer };
      tours.set(tourId, { value, locate });
    }
    const lastDay = isBefore(window.end, window.start) ? dayPlus(window.date, 1) : window.date;
    const value = {
      id,
      tourId,
      clientId: client,
      ownerEmployeeId: carer,
      plannedStart: `${window.date} ${start}`,
      plannedEnd: `${lastDay} ${end}`,
      plannedServices: toServices(services),
      ...sameNames,
    };
    assignments.push({ value, locate });
  }
  return { tours: [...tours.values()], assignments };
}

function columnOf(field: string): string {
  const [name = ''] = field.split('.');
  return COLUMN_OF_FIELD[name] ?? name;
}

/** Many carers have a tour called "Früh" on one day, so the carer is part of what it is. */
function tourIdFor(date: string, carer: string, name: string): string {
  return `${date}-${sha256(JSON.stringify([carer, ...name.split(/\s+/)]).toLowerCase()).slice(0, 12)}`;
}

/** Offsets count only if both have one, as in the hour that autumn repeats. */
function isBefore(a: Clock, b: Clock): boolean {
  const shift = (a.minutesAheadOfUtc ?? NaN) - (b.minutesAheadOfUtc ?? NaN) || 0;
  return a.secondsSinceMidnight - shift * 60 < b.secondsSinceMidnight;
}

/** `LK02; LK31=22,5`. A comma before a digit is a decimal one. */
function toServices(cell = ''): (string | object)[] {
  return cell
    .split(/[;+\n]|,(?!\d)/)
    .filter((service) => service.trim())
    .map((service) => {
      const [code, ...quantity] = service.split('=');
      return quantity.length > 0 ? { code, quantity: quantity.join('=') } : service;
    });
}
