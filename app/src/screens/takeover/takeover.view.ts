import {
  compareText,
  type Day,
  type OpenAssignment,
  type OpenTakeovers,
  type OpenTour,
  type TakeoverRequest,
} from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatTimeRange } from '../../i18n/format';

export interface TakeoverLine {
  key: string;
  /** With the version that the carer is looking at. */
  target: Omit<TakeoverRequest, 'id'>;
  name: string;
  ownerName: string;
  detail: string;
  isInTour: boolean;
}

export interface TakeoverDay {
  date: Day;
  data: TakeoverLine[];
}

/** Per day: each tour followed by its assignments, then those that can only be taken alone. */
export function takeoverDays({ tours, assignments }: OpenTakeovers): TakeoverDay[] {
  const inOrder = [...assignments].sort((a, b) => compareText(a.plannedStart, b.plannedStart));
  const tourIds = new Set<string | undefined>(tours.map(({ id }) => id));
  const withAssignments = (tour: OpenTour): TakeoverLine[] => {
    const own = inOrder.filter(({ tourId }) => tourId === tour.id);
    return [tourLine(tour, own.length), ...own.map((one) => assignmentLine(one, true))];
  };
  const dates = new Set([...tours, ...assignments].map(({ date }) => date));
  return [...dates].sort(compareText).map((date) => ({
    date,
    data: [
      ...tours.filter((tour) => tour.date === date).flatMap(withAssignments),
      ...inOrder
        .filter((one) => one.date === date && !tourIds.has(one.tourId))
        .map((one) => assignmentLine(one, false)),
    ],
  }));
}

function tourLine(tour: OpenTour, count: number): TakeoverLine {
  return {
    ...identify('tour', tour),
    name: tour.name,
    detail: `${tour.ownerName}\n${t('takeover.assignments', { count })}`,
    isInTour: false,
  };
}

function assignmentLine(assignment: OpenAssignment, isInTour: boolean): TakeoverLine {
  const { clientName, addressText, ownerName, plannedStart, plannedEnd } = assignment;
  const lines = [formatTimeRange(plannedStart, plannedEnd), addressText];
  return {
    ...identify('assignment', assignment),
    name: clientName,
    detail: (isInTour ? lines : [...lines, ownerName]).join('\n'),
    isInTour,
  };
}

function identify(
  targetType: TakeoverRequest['targetType'],
  { id, ownerEmployeeId, ownerName, version }: OpenTour | OpenAssignment,
) {
  return {
    key: `${targetType}/${id}/${version}`,
    target: { targetType, targetId: id, fromEmployeeId: ownerEmployeeId, version },
    ownerName,
  };
}
