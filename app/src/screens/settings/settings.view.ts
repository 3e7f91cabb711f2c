import { isUnfinished } from '@social-care-shift/core';
import type { Question } from '../../components/overlays/questions';
import { t } from '../../i18n';
import type { Journal } from '../../sync/state/journal';
import { blocksSignOut } from '../../sync/state/outbox';

export function monogram(name: string): string {
  const letters = name.split(/[\s,]+/).flatMap(([first]) => first ?? []);
  return (letters.length > 1 ? `${letters[0]}${letters.pop()}` : letters.join('')).toUpperCase();
}

/** What to confirm before signing out. Nothing, if pending records are going to block it anyway. */
export function signOutQuestions({ outbox, work }: Journal): Question[] {
  if (outbox.some(blocksSignOut)) return [];
  const isAtWork =
    Object.values(work.entries).some(({ end }) => !end) ||
    Object.values(work.records).some(isUnfinished);
  const refused = {
    title: t('settings.refusedTitle'),
    message: t('settings.refused', { count: outbox.length }),
  };
  const running = { title: t('settings.runningTitle'), message: t('settings.running') };
  return [...(outbox.length > 0 ? [refused] : []), ...(isAtWork ? [running] : [])].map((texts) => ({
    ...texts,
    confirm: t('settings.anyway'),
    destructive: true,
  }));
}
