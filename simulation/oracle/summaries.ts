import type { AssignmentRecord } from '@social-care-shift/core';
import moment from 'moment-timezone';
import type { SigningSummary } from '../../app/src/screens/signature/signature.view';
import type { Row } from '../rig/office';

// Reads each of the office's documents back into the words of the signature screen.

export function summaryInFeed(record: AssignmentRecord): SigningSummary {
  const { client, actualStart, actualEnd, services } = record;
  return {
    clientName: client?.displayName ?? '',
    when: when(actualStart, actualStart, actualEnd),
    services: services.map(({ code, label, quantity, unit }) =>
      line(code, label, String(quantity), unit),
    ),
  };
}

export function summaryInCsv(rows: Row[]): SigningSummary {
  const { client_name: clientName = '', date, start, end, flags } = rows[0] ?? {};
  return {
    clientName,
    // A visit that a wrong clock has dated is billed under another day, and flagged.
    when: when(flags?.includes('wrong_date') ? start : date, start, end),
    services: rows.map(({ code, label, quantity, unit }) => line(code, label, quantity, unit)),
  };
}

export function summaryOnPage(html: string): SigningSummary {
  const page = html.replace(/\s*(<[^>]+>)\s*/g, '$1');
  const read = (pattern: RegExp): string => pattern.exec(page)?.[1] ?? '';
  const rows = read(/<table class="services">(.*?)<\/table>/).matchAll(
    /<td>(.*?)<\/td><td>(.*?)(?: \(unplanned\))?<\/td><td>(\S+) (.*?)<\/td>/g,
  );
  // The screen gives the end's day without its year.
  const span = read(/Whole assignment: (.*?)</).replace(/(\d+ \w{3})\w* \d{4},/, '$1,');
  return {
    clientName: read(/<dt>Client<\/dt><dd><b>(.*?)</),
    when: `${read(/day,? (\d+ \w{3})/)} · ${span}`,
    services: [...rows].map(([, code, label, quantity, unit]) => line(code, label, quantity, unit)),
  };
}

function when(day?: string, start?: string, end?: string): string {
  const clock = (time?: string): string => moment(time).format('HH:mm');
  const endDay = moment(end).isSame(start, 'day') ? '' : moment(end).format('D MMM, ');
  return `${moment(day).format('D MMM')} · ${clock(start)} – ${endDay}${clock(end)}`;
}

function line(code = '', label = '', amount = '', unit = ''): SigningSummary['services'][number] {
  return { code, label, quantity: `${amount} ${unit.startsWith('min') ? 'min' : '×'}` };
}
