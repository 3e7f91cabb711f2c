import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Ticking, TileLine, Touchable } from '../../components';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import type { WorkLine } from './workTime.view';

interface Props extends WorkLine {
  icon: LucideIcon;
  tone: Tone;
  title: string;
}

/** A day's worked time, which opens the entries that it is made of. */
export function TimeLink({ date, figure, ...line }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('workTime.entries.title')}
      onPress={() => navigation.navigate('TimeEntries', { date })}
      style={styles.link}
    >
      <View style={styles.line}>
        <TileLine {...line}>
          {figure && (
            <Text variant="heading" tabular>
              <Ticking text={figure} />
            </Text>
          )}
        </TileLine>
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, for a target of full height.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    margin: -6,
    padding: 6,
    borderRadius: 12,
  },
  line: { flex: 1 },
});
