import {
  compareText,
  isUnfinished,
  totalMinutes,
  type Instant,
  type Signature,
} from '@social-care-shift/core';
import { fact, strokesOf, tableHead, verifies, type Paper, type Printing } from '../print/document';
import { html, type Markup } from '../print/html';
import type { Wording } from '../print/wording';
import { signerOf, type RecordedVisit } from '../visits';
import type { Month } from './month';
import { servicesByDay } from './servicesByDay';

/** `all` are one client's records of the month. It counts the billable ones, as `services` does. */
export function statementPaper(month: Month, all: RecordedVisit[], printing: Printing): Paper {
  const { t, now } = printing;
  const visits = all.filter(({ billable }) => billable).sort((a, b) => compareText(a.day, b.day));
  const id = visits[0]?.record.client?.id;
  const clientNo = id && `${t.clientNo} ${id}`;
  // A client who was renamed within the month has signed under both names.
  const name = [...new Set(visits.map(({ record }) => record.client?.displayName))].join(' / ');
  const period = t.monthOf(`${month}-01`);
  const stretches = visits.flatMap(({ record }) => record.timeEntries);
  const altered = visits.filter((visit) => !verifies(visit));
  return {
    title: t.statement.title,
    period,
    subject: [name, ...(clientNo ? [clientNo] : []), `${t.statement.title} ${period}`],
    alerts: [
      ...alertAbout(altered, t.differs, t),
      ...alertAbout(stillToBill(all), t.statement.unfinished, t),
    ],
    body: html`<dl>
        ${fact(t.client, name, clientNo)} ${fact(t.statement.visits, String(visits.length))}
        ${fact(t.statement.visitTime, t.minutesOf(totalMinutes(stretches, now)), t.statement.withoutPauses)}
      </dl>
      ${servicesByDay(month, visits, t)} ${visitsTable(visits, printing)}`,
    proof: html`<p>
      <b>${altered.length === 0 && t.statement.verifies}</b>${t.hashCovers} ${t.hashLeavesOut}
    </p>`,
  };
}

/** Begun, and not yet completed by anybody. */
function stillToBill(all: RecordedVisit[]): RecordedVisit[] {
  const billed = new Set(all.filter(({ billable }) => billable).map((each) => each.assignmentId));
  return all.filter(
    ({ record, assignmentId }) => isUnfinished(record) && !billed.has(assignmentId),
  );
}

function alertAbout(visits: RecordedVisit[], alert: string, t: Wording): string[] {
  const named = visits.map((visit) => `${t.shortDayOf(visit.day)} (${visit.assignmentId})`);
  return named.length > 0 ? [`${alert} ${named.join(', ')}`] : [];
}

function visitsTable(visits: RecordedVisit[], printing: Printing): Markup {
  const { t } = printing;
  return html`<h2>${t.statement.visits}</h2>
    <table class="visits">
      ${tableHead(t.statement.day, t.statement.time, t.duration, t.service, t.carer, t.signature)}
      <tbody>
        ${visits.map((visit) => visitRow(visit, printing))}
      </tbody>
    </table>`;
}

function visitRow(visit: RecordedVisit, { t, now }: Printing): Markup {
  const { actualStart, timeEntries, services, carer, signature } = visit.record;
  const spans = timeEntries.map(({ start, end }) => {
    const from = timeAfter(actualStart ?? start, start, t);
    return html`<div>${from} – ${end && timeAfter(start, end, t)}</div>`;
  });
  const amounts = services.map(
    (service) => html`<small>${service.code}: ${t.amountOf(service)}</small>`,
  );
  const doubt = visit.flags.includes('wrong_date') && html`<small>${t.flag.wrong_date}</small>`;
  return html`<tr>
    <td>${t.shortDayOf(visit.day)}<small>${visit.assignmentId}</small>${doubt}</td>
    <td>${spans}<small>${timeEntries.some(({ edited }) => edited) && t.edited}</small></td>
    <td>${t.minutesOf(totalMinutes(timeEntries, now))}</td>
    <td>${amounts}</td>
    <td>${carer.displayName}<small>${carer.personnelNo}</small></td>
    <td>${signature && signatureCell(signature, t)}</td>
  </tr>`;
}

/** With its day, if that is not the day of the `earlier` time. */
function timeAfter(earlier: Instant, time: Instant, t: Wording): string {
  return t.shortDateOf(time) === t.shortDateOf(earlier) ? t.clockOf(time) : t.momentOf(time);
}

function signatureCell(signature: Signature, t: Wording): Markup {
  const [signer, role] = [signerOf(signature), t.role[signature.signerRole]];
  return html`${strokesOf(signature, t)}<small>${signer ? `${signer}, ${role}` : role}</small>`;
}
