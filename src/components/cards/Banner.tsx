import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { radii, spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

interface BannerProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  /** The buttons that answer the message. */
  children?: ReactNode;
}

export function Banner({ icon, title, body, tone = 'warning', children }: BannerProps) {
  const colors = useColors();
  const { text, container } = TONE_ROLES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <View accessible style={styles.message}>
        <Icon name={icon} size={26} color={text} />
        <View style={styles.texts}>
          {/* `body` can hold an age, which a live region would announce at every change. */}
          <AppText weight="semibold" color={text} aria-live="polite">
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="secondary" color={text}>
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card, padding: spacing.md, gap: spacing.sm },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
