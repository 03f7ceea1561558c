import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '~/theme/tokens';
import { contentStyles } from './contentStyles';
import { Screen, type ScreenProps } from './Screen';

/** A screen that scrolls a column of cards. */
export function ScrollScreen({ hasTabBar, children }: ScreenProps) {
  return (
    <Screen hasTabBar={hasTabBar}>
      <ScrollView contentContainerStyle={[contentStyles.column, styles.cards]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
