import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useColors } from '~/hooks/useColors';

const EDGES_ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

export interface ScreenProps {
  /** The tab bar covers the bottom inset of the screens that have one. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** The background and safe area of a screen. */
export function Screen({ hasTabBar = false, children }: ScreenProps) {
  const colors = useColors();
  return (
    <SafeAreaView
      edges={hasTabBar ? EDGES_ABOVE_TAB_BAR : undefined}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
