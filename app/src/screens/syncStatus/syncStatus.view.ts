import { lookUp, type ActivityType, type TimeEntry } from '@social-care-shift/core';
import { describeCorrection } from '../../components/corrections/correction.view';
import { t } from '../../i18n';
import { entryName, formatTimeOrDay } from '../../i18n/format';
import {
  MAX_ATTEMPTS,
  type Delivery,
  type OutboxItem,
  type Rejection,
} from '../../sync/state/outbox';

export interface ItemView {
  symbol: TimeEntry['kind'] | ActivityType | 'signature' | 'task';
  title: string;
  detail: string;
}

const REFUSALS = {
  already_signed: 'already_signed',
  hash_mismatch: 'hash_mismatch',
  too_large: 'too_large',
  not_found: 'notYours',
  forbidden: 'notYours',
  end_not_after_start: 'times',
  edit_out_of_range: 'times',
  missing_time: 'times',
  times_mismatch: 'times',
  no_service: 'services',
} as const;

/** An undone start or a correction names no client, so that comes from the plan. */
export function itemView(item: OutboxItem, today: string, plannedClient?: string): ItemView {
  const at = (name: string | undefined, time: string): string =>
    [name, formatTimeOrDay(time, today)].filter(Boolean).join(' · ');
  switch (item.entity) {
    case 'assignment': {
      const { status, actualStart, client, planned, missed } = item.payload;
      return {
        symbol: status === 'signed' ? 'signature' : 'assignment',
        title: at(
          client?.displayName ?? plannedClient,
          actualStart ?? planned?.start ?? item.createdAt,
        ),
        detail: missed ? t('common.status.missed') : t(`sync.what.${status}`),
      };
    }
    case 'timeEntry': {
      const { entry } = item.payload;
      return {
        symbol: entry.activityType ?? entry.kind,
        title: at(entryName(entry), entry.start),
        detail: t(`sync.what.${entry.kind}`),
      };
    }
    case 'task': {
      const title = at(item.payload.title, item.createdAt);
      return { symbol: 'task', title, detail: t('sync.what.task') };
    }
    case 'correction': {
      const { kind } = item.payload;
      return {
        symbol: kind,
        title: `${t('sync.what.correction')} · ${plannedClient ?? t(`workTime.kind.${kind}`)}`,
        detail: describeCorrection(item.payload),
      };
    }
  }
}

/** What went wrong, if anything has, and where the record is now. */
export function troubleText(
  { error, copyKept }: Delivery,
  saveFailed: boolean,
): string | undefined {
  const onPhone = t(saveFailed ? 'sync.where.inMemory' : 'sync.where.onPhone');
  if (error?.cause === 'refused') {
    const reason = t(`sync.refused.${lookUp(REFUSALS, error.code) ?? 'other'}`, {
      code: error.code,
    });
    return `${reason} ${error.kept ? t('sync.where.atOffice') : `${onPhone} ${t('sync.tellOffice')}`}`;
  }
  if (copyKept) return t('sync.unprocessed');
  return error && `${t('sync.gaveUp', { attempts: MAX_ATTEMPTS })} ${onPhone}`;
}

export interface OutboxSection {
  key: Rejection['cause'] | 'pending';
  data: OutboxItem[];
}

/** Rejected items first, since they may need the carer. */
export function outboxSections(outbox: OutboxItem[]): OutboxSection[] {
  return (['refused', 'unreachable', 'pending'] as const)
    .map((key) => ({
      key,
      data: outbox.filter(({ error }) => (error?.cause ?? 'pending') === key),
    }))
    .filter(({ data }) => data.length > 0);
}
