import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../components';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { useStyles, type Theme } from '../../theme';
import { describeQuantity, hasStepper, stepsFrom, type ChecklistLine } from './services.view';

interface Props {
  line: ChecklistLine;
  editable: boolean;
  onSet: (quantity: number) => unknown;
  /** These two are for a line that is ticked. */
  onRemove?: () => unknown;
  onType?: () => void;
}

export function ChecklistRow({ line, editable, onSet, onRemove, onType }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const { item, detail, quantity, whenTicked } = line;
  const ticked = quantity !== undefined;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        disabled={!editable}
        onPress={() => (ticked ? onRemove?.() : onSet(whenTicked))}
        style={[styles.toggle, !editable && styles.besideQuantity]}
      >
        <View style={[styles.box, ticked && styles.ticked, !editable && styles.locked]}>
          {ticked && <Icon icon={Check} color="onFill" />}
        </View>
        <View style={styles.texts}>
          <Text>{item.label}</Text>
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        </View>
      </Touchable>
      {ticked && editable && hasStepper(item) && (
        <QuantityStepper line={line} quantity={quantity} onSet={onSet} onType={onType} />
      )}
      {ticked && !editable && (
        <Text variant="strong" tabular>
          {describeQuantity(item, quantity)}
        </Text>
      )}
    </View>
  );
}

type StepperProps = Pick<Props, 'line' | 'onSet' | 'onType'> & { quantity: number };

function QuantityStepper({ line: { item }, quantity, onSet, onType }: StepperProps): ReactNode {
  const styles = useStyles(stylesFor);
  const { label } = item;
  const { less, more } = stepsFrom(item, quantity);
  const value = (
    <Text variant="action" tabular centered aria-live="polite" style={styles.value}>
      {formatQuantity(quantity)}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        kind="raised"
        repeats
        icon={Minus}
        label={t('assignment.services.less', { label })}
        disabled={less === undefined}
        onPress={() => less && onSet(less)}
      />
      {item.unit === 'minutes' ? (
        <Touchable
          aria-label={t('assignment.services.type', { label, quantity: formatQuantity(quantity) })}
          onPress={() => onType?.()}
          style={styles.typable}
        >
          {value}
        </Touchable>
      ) : (
        value
      )}
      <IconButton
        kind="raised"
        repeats
        icon={Plus}
        label={t('assignment.services.more', { label })}
        disabled={more === undefined}
        onPress={() => more && onSet(more)}
      />
    </View>
  );
}

const stylesFor = ({ colors, radius, space, target }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: space.sm,
      paddingVertical: 3,
    },
    // Sized by its label, so the stepper moves below a long German word and does not break it.
    toggle: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: target.min,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 3,
    },
    besideQuantity: { flexBasis: 160 * PixelRatio.getFontScale() },
    box: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.muted,
      borderRadius: 8,
    },
    ticked: { borderColor: colors.green, backgroundColor: colors.green },
    locked: { opacity: 0.5 },
    texts: { flexShrink: 1 },
    stepper: { flexDirection: 'row', alignItems: 'center' },
    value: { minWidth: 32, paddingHorizontal: space.xs },
    typable: {
      minWidth: target.min,
      minHeight: target.min,
      justifyContent: 'center',
      marginHorizontal: space.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.input,
    },
  });
