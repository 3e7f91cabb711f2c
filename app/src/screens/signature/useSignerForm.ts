import { yupResolver } from '@hookform/resolvers/yup';
import { SIGNER_ROLES, type SignerRole } from '@social-care-shift/core';
import { useRef } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { object, string } from 'yup';
import { t } from '../../i18n';
import { hasSameWords } from '../../utils/search';

interface Signer {
  signerName: string;
  signerRole: SignerRole;
}

export interface SignerForm {
  control: Control<Signer>;
  signer: Signer;
  isComplete: boolean;
  /** The role says client, but the name is somebody else's. */
  isDoubtful: boolean;
  chooseRole(role: SignerRole): void;
}

const schema = object({
  signerName: string()
    .trim()
    .required(() => t('refusal.missing_signer')),
  signerRole: string().oneOf(SIGNER_ROLES).required(),
});

/** Each role keeps its own name, so a wrong tap on the other role loses nothing that was typed. */
export function useSignerForm(clientName: string): SignerForm {
  const { control, reset } = useForm<Signer>({
    defaultValues: { signerName: clientName, signerRole: 'client' },
    resolver: yupResolver(schema),
    mode: 'onTouched',
  });
  const [signerName, signerRole] = useWatch({ control, name: ['signerName', 'signerRole'] });
  const names = useRef<Record<SignerRole, string>>({ client: clientName, representative: '' });
  const signer = { signerName, signerRole };
  const isDoubtful =
    signerRole === 'client' && signerName.trim() !== '' && !hasSameWords(signerName, clientName);

  return {
    control,
    signer,
    isComplete: schema.isValidSync(signer),
    isDoubtful,
    chooseRole(role) {
      if (role === signerRole) return;
      // A relative's name is often typed first, and their role chosen afterwards.
      names.current[isDoubtful ? role : signerRole] = signerName;
      reset({ signerRole: role, signerName: names.current[role] });
    },
  };
}
