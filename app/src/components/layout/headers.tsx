import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { PINNED_TEXT_SCALE, useStyles, type Theme } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { SyncButton } from './SyncButton';
import { SaveWarning } from './warnings';

interface TabHeaderProps {
  title: string;
  /** A line below the title. */
  children?: ReactNode;
}

/** A tab's large title, with Sync status and Settings. */
export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  return (
    <HeaderRow>
      <View style={styles.title}>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        >
          {title}
        </Text>
        {children}
      </View>
      <SyncButton />
      <IconButton
        icon={Settings}
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderRow>
  );
}

interface BackHeaderProps {
  title: string;
  /** The button at the right: Sync status, unless another one or `null` is given. */
  action?: ReactNode;
}

export function BackHeader({ title, action }: BackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  return (
    <HeaderRow>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <Text
        variant="action"
        role="heading"
        centered
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action === undefined ? <SyncButton /> : action}</View>
    </HeaderRow>
  );
}

function HeaderRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <>
      <View style={styles.header}>{children}</View>
      <SaveWarning />
    </>
  );
}

const stylesFor = ({ space, target }: Theme) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 10 },
    title: { flex: 1 },
    action: { minWidth: target.min },
  });
