import Constants from 'expo-constants';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BackHeader,
  ButtonRow,
  Card,
  CardHeading,
  CardRow,
  Choice,
  Screen,
  Text,
} from '../../components';
import { useSession, useSessionManager, useSignInState } from '../../hooks/useSession';
import { i18n, LANGUAGES, t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { monogram } from './settings.view';
import { SignOut } from './SignOut';

export function SettingsScreen(): ReactNode {
  const styles = useStyles(stylesFor);
  const sessionManager = useSessionManager();
  const { login } = useSignInState();
  const session = useSession();
  const { employee } = login ?? session;
  useEffect(() => void sessionManager.refreshEmployee(), [sessionManager]);
  return (
    <Screen header={<BackHeader title={t('common.settings')} />} footer={<SignOut />}>
      <Card style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color="accent" maxFontSizeMultiplier={1}>
            {monogram(employee.displayName)}
          </Text>
        </View>
        <View style={styles.names}>
          <Text variant="heading">{employee.displayName}</Text>
          <Text variant="secondary" color="muted">
            {t('settings.personnelNo', { number: employee.personnelNo })}
          </Text>
        </View>
      </Card>
      <Card rows>
        <CardHeading icon={Languages} title={t('settings.language')} />
        <View role="radiogroup" aria-label={t('settings.language')} style={styles.languages}>
          <ButtonRow>
            {LANGUAGES.map((language) => (
              <Choice
                key={language}
                label={t(`settings.languages.${language}`)}
                chosen={language === i18n.language}
                onPress={() => sessionManager.setLanguage(language)}
              />
            ))}
          </ButtonRow>
        </View>
      </Card>
      <Card rows>
        <CardRow first label={t('settings.username')} value={login?.username} />
        <CardRow label={t('settings.organisation')} value={login?.orgCode} />
        <CardRow label={t('settings.version')} value={Constants.expoConfig?.version} />
      </Card>
    </Screen>
  );
}

const stylesFor = ({ washes, radius, space }: Theme) =>
  StyleSheet.create({
    profile: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
    avatar: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: washes.accent,
    },
    names: { flex: 1 },
    languages: { marginBottom: 10 },
  });
