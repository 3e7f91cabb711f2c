import { LIMITS, SIGNER_ROLES } from '@social-care-shift/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ButtonRow, Choice, FormField, IconButton, Text } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import type { SigningSummary } from './signature.view';
import { SignedServices } from './SignedServices';
import type { SignerForm } from './useSignerForm';

interface Props {
  summary: SigningSummary;
  form: SignerForm;
  onClose: () => void;
}

/** What is signed, and by whom. All but the name scrolls away when the keyboard takes the room. */
export function SignerPanel({ summary, form, onClose }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
        <View style={styles.header}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <View style={styles.fill}>
            <Text variant="strong" role="heading" numberOfLines={2}>
              {summary.clientName}
            </Text>
            <Text variant="secondary" color="muted" tabular>
              {summary.when}
            </Text>
          </View>
        </View>
        <SignedServices services={summary.services} />
        <View role="radiogroup" aria-label={t('signature.signerRole')}>
          <ButtonRow>
            {SIGNER_ROLES.map((role) => (
              <Choice
                key={role}
                label={t(`signature.role.${role}`)}
                chosen={role === form.signer.signerRole}
                onPress={() => form.chooseRole(role)}
              />
            ))}
          </ButtonRow>
        </View>
      </ScrollView>
      <FormField
        control={form.control}
        name="signerName"
        label={t('signature.signerName')}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        disableFullscreenUI
        // Or on iOS, a hand that rests here would keep the touches from the pen.
        rejectResponderTermination={false}
      />
    </>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    scrolled: { flexGrow: 1, gap: space.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    fill: { flex: 1 },
  });
