import { renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { UiProvider } from '~/components/primitives/UiProvider';
import { PhoneRuntimeContext } from '~/state/phoneContext';
import { lightColors } from '~/theme/colors';
import type { SimulatedPhone } from '../../dev/simulatedPhone';

/** Renders one section of a phone screen on the real runtime, without the navigators. */
export async function renderSection({ runtime }: SimulatedPhone, section: ReactNode) {
  await renderAsync(
    <PhoneRuntimeContext value={runtime}>
      <UiProvider colors={lightColors} localizer={runtime.localizer}>
        {section}
      </UiProvider>
    </PhoneRuntimeContext>,
  );
}
