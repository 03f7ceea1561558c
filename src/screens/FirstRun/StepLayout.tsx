import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StorageProblemBar } from '~/components/banners/StorageProblemBar';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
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
  /** The button that ends the step. It follows the content, so that it never hides any of it. */
  action: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, logo, title, body, action, children }: StepLayoutProps) {
  return (
    <ScrollScreen header={<StepProgress step={step} />} footer={<StorageProblemBar />}>
      <View>
        {logo && <View style={styles.logo}>{logo}</View>}
        <ScreenHeader title={title} />
        <AppText color="textMuted" style={styles.body}>
          {body}
        </AppText>
      </View>
      {children}
      <View style={styles.action}>{action}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  logo: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxs },
  body: { padding: spacing.xxs, paddingBottom: spacing.sm },
  action: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xxs },
});
