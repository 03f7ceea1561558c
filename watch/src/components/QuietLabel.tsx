import { StyleSheet, View } from 'react-native';
import { Icon } from '~/components/primitives/Icon';
import { STATUS_STYLES } from '~/features/monitor/presentation';
import type { ColorRole } from '~/theme/colors';
import { spacing } from '~/theme/tokens';
import { useScreenScale } from '../hooks/useDiameter';
import { WatchText } from './WatchText';

const ICON_SIZE_DP = 13;

export function QuietLabel({ text, color = 'info' }: { text: string; color?: ColorRole }) {
  const scale = useScreenScale();
  return (
    <View style={styles.row}>
      <Icon name={STATUS_STYLES.quiet.icon} size={ICON_SIZE_DP * scale} color={color} />
      <WatchText variant="detail" weight="semibold" color={color} style={styles.text}>
        {text}
      </WatchText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  text: { flexShrink: 1 },
});
