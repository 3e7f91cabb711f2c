import { isStrokesSvg, toInstant, type Signature } from '@social-care-shift/core';
import type { Organisation } from '../../auth/organisations';
import { html, Markup } from './html';
import type { Sheet } from './sheets';
import { STYLES } from './styles';
import { servicesTable, timesTable } from './tables';
import { wordingIn, type Language, type Wording } from './wording';

export interface Printing {
  organisation: Organisation;
  language: Language;
  now: number;
}

/** One self-contained page, with a printed sheet for each carer's record. */
export function recordPage(assignmentId: string, sheets: Sheet[], printing: Printing): string {
  const t = wordingIn(printing.language, printing.organisation.timeZone);
  return html`<!doctype html>
    <html lang="${printing.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t.title} ${assignmentId}</title>
        ${new Markup(`<style>${STYLES}</style>`)}
      </head>
      <body>
        <main>${sheets.map((sheet) => article(sheet, t, printing))}</main>
      </body>
    </html>`.text;
}

function article(sheet: Sheet, t: Wording, { organisation, now }: Printing): Markup {
  const { signature, note, actualStart = sheet.assignment.plannedStart } = sheet.payload;
  return html`<article>
    <header>
      <h1>${t.title}</h1>
      <p>${organisation.name}<small>${t.dateOf(actualStart)}</small></p>
    </header>
    ${alertsOf(sheet, t).map((alert) => html`<p class="alert">${alert}</p>`)} ${parties(sheet, t)}
    ${timesTable(sheet, t, now)} ${servicesTable(sheet, t)}
    ${
      note &&
      html`<h2>${t.note}</h2>
        <p class="note">${note}</p>`
    }
    ${flagList(sheet, t)} ${signature && signatureBlock(signature, t)}
    <footer>
      ${signature && html`<p>${t.hash}<code>${signature.contentHash}</code><b>${sheet.verifies ? t.verifies : t.differs}</b></p>`}
      <p>
        ${t.timeZone} ${organisation.timeZone}. ${t.createdAt} ${t.momentOf(toInstant(now))}.
        ${t.purpose}
      </p>
    </footer>
  </article>`;
}

function alertsOf({ payload, billable, verifies }: Sheet, t: Wording): string[] {
  if (!payload.signature) return [t.unsigned];
  return [...(billable ? [] : [t.notBillable]), ...(verifies ? [] : [t.differs])];
}

function parties({ assignment, carer }: Sheet, t: Wording): Markup {
  const { id, client, plannedStart, plannedEnd } = assignment;
  const planned = `${t.momentOf(plannedStart)} – ${t.clockOf(plannedEnd)}`;
  return html`<dl>
    ${fact(t.client, client.displayName, client.addressText, `${t.clientNo} ${client.id}`)}
    ${fact(t.carer, carer.displayName, `${t.personnelNo} ${carer.personnelNo}`)}
    ${fact(t.assignment, id, `${t.plannedFor}: ${planned}`)}
  </dl>`;
}

function fact(label: string, value: string, ...details: string[]): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd><b>${value}</b>${details.map((detail) => html`<small>${detail}</small>`)}</dd>
  </div>`;
}

function flagList({ flags }: Sheet, t: Wording): Markup | false {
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
  const { status, strokesSvg = '', signerName, signerRole, signedAt } = signature;
  const strokes = isStrokesSvg(strokesSvg) && new Markup(strokesSvg);
  return html`<h2>${t.signature}</h2>
    <div class="signature">
      <div class="pad">${status === 'signed' ? strokes : t.withoutSignature[status]}</div>
      <dl>
        ${signerName && fact(t.signer, signerName, t.role[signerRole])}
        ${fact(t.completedAt, t.momentOf(signedAt))}
      </dl>
    </div>`;
}
