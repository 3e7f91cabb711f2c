import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { t } from '../../i18n';
import { TYPE_SCALE, useActiveTheme, useStyles, type Theme } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text, TextScaleLimit } from '../common/Text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'selectionColor' | 'cursorColor' | 'secureTextEntry'
> {
  label: string;
  /** For a field whose placeholder and place say enough. Screen readers still get the label. */
  labelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
  /** Hides the text, with a button to show it. */
  secret?: boolean;
  ref?: Ref<NativeInput>;
}

export function TextField({
  label,
  labelHidden,
  icon,
  error,
  secret,
  ...input
}: TextFieldProps): ReactNode {
  const { dark } = useActiveTheme();
  const styles = useStyles(stylesFor);
  const scaleLimit = useContext(TextScaleLimit);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      <View>
        <TextInput
          {...input}
          mode="outlined"
          dense
          maxFontSizeMultiplier={scaleLimit}
          aria-label={label}
          aria-invalid={error !== undefined}
          error={error !== undefined}
          secureTextEntry={secret && !revealed}
          keyboardAppearance={dark ? 'dark' : 'light'}
          outlineStyle={styles.outline}
          // Flattened, or on the web Paper's inline padding would beat these classes.
          contentStyle={StyleSheet.flatten([
            styles.input,
            icon && styles.afterIcon,
            secret && styles.beforeButton,
            input.multiline && !labelHidden && styles.tall,
          ])}
        />
        {icon && (
          <View style={[styles.adornment, styles.icon]}>
            <Icon icon={icon} color="muted" size={18} />
          </View>
        )}
        {secret && (
          <View style={[styles.adornment, styles.button]}>
            <IconButton
              kind="plain"
              icon={revealed ? EyeOff : Eye}
              label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
      {error !== undefined && (
        <Text variant="label" color="red" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField {...props} placeholder={props.label} labelHidden icon={Search} autoCorrect={false} />
  );
}

const stylesFor = ({ colors, radius, target }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    outline: { borderRadius: radius.input, backgroundColor: colors.card },
    input: {
      ...TYPE_SCALE.body,
      height: 'auto',
      minHeight: 52,
      maxHeight: 180,
      paddingTop: 14,
      paddingBottom: 14,
      paddingLeft: 14,
      paddingRight: 14,
    },
    tall: { minHeight: 120 },
    afterIcon: { paddingLeft: 42 },
    beforeButton: { paddingRight: target.min },
    adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
    icon: { left: 15, pointerEvents: 'none' },
    button: { right: 2 },
  });
