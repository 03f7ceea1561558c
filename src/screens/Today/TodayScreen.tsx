import { ConnectionBanner } from '~/components/banners/ConnectionBanner';
import { WatchPermissionBanner } from '~/components/banners/WatchPermissionBanner';
import { ScrollScreen } from '~/components/layout/ScrollScreen';
import type { TabScreenProps } from '~/navigation/routes';
import { BudgetCard } from './BudgetCard';
import { HeartRateCard } from './HeartRateCard';
import { LatestEventsCard } from './LatestEventsCard';
import { LiveCard } from './LiveCard';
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
      <BudgetCard />
      <HeartRateCard />
      <LatestEventsCard onOpenLog={() => navigation.navigate('Log', { date: undefined })} />
    </ScrollScreen>
  );
}
