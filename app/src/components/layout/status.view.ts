import { t } from '../../i18n';
import type { SyncStatus } from '../../store/status.selectors';

/** The gravest first. */
const TOPICS = ['hasSetAside', 'refused', 'pending', 'unconfirmedMessages', 'isAllSent'] as const;

export interface StatusNotice {
  topic: (typeof TOPICS)[number];
  text: string;
}

/** The status in words: each thing that keeps the app from saying that all is sent, or else that. */
export function statusNotices(status: SyncStatus): StatusNotice[] {
  return TOPICS.filter((topic) => status[topic]).map((topic) => ({
    topic,
    text: t(`sync.status.${topic}`, { count: Number(status[topic]) }),
  }));
}
