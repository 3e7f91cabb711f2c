import type { AssignmentStatus } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { t } from '../../i18n';
import { TYPE_SCALE, useActiveTheme, useStyles, type Theme, type Tone } from '../../theme';

type Status = AssignmentStatus | 'missed' | 'rejected';

const TONES: Record<Status, Tone> = {
  planned: 'neutral',
  in_progress: 'blue',
  paused: 'amber',
  ended: 'amber',
  signed: 'green',
  transmitted: 'purple',
  missed: 'accent',
  rejected: 'red',
};

/** Paper cuts a chip's label to one line. */
const ONE_LINE_SCALE = 1.5;

export function AssignmentChip({ status }: { status: Status }): ReactNode {
  return <ToneChip tone={TONES[status]} label={t(`common.status.${status}`)} />;
}

export function ToneChip({ tone, label }: { tone: Tone; label: string }): ReactNode {
  const { colors, washes } = useActiveTheme();
  const styles = useStyles(stylesFor);
  return (
    <View accessible style={styles.frame}>
      <Chip
        compact
        maxFontSizeMultiplier={ONE_LINE_SCALE}
        mode="outlined"
        accessibilityRole="text"
        style={[styles.chip, { backgroundColor: washes[tone], borderColor: colors[tone] }]}
        textStyle={[styles.label, { color: colors[tone] }]}
      >
        {label}
      </Chip>
    </View>
  );
}

const stylesFor = ({ radius, space }: Theme) =>
  StyleSheet.create({
    frame: { maxWidth: '100%', flexDirection: 'row', pointerEvents: 'none' },
    chip: { flexShrink: 1, borderRadius: radius.round },
    label: {
      ...TYPE_SCALE.small,
      minHeight: 0,
      marginVertical: space.xs,
      marginLeft: 10,
      marginRight: 10,
    },
  });
