import { useNavigation } from '@react-navigation/native';
import { MINUTE, type Day } from '@social-care-shift/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import {
  BackHeader,
  Banner,
  BlankSlate,
  Button,
  GroupLabel,
  IconButton,
  Screen,
  SkeletonRows,
  useContentStyle,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { useShownDay } from '../today/useShownDay';
import { takeoverDays } from './takeover.view';
import { TakeoverRow } from './TakeoverRow';
import { useTakeovers } from './useTakeovers';

export function TakeOverScreen(): ReactNode {
  const contentStyle = useContentStyle();
  const online = useAppSelector((state) => state.runtime.online);
  const { list, attempt, takeOver } = useTakeovers();
  const busyKey = attempt?.stage === 'accepted' ? undefined : attempt?.offer.key;
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({});
  const days = list.data ? takeoverDays(list.data, unfolded) : [];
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

  function footer() {
    if (attempt?.stage === 'accepted') return <ShowDayButton date={attempt.offer.date} />;
    const hint = attempt?.stage === 'unanswered' ? attempt.stage : days.length > 0 && trouble;
    return hint && <Banner tone="amber" icon={troubleIcon} message={t(`takeover.${hint}`)} />;
  }

  return (
    <Screen
      scrolls={false}
      header={<BackHeader title={t('takeover.title')} action={refresh} />}
      footer={footer()}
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
            online={online}
            busyKey={busyKey}
            onTakeOver={takeOver}
            onFold={() => setUnfolded({ ...unfolded, [item.key]: !item.isUnfolded })}
          />
        )}
      />
    </Screen>
  );
}

function ShowDayButton({ date }: { date: Day }): ReactNode {
  const navigation = useNavigation();
  const { pick } = useShownDay(useNow(MINUTE));
  function show() {
    pick(date);
    navigation.goBack();
  }
  return <Button label={t('takeover.show', { day: formatDay(date) })} onPress={show} />;
}
