import { catalogueItemFor, type Day, type PlannedService } from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay, formatTimeOrDay } from '../../i18n/format';
import type { CarerAssignment } from '../../store/assignments.selectors';
import type { WithdrawalCause, WithdrawnVisit } from '../../store/plan.slice';
import type { PlanChange } from '../../store/planChanges';
import { describeQuantity } from './services.view';

/** The word on a visit's row, if the carer should open it. */
export function markOf({ changes, withdrawal }: CarerAssignment): string | undefined {
  if (withdrawal) return t(`planNews.mark.${withdrawal.reason}`);
  if (!changes) return undefined;
  return t(changes[0]?.kind === 'new' ? 'planNews.mark.new' : 'planNews.mark.changed');
}

/** Several get bullets, since lines that wrap would run into each other. */
export function changesText(changes: PlanChange[], plannedStart: string): string {
  const bullet = changes.length > 1 ? '• ' : '';
  return changes.map((change) => bullet + describeChange(change, plannedStart)).join('\n');
}

function describeChange(change: PlanChange, plannedStart: string): string {
  switch (change.kind) {
    case 'client':
      return t('planNews.change.client', { name: change.name });
    case 'time': {
      const window = `${formatTimeOrDay(change.start, plannedStart)} – ${formatTimeOfDay(change.end)}`;
      return t('planNews.change.time', { window });
    }
    case 'added':
    case 'removed':
      return t(`planNews.change.${change.kind}`, { service: describeService(change.service) });
    case 'altered':
      return t('planNews.change.altered', {
        service: describeService(change.service),
        former: describeService(change.former),
      });
    default:
      return t(`planNews.change.${change.kind}`);
  }
}

function describeService(service: PlannedService): string {
  const item = catalogueItemFor([], service);
  return `${describeQuantity(item, service.quantity)} ${item.label}`;
}

/** "Taken over by Ben Beispiel" */
export function describeCause(
  { reason, date, ownerName }: WithdrawalCause = { reason: 'unknown' },
): string {
  return t(`planNews.cause.${reason}`, { day: date ? formatDay(date) : '', name: ownerName ?? '' });
}

/** A line for each cause, so that a whole tour that was taken over is one. */
export function withdrawalsText(withdrawals: WithdrawnVisit[], today: Day): string {
  const byCause = new Map<string, string[]>();
  for (const { cause, clientName, plannedStart } of withdrawals) {
    const why = describeCause(cause);
    const visit = `${clientName} (${formatTimeOrDay(plannedStart, today)})`;
    byCause.set(why, [...(byCause.get(why) ?? []), visit]);
  }
  return [...byCause].map(([why, visits]) => `${why}: ${visits.join(', ')}`).join('\n');
}
