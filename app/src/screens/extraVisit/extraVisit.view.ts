import type { Client, RecordedClient } from '@social-care-shift/core';
import { t } from '../../i18n';
import { hasSameWords, search } from '../../utils/search';

export interface Candidate {
  key: string;
  client: RecordedClient;
  /** The address, which tells namesakes apart. */
  detail: string;
}

interface ClientChoice {
  candidates: Candidate[];
  chosen?: Candidate;
}

/**
 * The clients on the phone that match what is typed, and then the typed name if it is none of
 * theirs. A sole candidate needs no tap.
 */
export function clientChoice(clients: Client[], typed: string, pickedKey?: string): ClientChoice {
  const name = typed.trim().replace(/\s+/g, ' ');
  const matches = search(clients, name, ({ displayName }) => displayName);
  const candidates = matches.map(({ id, displayName, addressText }): Candidate => ({
    key: `client ${id}`,
    client: { id, displayName },
    detail: addressText,
  }));
  if (name && !matches.some(({ displayName }) => hasSameWords(displayName, name))) {
    candidates.push({
      key: 'typed',
      client: { displayName: name },
      detail: t('outcome.extra.typed'),
    });
  }
  const sole = name && candidates.length === 1 ? candidates[0] : undefined;
  return { candidates, chosen: candidates.find(({ key }) => key === pickedKey) ?? sole };
}
