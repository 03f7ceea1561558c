import { StyleSheet, View } from 'react-native';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

interface CardTitleProps {
  icon: IconName;
  title: string;
  tone?: Tone;
}

export function CardTitle({ icon, title, tone = 'accent' }: CardTitleProps) {
  const color = TONE_ROLES[tone].text;
  return (
    <View style={styles.row}>
      <Icon name={icon} size={17} color={color} />
      <AppText
        variant="secondary"
        weight="semibold"
        color={color}
        role="heading"
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
