import { HOUR, MINUTE, SECOND, toInstant, type Day, type Instant } from '@social-care-shift/core';
import moment from 'moment-timezone';
import { z } from 'zod';
import { lenient } from './fields';
import { readClock, readDay, type Clock } from './spelling';

const DAY_AND_CLOCK = /^(.*?\d)(?:T|,?\s+)(\d\d?[:.]\d\d(?![.\d]).*)$/i;
const NO_DAY_BECAUSE: [RegExp, string][] = [
  [/^((0?[1-9]|1[0-2])[-/]){2}\d+$/, 'is ambiguous: day and month could be swapped'],
  [/^(0?[1-9]|1[0-2])[-/]\d\d[-/]\d+$/, 'has the month first'],
  [/^\d{5}$/, "is a spreadsheet's number for a date"],
];

export const day: z.ZodType<Day> = spelt(
  'date',
  (text, context) => readDay(text) ?? refuse(context, noDay(text)),
);

export const clock: z.ZodType<Clock> = spelt(
  'time',
  (text, context) =>
    readClock(text) ?? refuse(context, `"${text}" is no time of day. Write it like 07:30.`),
);

/** A time without an offset is one on the clocks of `timeZone`. */
export function instantIn(timeZone: string): z.ZodType<Instant> {
  const zone = moment.tz.zone(timeZone);
  const aheadOfUtc = (millis: number): number => -(zone?.utcOffset(millis) ?? 0);

  return spelt('date-time', (text, context) => {
    const [, dayText = '', clockText = ''] = DAY_AND_CLOCK.exec(text) ?? [];
    const [date, time] = [readDay(dayText), readClock(clockText)];
    if (!time) return refuse(context, `"${text}" is no time. Write it like 2027-01-31 07:30.`);
    if (!date) return refuse(context, noDay(dayText));

    const onTheClock = Date.parse(date) + Math.round(time.secondsSinceMidnight * SECOND);
    const at = (offset: number): number => onTheClock - offset * MINUTE;
    if (time.minutesAheadOfUtc !== undefined) return toInstant(at(time.minutesAheadOfUtc));

    const around = new Set([-24, 24].map((hours) => aheadOfUtc(onTheClock + hours * HOUR)));
    const [first, second] = [...around].filter((offset) => aheadOfUtc(at(offset)) === offset);
    if (first === undefined) {
      return refuse(context, `"${text}" does not exist in ${timeZone}: the clocks skip that hour.`);
    }
    if (second === undefined) return toInstant(at(first));
    return refuse(
      context,
      `"${text}" is ambiguous in ${timeZone}: the clocks go back, so it comes twice. ` +
        `Add ${offsetText(first)} for the first, or ${offsetText(second)} for the second.`,
    );
  });
}

function spelt<Value>(
  format: string,
  read: (text: string, context: z.core.$RefinementCtx) => Value,
): z.ZodType<Value> {
  return lenient(z.string().max(100).meta({ format }).transform(read));
}

function noDay(text: string): string {
  const [, cause] = NO_DAY_BECAUSE.find(([form]) => form.test(text)) ?? [];
  return `"${text}" ${cause ?? 'is no date that exists'}. Write it like 31.01.2027 or 2027-01-31.`;
}

function offsetText(minutesAheadOfUtc: number): string {
  return moment.utc(0).utcOffset(minutesAheadOfUtc).format('Z');
}

function refuse(context: z.core.$RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}
