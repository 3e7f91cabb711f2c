import type { Work } from '@social-care-shift/core';
import type { Question } from '../../components/overlays/questions';
import { t } from '../../i18n';
import type { SyncStatus } from '../../store/status.selectors';
import { openWorkIn } from '../../sync/state/openWork';

/** The gravest first, which gives the question its title. */
const SIGN_OUT_WARNINGS = [
  'unconfirmedMessages',
  'refusedForGood',
  'refusedForNow',
  'unprocessed',
  'hasNoSignal',
  'isAtWork',
] as const;

export function monogram(name: string): string {
  const letters = name.split(/[\s,]+/).flatMap(([first]) => first ?? []);
  return (letters.length > 1 ? `${letters[0]}${letters.pop()}` : letters.join('')).toUpperCase();
}

/** What to confirm before signing out. Nothing, if pending records are going to block it anyway. */
export function signOutQuestion(
  status: SyncStatus,
  work: Work,
  hasSignal: boolean,
): Question | undefined {
  const isAtWork = openWorkIn(work).length > 0;
  const refusedForNow = status.refused - status.refusedForGood;
  const facts = { ...status, refusedForNow, isAtWork, hasNoSignal: !hasSignal };
  const warnings = SIGN_OUT_WARNINGS.filter((warning) => facts[warning]);
  if (!warnings[0] || status.blockingSignOut > 0) return undefined;
  return {
    title: t(`settings.titles.${warnings[0]}`),
    message: warnings
      .map((warning) => t(`settings.warnings.${warning}`, { count: Number(facts[warning]) }))
      .join('\n\n'),
    confirm: t('settings.anyway'),
    destructive: true,
  };
}
