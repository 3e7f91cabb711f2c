import type { Signature } from '@social-care-shift/core';
import { fact, strokesOf, verifies, type Paper, type Printing } from '../print/document';
import { html, type Markup } from '../print/html';
import type { Wording } from '../print/wording';
import { signerOf, type RecordedVisit } from '../visits';
import { servicesTable, timesTable } from './tables';

/** It goes to clients and insurers, so the carer's note to the office is not on it. */
export function recordPaper(visit: RecordedVisit, { t, now }: Printing): Paper {
  const { assignmentId, record } = visit;
  const { client, signature, actualStart = visit.receivedAt } = record;
  return {
    title: t.title,
    period: t.dateOf(actualStart),
    subject: [
      client?.displayName ?? '',
      t.shortDateOf(actualStart),
      `${t.assignment} ${assignmentId}`,
    ],
    alerts: alertsOf(visit, t),
    body: html`${parties(visit, t)} ${timesTable(record, t, now)} ${servicesTable(record, t)}
    ${flagList(visit, t)} ${signature && signatureBlock(signature, t)}`,
    proof:
      !!signature &&
      html`<p>
        ${t.hash}<code>${signature.contentHash}</code>
        <b>${verifies(visit) ? t.verifies : t.differs}</b>
        ${t.hashCovers} ${t.hashLeavesOut}
      </p>`,
  };
}

function alertsOf(visit: RecordedVisit, t: Wording): string[] {
  if (!visit.record.signature) return [t.unsigned];
  return [...(visit.billable ? [] : [t.notBillable]), ...(verifies(visit) ? [] : [t.differs])];
}

function parties({ assignmentId, record }: RecordedVisit, t: Wording): Markup {
  const { client, carer, planned } = record;
  const plan = planned
    ? `${t.plannedFor}: ${t.momentOf(planned.start)} – ${t.clockOf(planned.end)}`
    : t.extraVisit;
  return html`<dl>
    ${fact(t.client, client?.displayName ?? '', client?.id && `${t.clientNo} ${client.id}`)}
    ${fact(t.carer, carer.displayName, `${t.personnelNo} ${carer.personnelNo}`)}
    ${fact(t.assignment, assignmentId, plan)}
  </dl>`;
}

function flagList({ flags }: RecordedVisit, t: Wording): Markup | false {
  const items = flags.map((flag) => html`<li>${t.flag[flag]}</li>`);
  return (
    items.length > 0 &&
    html`<h2>${t.flags}</h2>
      <ul>
        ${items}
      </ul>`
  );
}

function signatureBlock(signature: Signature, t: Wording): Markup {
  const [signer, role] = [signerOf(signature), t.role[signature.signerRole]];
  return html`<h2>${t.signature}</h2>
    <div class="signature">
      <div class="pad">${strokesOf(signature, t)}</div>
      <dl>
        ${signer ? fact(t.signer, signer, role) : fact(t.askedToSign, role)}
        ${fact(t.completedAt, t.momentOf(signature.signedAt))}
      </dl>
    </div>`;
}
