import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StorageBanner } from '~/components/banners/StorageBanner';
import { contentStyles } from '~/components/layout/contentStyles';
import { ScrollScreen } from '~/components/layout/ScrollScreen';
import { AppText } from '~/components/primitives/AppText';
import type { FirstRunStep } from '~/navigation/routes';
import { spacing } from '~/theme/tokens';
import { StepProgress } from './StepProgress';

interface StepLayoutProps {
  step: FirstRunStep;
  /** Shown above the title. */
  logo?: ReactNode;
  title: string;
  body: string;
  /** The button that ends the step. It stays in view. */
  action: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, logo, title, body, action, children }: StepLayoutProps) {
  const footer = (
    <>
      <StorageBanner />
      <View style={[contentStyles.column, styles.action]}>{action}</View>
    </>
  );
  return (
    <ScrollScreen header={<StepProgress step={step} />} footer={footer}>
      <View style={styles.introduction}>
        {logo && <View style={styles.logo}>{logo}</View>}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{body}</AppText>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.xxs },
  logo: { paddingBottom: spacing.sm },
  action: { paddingTop: spacing.sm },
});
