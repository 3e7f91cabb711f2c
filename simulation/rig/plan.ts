import {
  MINUTE,
  toInstant,
  toStrokesSvg,
  type PlannedService,
  type ServiceCatalogItem,
  type Signing,
} from '@social-care-shift/core';
import type { Dice } from './dice';

export const ORG_CODE = 'simulation';
export const PASSWORD = 'simulation-password';
export const CARERS = ['anna', 'ben', 'cem', 'dora'] as const;
export type CarerId = (typeof CARERS)[number];

export const CATALOGUE: ServiceCatalogItem[] = [
  { code: 'LK2', label: 'Partial wash', unit: 'flat', maxQuantity: 1 },
  { code: '032301', label: 'Insulin injection', unit: 'count', maxQuantity: 3 },
  { code: 'LK31', label: 'Companionship', unit: 'minutes', maxQuantity: 120 },
  { code: 'LK8', label: 'Mobilisation', unit: 'count', maxQuantity: 2 },
];

export const CLIENTS = Array.from({ length: 30 }, (_, index) => ({
  id: `client-${index + 1}`,
  displayName: `Client No. ${index + 1}.`,
  addressText: `Gartenstraße ${index + 1}`,
  careNotes: 'Hard of hearing: ring twice.',
}));

export const STAFF = CARERS.map((id, index) => ({
  id,
  displayName: id,
  personnelNo: String(index + 1),
  username: id,
  password: PASSWORD,
}));

export interface PlannedVisit {
  id: string;
  clientId: string;
  ownerEmployeeId: CarerId;
  plannedStart: string;
  plannedEnd: string;
  plannedServices: PlannedService[];
  notes?: string;
  cancelled?: boolean;
  reassign?: boolean;
}

/** The `number`th visit that the office plans. It is called `visit-<number>`. */
export function plannedVisit(number: number, owner: CarerId, start: number): PlannedVisit {
  return {
    id: `visit-${number}`,
    clientId: `client-${((number - 1) % CLIENTS.length) + 1}`,
    ownerEmployeeId: owner,
    plannedStart: toInstant(start),
    plannedEnd: toInstant(start + 20 * MINUTE),
    plannedServices: CATALOGUE.slice(0, 3).map(({ code }) => ({ code, quantity: 1 })),
  };
}

/** No two are alike, so the office's copy tells which signing it is. */
export function scribble(dice: Dice, strokesLength = 300): Signing {
  let path = 'M10 10l';
  while (path.length < strokesLength) path += `${dice.between(-20, 20)} ${dice.between(-20, 20)} `;
  return {
    status: 'signed',
    signerName: `Signer ${dice.between(1, 1_000_000)}`,
    signerRole: 'representative',
    strokesSvg: toStrokesSvg({ width: 600, height: 300 }, path.trim()),
  };
}
