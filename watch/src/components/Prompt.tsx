import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '~/components/primitives/Icon';
import type { ColorRole } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { spacing } from '~/theme/tokens';
import { useDiameter, useScreenScale } from '../hooks/useDiameter';
import { WatchText } from './WatchText';

const ICON_SIZE_DP = 22;

interface PromptProps {
  icon: IconName;
  iconColor?: ColorRole;
  title?: string;
  message: string;
  /** The buttons under the message. */
  children?: ReactNode;
}

/** A message that fills the screen. */
export function Prompt({ icon, iconColor = 'accent', title, message, children }: PromptProps) {
  const minHeight = useDiameter();
  const scale = useScreenScale();
  return (
    <View style={[styles.prompt, { minHeight }]}>
      <Icon name={icon} size={ICON_SIZE_DP * scale} color={iconColor} />
      <View accessible aria-live="polite" style={styles.texts}>
        {title !== undefined && (
          <WatchText variant="label" role="heading">
            {title}
          </WatchText>
        )}
        <WatchText>{message}</WatchText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: '9%',
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  texts: { gap: spacing.xxs, paddingVertical: spacing.xxs },
});
