import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { BlankSlate, Button, Screen, useAsk, useNotify } from '../../components';
import { usePhone } from '../../hooks/account/usePhone';
import { t } from '../../i18n';

export function UnreadableScreen(): ReactNode {
  const phone = usePhone();
  const ask = useAsk();
  const notify = useNotify();

  async function attempt(opening: Promise<void>) {
    await opening;
    if (phone.session.getState().phase === 'unreadable') notify(t('startUp.still'), 'error');
  }

  async function setAside() {
    const agreed = await ask({
      title: t('startUp.setAsideTitle'),
      message: t('startUp.setAsideMessage'),
      confirm: t('startUp.setAsideConfirm'),
      destructive: true,
    });
    if (agreed) await attempt(phone.setAsideUnreadable());
  }

  return (
    <Screen>
      <BlankSlate
        icon={HardDrive}
        tone="red"
        title={t('startUp.unreadable')}
        message={t('startUp.unreadableHint')}
      >
        <Button label={t('common.retry')} onPress={() => attempt(phone.start())} />
        <Button kind="outlined" label={t('startUp.setAside')} onPress={setAside} />
      </BlankSlate>
    </Screen>
  );
}
