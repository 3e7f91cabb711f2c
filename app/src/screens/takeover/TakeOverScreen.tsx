import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import {
  BackHeader,
  Banner,
  BlankSlate,
  Button,
  Card,
  GroupLabel,
  IconButton,
  Screen,
  SkeletonRows,
  Text,
  useContentStyle,
} from '../../components';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { useStyles, type Theme } from '../../theme';
import { takeoverDays, type TakeoverLine } from './takeover.view';
import { useTakeovers } from './useTakeovers';

export function TakeOverScreen(): ReactNode {
  const contentStyle = useContentStyle();
  const online = useAppSelector((state) => state.runtime.online);
  const { list, busyKey, takeOver } = useTakeovers();
  const days = list.data ? takeoverDays(list.data) : [];
  const trouble = !online ? 'offline' : list.isError ? 'failed' : undefined;
  const troubleIcon = online ? CloudAlert : WifiOff;

  function blank() {
    if (online && list.isLoading) return <SkeletonRows />;
    if (!trouble) {
      const message = t('takeover.emptyHint');
      return <BlankSlate icon={ArrowLeftRight} title={t('takeover.empty')} message={message} />;
    }
    return (
      <BlankSlate icon={troubleIcon} tone="amber" title={t(`takeover.${trouble}`)}>
        <Button kind="outlined" label={t('common.retry')} onPress={list.refetch} />
      </BlankSlate>
    );
  }

  const refresh = (
    <IconButton
      icon={RefreshCw}
      label={t('common.refresh')}
      disabled={list.isFetching}
      onPress={list.refetch}
    />
  );
  const hint = trouble && days.length > 0 && (
    <Banner tone="amber" icon={troubleIcon} message={t(`takeover.${trouble}`)} />
  );

  return (
    <Screen
      scrolls={false}
      header={<BackHeader title={t('takeover.title')} action={refresh} />}
      footer={hint}
    >
      <SectionList
        sections={days}
        tabIndex={0}
        stickySectionHeadersEnabled={false}
        initialNumToRender={30}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={blank()}
        renderSectionHeader={({ section }) => <GroupLabel>{formatDay(section.date)}</GroupLabel>}
        renderItem={({ item }) => (
          <TakeoverRow
            line={item}
            busy={item.key === busyKey}
            disabled={!online || (busyKey ?? item.key) !== item.key}
            onPress={() => takeOver(item)}
          />
        )}
      />
    </Screen>
  );
}

interface RowProps {
  line: TakeoverLine;
  busy: boolean;
  disabled: boolean;
  onPress: () => unknown;
}

function TakeoverRow({ line, ...button }: RowProps): ReactNode {
  const styles = useStyles(stylesFor);
  const isTour = line.target.targetType === 'tour';
  return (
    <Card style={[styles.row, line.isInTour && styles.inTour]}>
      <View style={styles.texts}>
        <Text variant={isTour ? 'heading' : 'strong'}>{line.name}</Text>
        <Text variant="secondary" color="muted">
          {line.detail}
        </Text>
      </View>
      <Button
        {...button}
        kind={isTour ? 'filled' : 'outlined'}
        large={false}
        label={t('takeover.action')}
        aria-label={t('takeover.actionFor', { name: line.name })}
        style={styles.button}
      />
    </Card>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    inTour: { marginLeft: space.lg, paddingVertical: 10 },
    texts: { flexGrow: 1, flexBasis: 110 },
    button: { paddingHorizontal: space.md },
  });
