import { useState } from 'react';
import { getNextPermission, getSetupStep, listSetupPermissions } from '../../features/live/setup';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime, useWatchState } from '../../state/watchContext';
import { LiveDial } from './LiveDial';
import { PermissionPrompt } from './PermissionPrompt';
import { SetupPrompt } from './SetupPrompt';

export function LiveScreen({ isSelected }: { isSelected: boolean }) {
  const { store } = useWatchRuntime();
  const isScreenOn = useWatchState((state) => state.screenState === 'on');
  const setupStep = useVisibleState(getSetupStep);
  const [unansweredNames, setUnansweredNames] = useState(() =>
    listSetupPermissions(store.getState()),
  );
  const permissionName = useVisibleState((state) => getNextPermission(state, unansweredNames));

  if (setupStep !== null) return <SetupPrompt step={setupStep} isSelected={isSelected} />;
  if (permissionName !== null) {
    return (
      <PermissionPrompt
        name={permissionName}
        onAnswer={() =>
          setUnansweredNames((names) => names.filter((name) => name !== permissionName))
        }
      />
    );
  }
  // Unmounting stops the dial's timers and leaves no old reading to be seen on waking.
  return isScreenOn ? <LiveDial /> : null;
}
