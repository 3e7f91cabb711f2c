import {
  durationOf,
  totalDuration,
  type Instant,
  type ServiceRecord,
  type TimeEntry,
} from '@social-care-shift/core';
import { html, type Markup } from './html';
import type { Sheet } from './sheets';
import type { Wording } from './wording';

export function timesTable({ payload }: Sheet, t: Wording, now: number): Markup {
  // The hash covers these two, not the stretches.
  const span = [payload.actualStart, payload.actualEnd].map((time) => time && t.clockOf(time));
  const closed = payload.timeEntries.filter(({ end }) => end);
  return html`<h2>${t.times}</h2>
    <table>
      <thead>
        <tr>
          <th>${t.start}</th>
          <th>${t.end}</th>
          <th>${t.duration}</th>
        </tr>
      </thead>
      <tbody>
        ${payload.timeEntries.map((stretch) => stretchRow(stretch, t, now))}
      </tbody>
      <tfoot>
        <tr>
          <td colspan="2">${t.total}: ${span.join(' – ')}</td>
          <td>${t.minutesOf(totalDuration(closed, now))}</td>
        </tr>
      </tfoot>
    </table>`;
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
      ${end && t.minutesOf(durationOf(stretch, now))}<small>${isUnexplained && t.edited}</small>
    </td>
  </tr>`;
}

export function servicesTable(sheet: Sheet, t: Wording): Markup {
  const { services } = sheet.payload;
  const table = html`<table>
    <thead>
      <tr>
        <th>${t.code}</th>
        <th>${t.service}</th>
        <th>${t.quantity}</th>
      </tr>
    </thead>
    <tbody>
      ${services.map((service) => serviceRow(service, sheet, t))}
    </tbody>
  </table>`;
  return html`<h2>${t.services}</h2>
    ${services.length > 0 ? table : html`<p>${t.noServices}</p>`}`;
}

function serviceRow({ code, quantity, planned }: ServiceRecord, sheet: Sheet, t: Wording): Markup {
  const item = sheet.catalogue.get(code);
  return html`<tr>
    <td>${code}</td>
    <td>${item?.label ?? t.unknownService}${!planned && ` (${t.unplanned})`}</td>
    <td>${t.numberOf(quantity)} ${item && t.unit[item.unit]}</td>
  </tr>`;
}
