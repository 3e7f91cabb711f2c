import { brokenBound, MINUTE, type EditRange } from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatTimeOfDay, formatTimeRange } from '../../i18n/format';

export interface TimeEditView {
  range: string;
  /** Why the range is narrower than 15 minutes each way. */
  limits: string[];
  refusal?: string;
  canGoEarlier: boolean;
  canGoLater: boolean;
}

export function timeEditView(range: EditRange, picked: number): TimeEditView {
  const explain = (side: 'earliest' | 'latest'): string =>
    t(`timeEdit.${side}`, {
      time: formatTimeOfDay(range[side].at),
      reason: t(`timeEdit.reason.${range[side].reason}`),
    });
  const sides = ['earliest', 'latest'] as const;
  const broken = sides.find((side) => range[side] === brokenBound(range, picked));
  return {
    range: t('timeEdit.range', {
      captured: formatTimeOfDay(range.captured),
      range: formatTimeRange(range.earliest.at, range.latest.at),
    }),
    limits: sides
      .filter((side) => side !== broken && range[side].reason !== 'tolerance')
      .map(explain),
    refusal: broken && explain(broken),
    canGoEarlier: brokenBound(range, picked - MINUTE) !== range.earliest,
    canGoLater: brokenBound(range, picked + MINUTE) !== range.latest,
  };
}
