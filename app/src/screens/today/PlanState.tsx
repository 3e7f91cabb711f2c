import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { BlankSlate, Button, SkeletonRows } from '../../components';
import type { CarerDay } from '../../hooks/usePlan';
import { t } from '../../i18n';

/** Stands where a day's assignments would be. Only a day that is known can be called empty. */
export function PlanState({ day }: { day: CarerDay }): ReactNode {
  switch (day.plan) {
    case 'loading':
      return <SkeletonRows />;
    case 'offline':
      return (
        <BlankSlate
          icon={WifiOff}
          tone="amber"
          title={t('today.offline')}
          message={t('today.offlineHint')}
        />
      );
    case 'failed':
      return (
        <BlankSlate
          icon={CloudAlert}
          tone="red"
          title={t('today.failed')}
          message={t('today.failedHint')}
        >
          <Button kind="outlined" label={t('common.retry')} onPress={day.refresh} />
        </BlankSlate>
      );
    case 'known':
      return (
        day.assignments.length === 0 && (
          <BlankSlate
            icon={CalendarCheck}
            title={t('today.empty')}
            message={t('today.emptyHint')}
          />
        )
      );
  }
}
