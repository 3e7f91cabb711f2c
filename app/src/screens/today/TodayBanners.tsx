import { MINUTE } from '@social-care-shift/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Banner, OfflineBanner } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useAppSelector, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { planActions } from '../../store/plan.slice';
import { withdrawalsText } from '../assignment/planNews.view';
import { workHint } from './today.view';

/** What the carer should know before going on. */
export function TodayBanners({ isStale }: { isStale: boolean }): ReactNode {
  const { store } = useSession();
  const now = useNow(MINUTE);
  const today = useAppSelector((state) => state.runtime.today);
  const online = useAppSelector((state) => state.runtime.online);
  const clockSkewed = useAppSelector((state) => state.runtime.clockSkewed);
  const withdrawals = useAppSelector((state) => state.plan.withdrawals);
  const hint = useAppSelector((state) => workHint(state.journal.work, now));
  return (
    <>
      <OfflineBanner />
      {isStale && online && <Banner tone="amber" icon={RefreshCwOff} message={t('today.stale')} />}
      {clockSkewed && <Banner tone="red" icon={ClockAlert} message={t('today.clockSkewed')} />}
      {withdrawals.length > 0 && (
        <Banner
          urgent
          tone="blue"
          icon={CalendarX}
          message={withdrawalsText(withdrawals, today)}
          onClose={() => store.dispatch(planActions.withdrawalsSeen())}
        />
      )}
      {hint && <Banner tone="amber" icon={Timer} message={hint} />}
    </>
  );
}
