import {
  compareText,
  type Day,
  type OpenAssignment,
  type OpenTakeovers,
  type OpenTour,
  type TakeoverRequest,
} from '@social-care-shift/core';
import type { Question } from '../../components/overlays/questions';
import { i18n, t } from '../../i18n';
import { formatDay, formatTimeRange } from '../../i18n/format';
import { dayOf } from '../../utils/calendar';

/** A list of no more assignments than fit a screen starts unfolded. */
const SHORT_LIST = 6;

/** A tour or an assignment that can be taken. */
export interface Offer {
  key: string;
  /** With the version that the carer is looking at. */
  target: Omit<TakeoverRequest, 'id'>;
  name: string;
  ownerName: string;
  /** The day under which the taker will find it. */
  date: Day;
  assignmentIds: string[];
  begun: boolean;
}

export interface TakeoverLine {
  key: string;
  name: string;
  detail: string;
  offer?: Offer;
  /** Set on the line that heads a group. */
  isUnfolded?: boolean;
  isInGroup?: boolean;
}

interface TakeoverDay {
  date: Day;
  data: TakeoverLine[];
}

/** One colleague's assignments of one tour, or of one day outside any tour. */
interface Group extends Pick<OpenAssignment, 'date' | 'ownerName' | 'tourName'> {
  key: string;
  assignments: OpenAssignment[];
  /** Set if they can be taken together. */
  tour?: OpenTour;
}

/** Per day: the tours in natural order, then what is in none. */
export function takeoverDays(
  list: OpenTakeovers,
  unfolded: Record<string, boolean>,
): TakeoverDay[] {
  const groups = groupsOf(list).sort(byTourName);
  const isShort = list.assignments.length <= SHORT_LIST;
  return [...new Set(groups.map(({ date }) => date))].sort(compareText).map((date) => ({
    date,
    data: groups
      .filter((group) => group.date === date)
      .flatMap((group) => groupLines(group, unfolded[group.key] ?? isShort)),
  }));
}

export function takeoverQuestion({
  name,
  ownerName: owner,
  date,
  assignmentIds,
  begun,
}: Offer): Question {
  const moves = t('takeover.moves', { day: formatDay(date), count: assignmentIds.length, owner });
  return {
    title: t('takeover.question', { name }),
    message: `${moves}\n\n${begun ? t('takeover.begun', { owner }) : t('takeover.reminder')}`,
    confirm: t('takeover.action'),
  };
}

export function acceptedText({ name, date }: Offer, today: Day): string {
  if (date === today) return t('takeover.accepted', { name });
  return t('takeover.acceptedFor', { name, day: formatDay(date) });
}

function groupsOf({ tours, assignments }: OpenTakeovers): Group[] {
  const groups = new Map<string, Group>();
  for (const one of [...assignments].sort((a, b) => compareText(a.plannedStart, b.plannedStart))) {
    const { id, date, ownerName, tourName } = one;
    const key = JSON.stringify([date, one.ownerEmployeeId, one.tourId]);
    if (!groups.has(key)) {
      const tour = tours.find(({ assignmentIds }) => assignmentIds.includes(id));
      groups.set(key, { key, date, ownerName, tourName, tour, assignments: [] });
    }
    groups.get(key)?.assignments.push(one);
  }
  return [...groups.values()];
}

function byTourName({ tourName: a }: Group, { tourName: b }: Group): number {
  return a && b ? a.localeCompare(b, i18n.language, { numeric: true }) : Number(!a) - Number(!b);
}

function groupLines(group: Group, isUnfolded: boolean): TakeoverLine[] {
  const { key, tour, ownerName, assignments } = group;
  const lines = assignments.map(assignmentLine);
  if (!tour && lines.length === 1) {
    return lines.map((line) => ({ ...line, detail: `${line.detail}\n${ownerName}` }));
  }
  const head = {
    key,
    name: group.tourName ?? t('takeover.alone'),
    detail: `${ownerName}\n${t('takeover.assignments', { count: assignments.length })}`,
    offer: tour && {
      ...identify('tour', tour),
      name: tour.name,
      date: tour.date,
      assignmentIds: assignments.map(({ id }) => id),
      begun: tour.begun,
    },
    isUnfolded,
  };
  return isUnfolded ? [head, ...lines.map((line) => ({ ...line, isInGroup: true }))] : [head];
}

function assignmentLine(assignment: OpenAssignment): TakeoverLine {
  const { clientName: name, addressText, plannedStart, plannedEnd } = assignment;
  const date = dayOf(plannedStart);
  const offer = {
    ...identify('assignment', assignment),
    name,
    date,
    assignmentIds: [assignment.id],
    begun: false,
  };
  const detail = `${formatTimeRange(plannedStart, plannedEnd)}\n${addressText}`;
  return { key: offer.key, name, detail, offer };
}

function identify(
  targetType: TakeoverRequest['targetType'],
  { id, ownerEmployeeId, ownerName, version }: OpenTour | OpenAssignment,
): Pick<Offer, 'key' | 'target' | 'ownerName'> {
  return {
    key: `${targetType}/${id}/${version}`,
    target: { targetType, targetId: id, fromEmployeeId: ownerEmployeeId, version },
    ownerName,
  };
}
