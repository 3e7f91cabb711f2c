import { yupResolver } from '@hookform/resolvers/yup';
import { completeTask, LIMITS, type Task } from '@social-care-shift/core';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import {
  BackHeader,
  BlankSlate,
  Button,
  Card,
  FormField,
  Screen,
  Text,
  TileLine,
  useNotify,
} from '../../components';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { useRecording } from '../../components/recording/useRecording';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { selectTasks } from '../../store/tasks.selectors';
import type { ScreenProps } from '../routes';
import { TaskSummary } from './TaskSummary';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  const task = useAppSelector(selectTasks).find(({ id }) => id === route.params.taskId);
  if (task) return <TaskDetail task={task} />;
  return (
    <Screen header={<BackHeader title={t('tasks.detailTitle')} />}>
      <BlankSlate icon={ListX} title={t('tasks.gone')} />
    </Screen>
  );
}

function TaskDetail({ task }: { task: Task }): ReactNode {
  const notify = useNotify();
  const { record } = useRecording();
  const max = LIMITS.textLength;
  const schema = object({
    comment: string().trim().defined().max(max, t('tasks.commentTooLong', { max })),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { comment: '' },
    resolver: yupResolver(schema),
  });
  const isOpen = task.status === 'open';
  const hasComment = useWatch({ control, name: 'comment' }).trim() !== '';
  const leave = useLeaveGuard(isOpen && hasComment, {
    title: t('common.note.discardTitle'),
    message: t('tasks.commentUnsaved'),
    confirm: t('common.note.discard'),
    cancel: t('common.note.keep'),
    destructive: true,
  });

  const markDone = handleSubmit(async ({ comment }) => {
    if (!(await record(completeTask(task, comment)))) return;
    notify(t('tasks.markedDone'));
    leave();
  });

  // In the footer, the comment stays above the keyboard however long the task's text is.
  const footer = isOpen && (
    <>
      <FormField
        control={control}
        name="comment"
        label={t('tasks.comment')}
        placeholder={t('tasks.comment')}
        labelHidden
        multiline
      />
      <Button icon={Check} label={t('tasks.markDone')} onPress={markDone} />
    </>
  );

  return (
    <Screen header={<BackHeader title={t('tasks.detailTitle')} />} footer={footer}>
      <Card>
        <TaskSummary task={task} titleVariant="name" />
        {task.body ? <Text selectable>{task.body}</Text> : null}
      </Card>
      {!isOpen && (
        <Card>
          <TileLine
            icon={CircleCheck}
            tone="green"
            title={t('tasks.status.done')}
            detail={task.comment}
          />
        </Card>
      )}
    </Screen>
  );
}
