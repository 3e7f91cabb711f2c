import { LIMITS, SIGNER_ROLES } from '@social-care-shift/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ButtonRow, Choice, FormField, HEADER_SCALE, IconButton, Text } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import type { SigningSummary } from './signature.view';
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
            <Text variant="action" role="heading" maxFontSizeMultiplier={HEADER_SCALE}>
              {summary.clientName}
            </Text>
            <Text variant="secondary" color="muted" tabular maxFontSizeMultiplier={HEADER_SCALE}>
              {summary.when}
            </Text>
          </View>
        </View>
        <ServiceList services={summary.services} />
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
      />
    </>
  );
}

function ServiceList({ services }: Pick<SigningSummary, 'services'>): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.services}>
      <ScrollView
        role="list"
        aria-label={t('signature.summary')}
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.list}
      >
        {services.map(({ code, label, quantity }) => (
          <View key={code} accessible role="listitem" style={styles.service}>
            <Text variant="label" style={styles.fill}>
              {label}
            </Text>
            <Text variant="button" tabular>
              {quantity}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const stylesFor = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    scrolled: { flexGrow: 1, gap: space.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    fill: { flex: 1 },
    services: {
      flexGrow: 1,
      minHeight: 80,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    list: { gap: 6, paddingHorizontal: 14, paddingVertical: space.md },
    service: { flexDirection: 'row', gap: space.sm },
  });
