import { useFocusEffect } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, type ReactNode } from 'react';
import { Banner } from '../../components';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { planActions } from '../../store/plan.slice';
import { changesText, describeCause } from './planNews.view';

/** What has become of this visit in the plan. A change counts as seen once the carer moves on. */
export function PlanNews({ assignment }: { assignment: CarerAssignment }): ReactNode {
  const { store } = useSession();
  const { id, plannedStart, changes, withdrawal } = assignment;
  const markSeen = useCallback(() => void store.dispatch(planActions.changesSeen(id)), [store, id]);
  useFocusEffect(useCallback(() => markSeen, [markSeen]));

  if (withdrawal) {
    return (
      <Banner
        urgent
        tone="red"
        icon={CalendarX}
        title={describeCause(withdrawal)}
        message={t('planNews.stillYours')}
      />
    );
  }
  if (!changes) return null;
  return (
    <Banner
      urgent
      tone="blue"
      icon={CalendarClock}
      title={changes[0]?.kind === 'new' ? undefined : t('planNews.title')}
      message={changesText(changes, plannedStart)}
      onClose={markSeen}
    />
  );
}
