import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../cards/EmptyState';

/** The result that replaces the options of a sheet. Screen readers announce each change. */
export function OutcomeMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    // Android drops a collapsable view that has no style, and its live region with it.
    <View aria-live="polite" collapsable={false}>
      <EmptyState tone="accent" {...props} />
    </View>
  );
}
