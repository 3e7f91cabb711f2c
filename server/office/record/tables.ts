import {
  minutesOf,
  totalMinutes,
  type AssignmentRecord,
  type Instant,
  type ServiceRecord,
  type TimeEntry,
} from '@social-care-shift/core';
import { tableHead } from '../print/document';
import { html, type Markup } from '../print/html';
import type { Wording } from '../print/wording';

export function timesTable(record: AssignmentRecord, t: Wording, now: number): Markup {
  const closed = record.timeEntries.filter(({ end }) => end);
  return html`<h2>${t.times}</h2>
    <table>
      ${tableHead(t.start, t.end, t.duration)}
      <tbody>
        ${record.timeEntries.map((stretch) => stretchRow(stretch, t, now))}
      </tbody>
      <tfoot>
        <tr>
          <td colspan="2">${t.total}: ${spanOf(record, t)}</td>
          <td>${t.minutesOf(totalMinutes(closed, now))}</td>
        </tr>
      </tfoot>
    </table>`;
}

/** The hash covers these two times, not the stretches. */
function spanOf({ actualStart: start, actualEnd: end }: AssignmentRecord, t: Wording): string {
  const endsOnOtherDay = start && end && t.shortDateOf(start) !== t.shortDateOf(end);
  const endOf = endsOnOtherDay ? t.momentOf : t.clockOf;
  return [start && t.clockOf(start), end && endOf(end)].join(' – ');
}

function stretchRow(stretch: TimeEntry, t: Wording, now: number): Markup {
  const { start, end, edited, capturedStart, capturedEnd } = stretch;
  const timeCell = (time: Instant, captured: Instant | undefined): Markup => {
    const mark =
      captured && captured !== time && `${t.edited}, ${t.captured} ${t.clockOf(captured)}`;
    return html`<td>${t.momentOf(time)}<small>${mark}</small></td>`;
  };
  const isUnexplained = edited && !capturedStart && !capturedEnd;
  return html`<tr>
    ${timeCell(start, capturedStart)}
    ${end ? timeCell(end, capturedEnd) : html`<td>${t.running}</td>`}
    <td>
      ${end && t.minutesOf(minutesOf(stretch, now))}<small>${isUnexplained && t.edited}</small>
    </td>
  </tr>`;
}

export function servicesTable({ services }: AssignmentRecord, t: Wording): Markup {
  const table = html`<table class="services">
    ${tableHead(t.code, t.service, t.quantity)}
    <tbody>
      ${services.map((service) => serviceRow(service, t))}
    </tbody>
  </table>`;
  return html`<h2>${t.services}</h2>
    ${services.length > 0 ? table : html`<p>${t.noServices}</p>`}`;
}

function serviceRow(service: ServiceRecord, t: Wording): Markup {
  return html`<tr>
    <td>${service.code}</td>
    <td>${service.label ?? t.unknownService}${!service.planned && ` (${t.unplanned})`}</td>
    <td>${t.amountOf(service)}</td>
  </tr>`;
}
