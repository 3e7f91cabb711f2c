import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';

interface Props {
  /** Saves width, because a second row of buttons would come out of the pad. */
  compact: boolean;
  canConfirm: boolean;
  onClear: () => void;
  onNoSignature: () => void;
  onConfirm: () => unknown;
}

export function PadActions({ compact, canConfirm, ...on }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const clear = { icon: Eraser, label: t('signature.clear'), onPress: on.onClear, underHand: true };
  return (
    <View style={styles.row}>
      {compact ? (
        <IconButton {...clear} />
      ) : (
        <Button {...clear} large kind="outlined" style={styles.minor} />
      )}
      <Button
        large={!compact}
        kind="outlined"
        label={t('signature.without.action')}
        underHand
        onPress={on.onNoSignature}
        style={styles.minor}
      />
      <Button
        icon={compact ? undefined : Check}
        label={t('signature.confirm')}
        disabled={!canConfirm}
        underHand
        onPress={on.onConfirm}
        style={styles.main}
      />
    </View>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    minor: { flexGrow: 1 },
    main: { flexGrow: 8, paddingHorizontal: space.md },
  });
