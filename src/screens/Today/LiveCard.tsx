import { StyleSheet, View } from 'react-native';
import { Card } from '~/components/cards/Card';
import { Divider } from '~/components/lists/Divider';
import { spacing } from '~/theme/tokens';
import { LiveReading } from './LiveReading';
import { MonitoringSwitch } from './MonitoringSwitch';

export function LiveCard() {
  return (
    <Card style={styles.card}>
      <LiveReading />
      <View style={styles.footer}>
        <Divider />
        <MonitoringSwitch />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xxs },
  footer: { gap: spacing.xxs },
});
