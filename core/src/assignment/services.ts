import { LIMITS } from '../limits';
import { toInstant } from '../time/instant';
import type { AssignmentRecord, PlannedService, ServiceCatalogItem } from '../wire';
import {
  changeUnsigned,
  isViolation,
  type Rule,
  type Stamp,
  type Violation,
  type ViolationCode,
} from '../work';
import { withOmissions } from './omissions';

const USUAL_MINUTES = 15;

/**
 * A planned or recorded service as something to tick, in its own label and unit. One that the
 * catalogue has lost, or now counts in another unit, goes up to the quantity already known.
 */
export function catalogueItemFor(
  catalogue: readonly ServiceCatalogItem[],
  service: PlannedService,
): ServiceCatalogItem {
  const { code, quantity } = service;
  const listed = catalogue.find((item) => item.code === code);
  const label = service.label ?? listed?.label ?? code;
  const unit = service.unit ?? listed?.unit ?? (Number.isInteger(quantity) ? 'count' : 'minutes');
  return { code, label, unit, maxQuantity: listed?.unit === unit ? listed.maxQuantity : quantity };
}

/** What ticking a service records: the planned quantity, held to what the catalogue allows. */
export function tickedQuantity(item: ServiceCatalogItem, plannedQuantity?: number): number {
  const wanted = plannedQuantity ?? (item.unit === 'minutes' ? USUAL_MINUTES : 1);
  const allowed = Math.min(wanted, item.maxQuantity);
  return item.unit === 'count' ? Math.max(1, Math.floor(allowed)) : allowed;
}

/** Reads a typed quantity, with a decimal comma or point. Anything else is NaN. */
export function parseQuantity(text: string): number {
  const decimal = text.trim().replace(',', '.');
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(decimal) ? Number(decimal) : NaN;
}

export function quantityViolation(
  item: ServiceCatalogItem,
  quantity: number,
): Extract<ViolationCode, `quantity_${string}`> | undefined {
  if (!(quantity > 0)) return 'quantity_not_positive';
  if (quantity > item.maxQuantity) return 'quantity_above_max';
  if (item.unit === 'count' && !Number.isInteger(quantity)) return 'quantity_not_whole';
  return undefined;
}

/** Records a service or changes its quantity, in the label and unit that the carer sees. */
export function setService(assignmentId: string, item: ServiceCatalogItem, quantity: number): Rule {
  return changeUnsigned(assignmentId, (record, stamp) =>
    withService(record, stamp, assignmentId, item, quantity),
  );
}

/** Ticks every planned service that is still open, and keeps the quantities already set. */
export function recordAllAsPlanned(
  assignmentId: string,
  catalogue: readonly ServiceCatalogItem[],
): Rule {
  return changeUnsigned(assignmentId, (record, stamp) =>
    (record.planned?.services ?? []).reduce<AssignmentRecord | Violation>((soFar, planned) => {
      if (isViolation(soFar) || soFar.services.some(({ code }) => code === planned.code)) {
        return soFar;
      }
      const item = catalogueItemFor(catalogue, planned);
      return withService(soFar, stamp, assignmentId, item, tickedQuantity(item, planned.quantity));
    }, record),
  );
}

export function removeService(assignmentId: string, code: string): Rule {
  return changeUnsigned(assignmentId, (record) => {
    const services = record.services.filter((service) => service.code !== code);
    if (services.length === record.services.length) return record;
    if (services.length === 0 && record.status === 'ended') return { violation: 'no_service' };
    return withOmissions({ ...record, services });
  });
}

function withService(
  record: AssignmentRecord,
  stamp: Stamp,
  assignmentId: string,
  item: ServiceCatalogItem,
  quantity: number,
): AssignmentRecord | Violation {
  const violation = quantityViolation(item, quantity);
  if (violation) return { violation };
  const existing = record.services.find(({ code }) => code === item.code);
  const { label, unit } = item;
  if (existing?.quantity === quantity && existing.unit === unit) return record;
  if (existing) {
    const services = record.services.map((service) =>
      service === existing ? { ...service, quantity, label, unit } : service,
    );
    return { ...record, services };
  }
  if (record.services.length >= LIMITS.servicesPerAssignment) {
    return { violation: 'too_many_services' };
  }
  const added = {
    id: stamp.newId(),
    assignmentId,
    code: item.code,
    quantity,
    planned: !!record.planned?.services.some(({ code }) => code === item.code),
    performedAt: record.actualEnd ?? toInstant(stamp.now),
    label,
    unit,
  };
  return withOmissions({ ...record, services: [...record.services, added] });
}
