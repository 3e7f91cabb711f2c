import {
  catalogueItemFor,
  tickedQuantity,
  type Omission,
  type PlannedService,
  type ServiceCatalogItem,
  type ServiceRecord,
} from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';

const MINUTES_PER_STEP = 5;

export interface ChecklistLine {
  item: ServiceCatalogItem;
  /** "032301 · max. 3" */
  detail: string;
  /** What is recorded. Undefined while the box is not ticked. */
  quantity?: number;
  /** What ticking the box records. */
  whenTicked: number;
}

/**
 * The planned services in the office's order, then the unplanned ones in the carer's. A signed
 * visit is shown without the catalogue, which may have changed since.
 */
export function checklistLines(
  planned: readonly PlannedService[],
  recorded: readonly ServiceRecord[],
  catalogue?: readonly ServiceCatalogItem[],
): ChecklistLine[] {
  const codes = new Set([...planned, ...recorded].map(({ code }) => code));
  return [...codes].map((code) => {
    const tick = recorded.find((service) => service.code === code);
    const plan = planned.find((service) => service.code === code);
    // A planned quantity means nothing beside a tick that was made in another unit.
    const plannedQuantity =
      tick && plan?.unit && plan.unit !== tick.unit ? undefined : plan?.quantity;
    const most = Math.max(plannedQuantity ?? 0, tick?.quantity ?? 0);
    const item = catalogueItemFor(catalogue ?? [], { ...(tick ?? plan), code, quantity: most });
    const described = { ...item, maxQuantity: catalogue && item.maxQuantity };
    const mark = plan ? [] : [t('assignment.services.unplanned')];
    return {
      item,
      detail: [describeItem(described, plannedQuantity), ...mark].join(' · '),
      quantity: tick?.quantity,
      whenTicked: tickedQuantity(item, plannedQuantity),
    };
  });
}

export function describeItem(
  { code, unit, maxQuantity }: Pick<ServiceCatalogItem, 'code' | 'unit'> & { maxQuantity?: number },
  plannedQuantity = 1,
): string {
  const parts = unit === 'flat' ? [code, t('assignment.services.flat')] : [code];
  if (plannedQuantity !== 1) {
    parts.push(
      t('assignment.services.planned', { quantity: describeQuantity({ unit }, plannedQuantity) }),
    );
  } else if (maxQuantity && unit !== 'flat') {
    parts.push(t(`assignment.services.max.${unit}`, { quantity: formatQuantity(maxQuantity) }));
  }
  return parts.join(' · ');
}

export function describeOmission({ reason }: Omission): string {
  return reason ? t(`outcome.omitted.reason.${reason}`) : t('outcome.omitted.noReason');
}

/** "2 ×" or "12.5 min" */
export function describeQuantity(
  { unit }: Pick<ServiceCatalogItem, 'unit'>,
  quantity: number,
): string {
  return t(`assignment.services.quantity.${unit}`, { quantity: formatQuantity(quantity) });
}

/** Where the stepper's buttons lead. One that leads nowhere is undefined. */
export function stepsFrom(
  { unit, maxQuantity }: ServiceCatalogItem,
  quantity: number,
): { less?: number; more?: number } {
  const step = unit === 'minutes' ? MINUTES_PER_STEP : 1;
  const max = unit === 'minutes' ? maxQuantity : Math.floor(maxQuantity);
  const less = Math.min((Math.ceil(quantity / step) - 1) * step, max);
  const more = Math.min((Math.floor(quantity / step) + 1) * step, max);
  return { less: less > 0 ? less : undefined, more: more > quantity ? more : undefined };
}

export function hasStepper({ unit, maxQuantity }: ServiceCatalogItem): boolean {
  return unit === 'minutes' || maxQuantity > 1;
}
