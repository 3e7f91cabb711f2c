import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner, Button, useNotify } from '../../components';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { phoneNumbersIn } from './phoneNumbers';

interface Props {
  tone: Tone;
  icon: LucideIcon;
  text: string;
}

/** A note from the office, with a button for each phone number: a link is too small for gloves. */
export function ClientNote({ tone, icon, text }: Props): ReactNode {
  const notify = useNotify();
  const dial = (number: string) =>
    Linking.openURL(`tel:${number}`).catch(() => notify(t('assignment.cannotCall'), 'error'));
  return (
    <>
      <Banner tone={tone} icon={icon} message={text} />
      {phoneNumbersIn(text).map(({ written, dialled }) => (
        <Button
          key={dialled}
          kind="outlined"
          icon={Phone}
          label={t('assignment.call', { number: written })}
          onPress={() => dial(dialled)}
        />
      ))}
    </>
  );
}
