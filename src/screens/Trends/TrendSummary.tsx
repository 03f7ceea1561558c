import { StyleSheet, View } from 'react-native';
import { KeyFigure } from '~/components/charts/KeyFigure';
import { AppText } from '~/components/primitives/AppText';
import { spacing } from '~/theme/tokens';

interface TrendSummaryProps {
  keyFigure: string;
  explanation: string;
}

export function TrendSummary({ keyFigure, explanation }: TrendSummaryProps) {
  return (
    <View accessible style={styles.summary}>
      <KeyFigure text={keyFigure} />
      <AppText variant="secondary" color="textMuted">
        {explanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, marginTop: -spacing.xs },
});
