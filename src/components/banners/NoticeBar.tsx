import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '~/hooks/useColors';
import type { IconName } from '~/theme/icons';
import { spacing } from '~/theme/tokens';
import { contentStyles } from '../layout/contentStyles';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

/** The bar does not scroll, so its text size is capped to leave room for the screen above it. */
const TEXT_PROPS = { color: 'warningText', maxFontSizeMultiplier: 1.3 } as const;

interface NoticeBarProps {
  icon: IconName;
  title: string;
  body?: string;
  trailing?: ReactNode;
}

/** A warning that is fixed under a screen's content. */
export function NoticeBar({ icon, title, body, trailing }: NoticeBarProps) {
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors.warningContainer }}>
      <View style={[contentStyles.column, styles.row]}>
        <Icon name={icon} color="warningText" />
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText variant="secondary" weight="semibold" {...TEXT_PROPS}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="caption" {...TEXT_PROPS}>
              {body}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs, paddingBottom: 0 },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
});
