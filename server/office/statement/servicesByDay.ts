import { compareText, type Day, type ServiceRecord } from '@social-care-shift/core';
import { html, type Markup } from '../print/html';
import type { Wording } from '../print/wording';
import type { RecordedVisit } from '../visits';
import { daysOf, type Month } from './month';

/** Of the columns of days, so many lie under a service's total, and the rest under its name. */
const TOTAL_COLUMNS = 9;

/** One service over the month. `quantity` is its total. */
interface Line extends Pick<ServiceRecord, 'code' | 'label' | 'unit' | 'quantity'> {
  byDay: Map<Day, number>;
}

/** The grid of the paper form that insurers know: a line per service, a column per day. */
export function servicesByDay(month: Month, visits: RecordedVisit[], t: Wording): Markup {
  const days = daysOf(month);
  const headings = days.map((day) => html`<th class="${shadeOf(day)}">${day.slice(-2)}</th>`);
  return html`<h2>${t.statement.servicesByDay}</h2>
    <table class="by-day">
      <thead>
        <tr class="days">
          ${headings}
        </tr>
      </thead>
      ${linesOf(visits).map((line) => lineRows(line, days, t))}
    </table>`;
}

/** A code whose label or unit changed within the month has a line for each, as each was signed. */
function linesOf(visits: RecordedVisit[]): Line[] {
  const lines = new Map<string, Line>();
  for (const { day, record } of visits) {
    for (const { code, label, unit, quantity } of record.services) {
      const key = JSON.stringify([code, label, unit]);
      const line: Line = lines.get(key) ?? { code, label, unit, quantity: 0, byDay: new Map() };
      lines.set(key, line);
      line.quantity += quantity;
      line.byDay.set(day, (line.byDay.get(day) ?? 0) + quantity);
    }
  }
  return [...lines.values()].sort((a, b) => compareText(a.code, b.code));
}

function lineRows(line: Line, days: Day[], t: Wording): Markup {
  const cells = days.map((day) => {
    const quantity = line.byDay.get(day);
    return html`<td class="${shadeOf(day)}">${!!quantity && t.numberOf(quantity)}</td>`;
  });
  return html`<tbody>
    <tr class="service">
      <td colspan="${String(days.length - TOTAL_COLUMNS)}">
        <b>${line.code}</b> ${line.label ?? t.unknownService}
      </td>
      <td colspan="${String(TOTAL_COLUMNS)}">${t.statement.total}: <b>${t.amountOf(line)}</b></td>
    </tr>
    <tr class="days">
      ${cells}
    </tr>
  </tbody>`;
}

function shadeOf(day: Day): string {
  return [0, 6].includes(new Date(day).getUTCDay()) ? 'weekend' : '';
}
