import { catalogueItemFor, type AssignmentRecord } from '@social-care-shift/core';
import { formatDay, formatTimeOfDay, formatTimeOrDay } from '../../i18n/format';
import { describeQuantity } from '../assignment/services.view';

/** What the signer vouches for, in the record's own words. It leaves out all notes. */
export interface SigningSummary {
  clientName: string;
  /** "6 Jan · 07:17 – 07:48", or "6 Jan · 23:50 – 7 Jan, 00:20" */
  when: string;
  services: { code: string; label: string; quantity: string }[];
}

interface Signable {
  clientName: string;
  record: Pick<AssignmentRecord, 'actualStart' | 'actualEnd' | 'services'>;
}

export function signingSummary({ clientName, record }: Signable): SigningSummary {
  const { actualStart, actualEnd, services } = record;
  return {
    clientName,
    when:
      actualStart && actualEnd
        ? `${formatDay(actualStart, 'short')} · ${formatTimeOfDay(actualStart)} – ${formatTimeOrDay(actualEnd, actualStart)}`
        : '',
    services: services.map((service) => {
      const item = catalogueItemFor([], service);
      return {
        code: item.code,
        label: item.label,
        quantity: describeQuantity(item, service.quantity),
      };
    }),
  };
}
