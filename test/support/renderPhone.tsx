import { fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { Profiler, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { TabParams } from '~/navigation/routes';
import { PhoneApp } from '~/PhoneApp';
import type { LinkSource } from '~/services/links/linkSource';
import { createFakeLinkSource } from '../../dev/link-source-fake';
import type { SimulatedPhone } from '../../dev/simulatedPhone';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

export interface PhoneRenderOptions {
  tab?: keyof TabParams;
  linkSource?: LinkSource;
  /** Rendered beside the phone. Testing Library fires events only in the latest rendered tree. */
  sibling?: ReactNode;
  onRender?: () => void;
}

/** Renders the phone app, waits for its fonts and initial link, and returns queries within it. */
export async function renderPhone(
  { runtime }: SimulatedPhone,
  {
    tab,
    linkSource = createFakeLinkSource(),
    sibling,
    onRender = () => undefined,
  }: PhoneRenderOptions = {},
) {
  await renderAsync(
    <>
      <SafeAreaProvider testID="phone" initialMetrics={PHONE_METRICS}>
        <Profiler id="phone" onRender={onRender}>
          <PhoneApp runtime={runtime} linkSource={linkSource} />
        </Profiler>
      </SafeAreaProvider>
      {sibling}
    </>,
  );

  const phoneScreen = within(screen.getByTestId('phone'));
  if (tab) await fireEventAsync.press(phoneScreen.getByRole('tab', { name: tab }));
  return phoneScreen;
}
