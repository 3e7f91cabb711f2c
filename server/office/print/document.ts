import { isStrokesSvg, signedContent, toInstant, type Signature } from '@social-care-shift/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Organisation } from '../../auth/organisations';
import { sha256 } from '../../hashing';
import type { RecordedVisit } from '../visits';
import { html, Markup } from './html';
import { STYLES } from './styles';
import { wordingIn, type Language, type Wording } from './wording';

// What a service record and a monthly statement have in common.

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export const languageSchema = z.enum(['de', 'en']).default('de');

export interface Printing {
  organisation: Organisation;
  t: Wording;
  now: number;
}

/** One record or statement. It begins a sheet of its own. */
export interface Paper {
  title: string;
  /** Its day or month. */
  period: string;
  /** Says on each sheet what the sheet belongs to. */
  subject: string[];
  alerts: string[];
  body: Markup;
  /** What it says about the hash. */
  proof: Markup | false;
}

export function printingFor(organisation: Organisation, language: Language, now: number): Printing {
  return { organisation, t: wordingIn(language, organisation.timeZone), now };
}

export function asPage(reply: FastifyReply): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY);
}

/** One self-contained page, made a paper at a time. */
export async function* documentOf(
  title: string,
  papers: Iterable<Paper> | AsyncIterable<Paper>,
  printing: Printing,
): AsyncGenerator<string> {
  const head = html`<head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>
    ${new Markup(`<style>${STYLES}</style>`)}
  </head>`;
  yield `<!doctype html><html lang="${printing.t.language}">${head.text}<body><main>`;
  let count = 0;
  for await (const paper of papers) yield article(paper, `paper${++count}`, printing).text;
  yield '</main></body></html>';
}

/** A table's head is the one thing that browsers repeat on every sheet. */
function article(paper: Paper, id: string, { organisation, t, now }: Printing): Markup {
  return html`${pageNumbers(id, t)}
    <article id="${id}">
      <table class="sheets" role="presentation">
        <thead>
          <tr>
            <td>${paper.subject.join(' · ')}</td>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td>
              <header>
                <h1>${paper.title}</h1>
                <p>${organisation.name}<small>${paper.period}</small></p>
              </header>
              ${paper.alerts.map((alert) => html`<p class="alert">${alert}</p>`)} ${paper.body}
              <footer>
                ${paper.proof}
                <p>
                  ${t.timeZone} ${organisation.timeZone}. ${t.createdAt}
                  ${t.momentOf(toInstant(now))}. ${t.purpose}
                </p>
              </footer>
            </td>
          </tr>
        </tbody>
      </table>
    </article>`;
}

/** Each paper counts its own sheets, since each goes into an envelope of its own. */
function pageNumbers(id: string, t: Wording): Markup {
  const number = `@bottom-right { content: '${t.page} ' counter(${id}); }`;
  return new Markup(
    `<style>#${id} { page: ${id}; } @page ${id} { counter-increment: ${id}; ${number} }</style>`,
  );
}

export function fact(label: string, value: string, ...details: (string | undefined)[]): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd><b>${value}</b>${details.map((detail) => detail && html`<small>${detail}</small>`)}</dd>
  </div>`;
}

export function tableHead(...headings: string[]): Markup {
  return html`<thead>
    <tr>
      ${headings.map((heading) => html`<th>${heading}</th>`)}
    </tr>
  </thead>`;
}

/** The strokes, or why there are none. */
export function strokesOf({ status, strokesSvg = '' }: Signature, t: Wording): Markup {
  if (status !== 'signed') return html`${t.withoutSignature[status]}`;
  return new Markup(isStrokesSvg(strokesSvg) ? strokesSvg : '');
}

/** Whether what is stored still has the hash that was signed. */
export function verifies({ assignmentId, record }: RecordedVisit): boolean {
  return record.signature?.contentHash === sha256(signedContent(assignmentId, record));
}
