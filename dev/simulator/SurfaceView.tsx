import { PhoneApp } from '~/PhoneApp';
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
  return (
    <div className={`surface surface-${surface}`} data-testid={surface}>
      {surface === 'phone' && <PhoneApp runtime={phone.runtime} linkSource={phone.linkSource} />}
      {surface === 'watch' && <WatchApp runtime={watch.runtime} />}
      {surface === 'tile' && <TilePreview watch={watch} />}
      {surface === 'complication' && <ComplicationPreview watch={watch} />}
      {surface === 'widget' && <WidgetPreview phone={phone} />}
    </div>
  );
}
