import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Fragment, useCallback, type ReactNode, type Ref } from 'react';
import { Platform, type View } from 'react-native';
import { Button, IconButton } from '../../components';
import type { CarerDay } from '../../hooks/usePlan';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { AssignmentRow } from './AssignmentRow';
import { GroupHeading } from './GroupHeading';
import { tourGroups } from './today.view';

interface Props {
  date: string;
  day: CarerDay;
  leftOver: CarerAssignment[];
  nextId?: string;
  nextRef: Ref<View>;
}

/** What is left over from other days, then the day's tours. */
export function AssignmentList({ date, day, leftOver, nextId, nextRef }: Props): ReactNode {
  const navigation = useNavigation();
  const groups = tourGroups(day.assignments, day.tours);

  const open = useCallback(
    (assignment: CarerAssignment) =>
      navigation.navigate('Assignment', { assignmentId: assignment.id, date: assignment.date }),
    [navigation],
  );
  const row = (assignment: CarerAssignment) => {
    const isNext = assignment.id === nextId;
    return (
      <AssignmentRow
        key={assignment.id}
        ref={isNext ? nextRef : undefined}
        assignment={assignment}
        shownDay={date}
        isNext={isNext}
        onOpen={open}
      />
    );
  };

  const actions = (
    <>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && (
        <IconButton
          kind="plain"
          color="accent"
          icon={RefreshCw}
          label={t('common.refresh')}
          disabled={day.isRefreshing}
          onPress={day.refresh}
        />
      )}
      <Button
        kind="plain"
        icon={ArrowLeftRight}
        label={t('today.takeOver')}
        onPress={() => navigation.navigate('TakeOver')}
      />
    </>
  );

  return (
    <>
      {leftOver.length > 0 && <GroupHeading title={t('today.unfinished')} />}
      {leftOver.map(row)}
      {groups.length === 0 && <GroupHeading title={t('today.assignments')}>{actions}</GroupHeading>}
      {groups.map(({ key, title, progress, assignments }, index) => (
        <Fragment key={key}>
          <GroupHeading title={title} progress={progress}>
            {index === 0 && actions}
          </GroupHeading>
          {assignments.map(row)}
        </Fragment>
      ))}
    </>
  );
}
