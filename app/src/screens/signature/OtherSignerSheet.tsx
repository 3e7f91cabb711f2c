import type { SignerRole } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Sheet, Text } from '../../components';
import { t } from '../../i18n';

interface Props {
  signerName: string;
  clientName: string;
  onChoose: (role: SignerRole) => unknown;
  onClose: () => void;
}

/** Asks before somebody with another name is filed as the client. Closing it files nothing. */
export function OtherSignerSheet({ signerName, clientName, onChoose, onClose }: Props): ReactNode {
  const roles = (
    <ButtonRow>
      <Button
        large
        kind="outlined"
        label={t('signature.otherName.client')}
        onPress={() => onChoose('client')}
      />
      <Button
        label={t('signature.otherName.representative')}
        onPress={() => onChoose('representative')}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={t('signature.otherName.title')} onClose={onClose} footer={roles}>
      <Text color="muted">{t('signature.otherName.message', { signerName, clientName })}</Text>
    </Sheet>
  );
}
