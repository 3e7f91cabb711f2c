import { MINUTE, type Task } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, ToneChip } from '../../components';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { useStyles, type TextVariant, type Theme } from '../../theme';
import { describeDue, PRIORITY_TONES } from './tasks.view';

interface Props {
  task: Task;
  titleVariant: TextVariant;
}

/** A task's title, due date and priority. */
export function TaskSummary({ task, titleVariant }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const due = describeDue(task, useNow(MINUTE));
  const isDone = task.status === 'done';
  return (
    <View style={styles.summary}>
      <Text variant={titleVariant} color={isDone ? 'muted' : 'text'}>
        {task.title}
      </Text>
      <View style={styles.facts}>
        <Text variant="secondary" color={due.isOverdue ? 'red' : 'muted'}>
          {due.text}
        </Text>
        <ToneChip
          tone={isDone ? 'neutral' : PRIORITY_TONES[task.priority]}
          label={t(`tasks.priority.${task.priority}`)}
        />
      </View>
    </View>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    summary: { gap: space.xs },
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: space.xs,
    },
  });
