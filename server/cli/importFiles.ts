import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { remarkLines } from '../office/import/remarkLines';
import type { ImportReply } from '../office/import/reply';
import { office } from './officeClient';
import { jsonLine, tell } from './terminal';

const NAMED_CHANGES = 20;

interface Options {
  list?: string;
  encoding: string;
  replace?: string;
  dryRun?: boolean;
}

export async function importFiles(files: string[], options: Options): Promise<void> {
  const plan = new Map<string, unknown[]>();
  for (const file of files) {
    for (const [list, items] of Object.entries(await readLists(file, options))) {
      plan.set(list, (plan.get(list) ?? []).concat(items));
    }
  }
  const query = new URLSearchParams();
  if (options.replace !== undefined) query.set('replace', options.replace);
  if (options.dryRun) query.set('dryRun', 'true');
  const reply = await office().json<ImportReply>(
    `/office/import?${query}`,
    Object.fromEntries(plan),
  );
  console.log(jsonLine(reply));
  explain(reply);
}

async function readLists(name: string, { list, encoding }: Options): Promise<object> {
  const text = await readText(name, encoding);
  if (!/^\s*\{/.test(text) && !/\.json$/i.test(name)) return { csv: [{ name, list, text }] };
  try {
    const lists: unknown = JSON.parse(text);
    if (lists instanceof Object && !Array.isArray(lists)) return lists;
  } catch (error) {
    throw new Error(`${name} is not valid JSON: ${(error as Error).message}`);
  }
  throw new Error(`${name} must hold an object of lists, like {"assignments": […]}.`);
}

async function readText(file: string, encoding: string): Promise<string> {
  const bytes = await readFile(file);
  const text = legacyHookDecode(bytes, encoding);
  // The decoder marks what it cannot read. In valid UTF-8, the mark was in the text before.
  const unreadable = isUtf8(bytes) ? -1 : text.indexOf('\uFFFD');
  if (unreadable < 0) return text;
  const line = text.slice(0, unreadable).split('\n').length;
  throw new Error(
    `${file}, line ${line}: the encoding is not ${encoding.toUpperCase()}. If Excel or Notepad saved it, add --encoding windows-1252. Or save it as UTF-8.`,
  );
}

function explain({ warnings, missing, changes }: ImportReply): void {
  for (const line of remarkLines(warnings)) tell('warning', line);
  if (missing > 0) {
    tell(
      'note',
      `Unstarted visits of these days that the plan lacks: ${missing}. They stay on their tours; --replace withdraws them.`,
    );
  }
  if (!changes) return;
  for (const { list, effect, ids } of changes) {
    const named =
      ids.slice(0, NAMED_CHANGES).join(', ') + (ids.length > NAMED_CHANGES ? ', …' : '');
    tell('note', `In ${list}, ${ids.length} would be ${effect}: ${named}`);
  }
  tell('note', 'This was a dry run. Nothing has changed.');
}
