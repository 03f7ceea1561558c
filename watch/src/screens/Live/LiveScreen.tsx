import { getSetupStep } from '../../features/live/presentation';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchState } from '../../state/watchContext';
import { LiveDial } from './LiveDial';
import { SetupPrompt } from './SetupPrompt';

export function LiveScreen({ isSelected }: { isSelected: boolean }) {
  const isScreenOn = useWatchState((state) => state.screenState === 'on');
  const setupStep = useVisibleState(getSetupStep);

  if (setupStep !== null) return <SetupPrompt step={setupStep} isSelected={isSelected} />;
  // Unmounting stops the dial's timers and leaves no old reading to be seen on waking.
  return isScreenOn ? <LiveDial /> : null;
}
