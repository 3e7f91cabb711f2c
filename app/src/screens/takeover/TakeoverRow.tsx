import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text, Touchable } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import type { Offer, TakeoverLine } from './takeover.view';

interface Props {
  line: TakeoverLine;
  online: boolean;
  /** Of the offer whose result is awaited. */
  busyKey?: string;
  onTakeOver: (offer: Offer) => unknown;
  onFold: () => void;
}

export function TakeoverRow({ line, online, busyKey, onTakeOver, onFold }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const { offer, isUnfolded } = line;
  const isGroup = isUnfolded !== undefined;
  const texts = (
    <View style={styles.texts}>
      <Text variant={isGroup ? 'heading' : 'strong'}>{line.name}</Text>
      <Text variant="secondary" color="muted">
        {line.detail}
      </Text>
    </View>
  );
  return (
    <Card style={[styles.row, line.isInGroup && styles.inGroup]}>
      {isGroup ? (
        <Touchable aria-expanded={isUnfolded} onPress={onFold} style={styles.label}>
          <Icon icon={isUnfolded ? ChevronDown : ChevronRight} color="muted" />
          {texts}
        </Touchable>
      ) : (
        <View style={styles.label}>{texts}</View>
      )}
      {offer && (
        <Button
          kind={isGroup ? 'filled' : 'outlined'}
          large={false}
          label={t('takeover.action')}
          aria-label={t('takeover.actionFor', { name: line.name })}
          busy={offer.key === busyKey}
          disabled={!online || (busyKey ?? offer.key) !== offer.key}
          onPress={() => onTakeOver(offer)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const stylesFor = ({ radius, space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    inGroup: { marginLeft: space.lg, paddingVertical: 10 },
    label: {
      flexGrow: 1,
      flexBasis: 110,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      borderRadius: radius.button,
    },
    texts: { flex: 1 },
    button: { paddingHorizontal: space.md },
  });
