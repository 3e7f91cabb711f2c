import {
  ACTIVITY_TYPES,
  stopActivity,
  totalSeconds,
  type ActivityType,
} from '@social-care-shift/core';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatTimer } from '../../i18n/format';
import { Button, ButtonRow } from '../common/Button';
import { Text, Ticking } from '../common/Text';
import { Choice } from '../forms/Choice';
import { Sheet } from '../overlays/Sheet';
import { activityView } from './activity.view';
import { ENTRY_ICONS } from './entryIcons';
import { useRecording } from './useRecording';
import { useStartActivity } from './useStart';

/** Chooses, starts and stops an activity. Closing the sheet leaves it running. */
export function ActivitySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { record } = useRecording();
  const startActivity = useStartActivity();
  const work = useAppSelector((state) => state.journal.work);
  const [choice, setChoice] = useState<ActivityType>();
  const { running, chosen, caption, start, canStop } = activityView(work, choice);

  const buttons = (
    <ButtonRow>
      {canStop && (
        <Button
          large
          kind={start ? 'outlined' : 'filled'}
          icon={Square}
          label={t('workTime.sheet.stop')}
          onPress={() => record(stopActivity)}
        />
      )}
      {start && (
        <Button
          icon={Play}
          label={t(`workTime.sheet.${start}`)}
          onPress={() => startActivity(chosen)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Sheet title={t('workTime.kind.activity')} onClose={onClose} footer={buttons}>
      <View style={styles.clock}>
        <Text
          role="timer"
          variant="display"
          color={running ? 'text' : 'muted'}
          tabular
          centered
          maxFontSizeMultiplier={1.3}
        >
          <Ticking text={(now) => formatTimer(running ? totalSeconds([running], now) : 0)} />
        </Text>
        <Text variant="secondary" color="muted" centered>
          {caption}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('workTime.sheet.choose')} style={styles.choices}>
        {ACTIVITY_TYPES.map((type) => (
          <Choice
            key={type}
            icon={ENTRY_ICONS[type]}
            label={t(`workTime.activity.${type}`)}
            chosen={type === chosen}
            onPress={() => setChoice(type)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ clock: { marginBottom: 6 }, choices: { gap: 10 } });
