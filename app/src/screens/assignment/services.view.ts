import {
  catalogueItemFor,
  tickedQuantity,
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

/** The planned services in the office's order, then the unplanned ones in the carer's. */
export function checklistLines(
  planned: readonly PlannedService[],
  recorded: readonly ServiceRecord[],
  catalogue: readonly ServiceCatalogItem[],
): ChecklistLine[] {
  const services = [...planned, ...recorded];
  return services
    .filter((service, index) => index === services.findIndex(({ code }) => code === service.code))
    .map((service) => {
      const item = catalogueItemFor(catalogue, service);
      const plannedQuantity = planned.includes(service) ? service.quantity : undefined;
      const mark = plannedQuantity === undefined ? [t('assignment.services.unplanned')] : [];
      return {
        item,
        detail: [describeItem(item, plannedQuantity), ...mark].join(' · '),
        quantity: recorded.find(({ code }) => code === item.code)?.quantity,
        whenTicked: tickedQuantity(item, plannedQuantity),
      };
    });
}

export function describeItem(item: ServiceCatalogItem, plannedQuantity?: number): string {
  const { code, unit, maxQuantity } = item;
  if (unit === 'flat') return `${code} · ${t('assignment.services.flat')}`;
  const tellsPlan = plannedQuantity !== undefined && plannedQuantity !== 1;
  const quantity = formatQuantity(tellsPlan ? plannedQuantity : maxQuantity);
  const kind = tellsPlan ? 'plannedQuantity' : 'max';
  return `${code} · ${t(`assignment.services.${kind}.${unit}`, { quantity })}`;
}

/** "2 ×" or "12.5 min" */
export function describeQuantity({ unit }: ServiceCatalogItem, quantity: number): string {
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
  return unit === 'minutes' || (unit === 'count' && maxQuantity > 1);
}
