import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '~/theme/tokens';
import { contentStyles } from './contentStyles';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

/** A screen that scrolls a column of cards. */
export function ScrollScreen({ hasTabBar, header, footer, children }: ScrollScreenProps) {
  return (
    <Screen hasTabBar={hasTabBar}>
      {header}
      <ScrollView contentContainerStyle={[contentStyles.column, styles.cards]}>
        {children}
      </ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: spacing.sm },
});
