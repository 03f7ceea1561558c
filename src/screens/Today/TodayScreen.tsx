import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '~/components/banners/ConnectionBanner';
import { WatchPermissionBanner } from '~/components/banners/WatchPermissionBanner';
import { ScrollScreen } from '~/components/layout/ScrollScreen';
import type { TabScreenProps } from '~/navigation/routes';
import { spacing } from '~/theme/tokens';
import { BudgetCard } from './BudgetCard';
import { HeartRateCard } from './HeartRateCard';
import { LatestEventsCard } from './LatestEventsCard';
import { LiveCard } from './LiveCard';
import { QuietControl } from './QuietControl';
import { ReducedLimitControl } from './ReducedLimitControl';
import { StartBlockedBanner } from './StartBlockedBanner';
import { TodayHeader } from './TodayHeader';

/** Each card selects its own state, so a new reading renders only the cards that it changes. */
export function TodayScreen({ navigation }: TabScreenProps<'Today'>) {
  return (
    <ScrollScreen hasTabBar>
      <TodayHeader />
      <ConnectionBanner />
      <WatchPermissionBanner />
      <StartBlockedBanner />
      <LiveCard />
      <View style={styles.quickControls}>
        <QuietControl onPress={() => navigation.navigate('QuietTime')} />
        <ReducedLimitControl />
      </View>
      <BudgetCard />
      <HeartRateCard />
      <LatestEventsCard onOpenLog={() => navigation.navigate('Log', { date: undefined })} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  quickControls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
