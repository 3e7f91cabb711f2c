import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CarerDay } from '../../hooks/account/useDay';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { AssignmentRow } from './AssignmentRow';
import { GroupHeading } from './GroupHeading';
import { tourGroups } from './today.view';

interface Props {
  date: string;
  day: CarerDay;
  unfinished: CarerAssignment[];
  nextId?: string;
  nextRef: Ref<View>;
}

/** What is left over from other days, then the day's tours. */
export function AssignmentList({ date, day, unfinished, nextId, nextRef }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leftOver = unfinished.filter((assignment) => assignment.date !== date);
  const groups = tourGroups(day.assignments, day.tours, t);

  const open = useCallback(
    (assignment: CarerAssignment) =>
      navigation.navigate('Assignment', { assignmentId: assignment.id, date: assignment.date }),
    [navigation],
  );
  const row = (assignment: CarerAssignment) => {
    const isNext = assignment.id === nextId;
    return (
      <View key={assignment.id} ref={isNext ? nextRef : undefined} collapsable={false}>
        <AssignmentRow assignment={assignment} shownDay={date} isNext={isNext} onOpen={open} />
      </View>
    );
  };

  return (
    <>
      {leftOver.length > 0 && <GroupHeading title={t('today.unfinished')} />}
      {leftOver.map(row)}
      {groups.length === 0 && <GroupHeading title={t('today.assignments')} withTakeOver />}
      {groups.map(({ key, title, progress, assignments }, index) => (
        <Fragment key={key}>
          <GroupHeading title={title} progress={progress} withTakeOver={index === 0} />
          {assignments.map(row)}
        </Fragment>
      ))}
    </>
  );
}
