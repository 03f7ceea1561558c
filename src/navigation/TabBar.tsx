import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { StorageProblemBar } from '~/components/banners/StorageProblemBar';
import { useColors } from '~/hooks/useColors';
import { MAX_CONTENT_WIDTH_DP } from '~/theme/tokens';
import { TabButton } from './TabButton';

const TABS = [
  { name: 'Today', icon: 'pulse-outline' },
  { name: 'Log', icon: 'list-outline' },
  { name: 'Trends', icon: 'stats-chart-outline' },
  { name: 'Settings', icon: 'options-outline' },
] as const;

/** Replaces the navigator's own bar, whose fixed height clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <StorageProblemBar />
      <View role="tablist" collapsable={false} style={styles.tabs}>
        {TABS.map(({ name, icon }) => (
          <TabButton
            key={name}
            name={name}
            icon={icon}
            isSelected={name === state.routeNames[state.index]}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
  },
});
