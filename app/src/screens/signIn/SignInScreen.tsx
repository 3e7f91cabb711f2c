import { yupResolver } from '@hookform/resolvers/yup';
import { LIMITS } from '@social-care-shift/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner, Button, FormField, Text, UnsavedBanner } from '../../components';
import { useSessionManager, useSignInState } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { SignInResult } from '../../session/sessionManager';
import { useStyles, type Theme } from '../../theme';
import { Glows } from './Glows';
import { credentialsForm, signInNotices } from './signIn.view';
import { Wordmark } from './Wordmark';

export function SignInScreen(): ReactNode {
  const styles = useStyles(stylesFor);
  const session = useSignInState();
  const scroll = useRef<ScrollView>(null);
  const height = useRef(0);

  /** The form ends with its button, so scrolling there keeps both above a rising keyboard. */
  function followKeyboard(newHeight: number) {
    if (newHeight < height.current) scroll.current?.scrollToEnd();
    height.current = newHeight;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Glows />
      <SafeAreaView style={styles.fill}>
        <ScrollView
          ref={scroll}
          onLayout={({ nativeEvent }) => followKeyboard(nativeEvent.layout.height)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Wordmark />
          <View style={styles.intro}>
            <Text variant="title" role="heading">
              {t('signIn.title')}
            </Text>
            <Text color="muted">{t('signIn.tagline')}</Text>
          </View>
          {session.hasUnsavedWork && <UnsavedBanner />}
          {signInNotices(session).map((notice) => (
            <Banner key={notice} tone="amber" icon={Info} message={notice} />
          ))}
          <CredentialsForm />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

function CredentialsForm(): ReactNode {
  const styles = useStyles(stylesFor);
  const sessionManager = useSessionManager();
  const { login } = useSignInState();
  const [result, setResult] = useState<SignInResult>();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { orgCode: login?.orgCode ?? '', username: login?.username ?? '', password: '' },
    resolver: yupResolver(credentialsForm()),
  });
  const submit = handleSubmit(async (credentials) => {
    setResult(undefined);
    setResult(await sessionManager.signIn(credentials));
  });
  const field = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    maxLength: LIMITS.nameLength,
    returnKeyType: 'next',
  } as const;

  return (
    <>
      <FormField
        {...field}
        name="orgCode"
        label={t('signIn.orgCode')}
        icon={House}
        autoComplete="off"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormField
        {...field}
        name="username"
        label={t('signIn.username')}
        icon={User}
        autoComplete="username"
        inputMode="email"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        {...field}
        name="password"
        label={t('signIn.password')}
        icon={Lock}
        secret
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {result && result !== 'signed_in' && (
        <Banner
          urgent
          tone="red"
          icon={CircleAlert}
          title={t('signIn.failed')}
          message={t(`signIn.cause.${result}`)}
        />
      )}
      <Button
        label={t('signIn.title')}
        busy={formState.isSubmitting}
        onPress={submit}
        style={styles.submit}
      />
    </>
  );
}

const stylesFor = ({ colors, space }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: 480,
      alignSelf: 'center',
      justifyContent: 'center',
      gap: 18,
      padding: space.xl,
    },
    intro: { gap: 6, marginTop: space.md, marginBottom: space.xs },
    submit: { marginTop: 10 },
  });
