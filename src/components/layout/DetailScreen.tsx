import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from '../controls/BackButton';
import { contentStyles } from './contentStyles';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface DetailScreenProps {
  title: string;
  subtitle?: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen that is pushed over the tabs, with a button that leads back. */
export function DetailScreen({ title, subtitle, footer, children }: DetailScreenProps) {
  const header = (
    <View style={[contentStyles.column, contentStyles.topBar]}>
      <BackButton />
    </View>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <ScreenHeader title={title} subtitle={subtitle} />
      {children}
    </ScrollScreen>
  );
}
