import type { TimeEntry } from '@social-care-shift/core';
import { startGateway, type TestGateway } from './gateway';
import type { Client } from './client';
import { entry, entryItem } from './items';
import { at, TODAY } from './plan';

interface WithAnna extends TestGateway {
  anna: Client;
  /** Sends these as Anna. */
  record: (...entries: TimeEntry[]) => Promise<void>;
}

export async function withAnna(plan?: object): Promise<WithAnna> {
  const gateway = await startGateway(plan);
  const anna = await gateway.signIn('anna');
  const record = async (...entries: TimeEntry[]): Promise<void> => {
    for (const each of entries) await anna.send('/outbox', entryItem(each));
  };
  return { ...gateway, anna, record };
}

export function period(
  kind: TimeEntry['kind'],
  start: string,
  end: string,
  day = TODAY,
): TimeEntry {
  return entry(kind, { start: at(start, day), end: at(end, day) });
}

/** The lines of an export below its header. */
export async function rows(office: Client, name: string, query = ''): Promise<string[]> {
  const { status, text } = await office.get(`/office/export/${name}.csv${query}`);
  expect(status).toBe(200);
  return text.split('\r\n').slice(1, -1);
}

/** What a printed page reads like. */
export function visibleText(page: string): string {
  return page
    .replace(/<style>.*?<\/style>/gs, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
