import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import {
  BlankSlate,
  Button,
  Card,
  GroupLabel,
  Screen,
  SkeletonRows,
  TabHeader,
  useContentStyle,
} from '../../components';
import { usePlanRefresh } from '../../hooks/usePlan';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { selectTasks } from '../../store/tasks.selectors';
import { taskGroups } from './tasks.view';
import { TaskSummary } from './TaskSummary';

export function TasksScreen(): ReactNode {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const tasks = useAppSelector(selectTasks);
  const { refresh } = usePlanRefresh();
  const [isPulled, setPulled] = useState(false);

  function pull() {
    setPulled(true);
    void refresh().then(() => setPulled(false));
  }

  return (
    <Screen scrolls={false} header={<TabHeader title={t('common.tabs.Tasks')} />}>
      <SectionList
        sections={taskGroups(tasks)}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        contentContainerStyle={contentStyle}
        refreshing={isPulled}
        onRefresh={pull}
        ListEmptyComponent={NoTasks}
        renderSectionHeader={({ section }) => (
          <GroupLabel>{t(`tasks.status.${section.status}`)}</GroupLabel>
        )}
        renderItem={({ item }) => (
          <Card onPress={() => navigation.navigate('Task', { taskId: item.id })}>
            <TaskSummary task={item} titleVariant="strong" />
          </Card>
        )}
      />
    </Screen>
  );
}

function NoTasks(): ReactNode {
  const { refresh, isRefreshing } = usePlanRefresh();
  const isLoaded = useAppSelector((state) => state.plan.fetchedOn !== undefined);
  if (!isLoaded && isRefreshing) return <SkeletonRows count={3} />;
  const blank = isLoaded ? 'empty' : 'notLoaded';
  return (
    <BlankSlate
      icon={isLoaded ? ListChecks : CloudOff}
      title={t(`tasks.${blank}`)}
      message={t(`tasks.${blank}Hint`)}
    >
      <Button kind="outlined" label={t('common.refresh')} busy={isRefreshing} onPress={refresh} />
    </BlankSlate>
  );
}

export function useOpenTaskCount(): number {
  return useAppSelector(
    (state) => selectTasks(state).filter(({ status }) => status === 'open').length,
  );
}
