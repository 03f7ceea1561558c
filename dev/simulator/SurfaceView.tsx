import { useColorScheme } from 'react-native';
import { UiProvider } from '~/components/primitives/UiProvider';
import { PhoneApp } from '~/PhoneApp';
import { darkColors, lightColors } from '~/theme/colors';
import { WatchApp } from '~watch/WatchApp';
import { ComplicationPreview } from '../previews/ComplicationPreview';
import { TilePreview } from '../previews/TilePreview';
import { WidgetPreview } from '../previews/WidgetPreview';
import type { ScenarioSurface } from '../scenarios/scenario';
import type { Simulation } from '../simulation';

interface SurfaceViewProps {
  surface: ScenarioSurface;
  simulation: Simulation;
}

/** Fills its parent with one surface of the simulated devices. */
export function SurfaceView({ surface, simulation: { watch, phone } }: SurfaceViewProps) {
  const widgetColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <div className={`surface surface-${surface}`} data-testid={surface}>
      {surface === 'phone' && <PhoneApp runtime={phone.runtime} linkSource={phone.linkSource} />}
      {surface === 'watch' && <WatchApp runtime={watch.runtime} />}
      {surface === 'tile' && <TilePreview watch={watch} />}
      {surface === 'complication' && <ComplicationPreview watch={watch} />}
      {surface === 'widget' && (
        <UiProvider colors={widgetColors} localizer={phone.runtime.localizer}>
          <WidgetPreview phone={phone} />
        </UiProvider>
      )}
    </div>
  );
}
