import type { Signature } from '@social-care-shift/core';
import Ban from 'lucide-react-native/icons/ban';
import PenOff from 'lucide-react-native/icons/pen-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Choice, Sheet, Text } from '../../components';
import { t } from '../../i18n';

type Reason = Exclude<Signature['status'], 'signed'>;

const REASONS = [
  { reason: 'refused', icon: Ban },
  { reason: 'unable', icon: PenOff },
] as const;

interface Props {
  onConfirm: (reason: Reason) => unknown;
  onClose: () => void;
}

export function NoSignatureSheet({ onConfirm, onClose }: Props): ReactNode {
  const [chosen, setChosen] = useState<Reason>();
  const title = t('signature.without.title');
  const confirm = (
    <Button
      label={t('signature.without.confirm')}
      disabled={!chosen}
      onPress={() => chosen && onConfirm(chosen)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={confirm}>
      <View role="radiogroup" aria-label={title} style={styles.reasons}>
        {REASONS.map(({ reason, icon }) => (
          <Choice
            key={reason}
            icon={icon}
            label={t(`signature.outcome.${reason}`)}
            chosen={reason === chosen}
            onPress={() => setChosen(reason)}
          />
        ))}
      </View>
      <Text variant="secondary" color="muted">
        {t('signature.without.hint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ reasons: { gap: 10 } });
