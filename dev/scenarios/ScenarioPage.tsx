import { useEffect, useState } from 'react';
import type { Simulation } from '../simulation';
import { SurfaceView } from '../simulator/SurfaceView';
import { SCENARIOS } from '.';
import { createScenarioSimulation } from './scenario';

/** Fills the window with the scenario called `name`, or lists the scenarios when there is none. */
export function ScenarioPage({ name }: { name: string }) {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  const [simulation, setSimulation] = useState<Simulation | null>(null);

  useEffect(() => {
    if (scenario) void createScenarioSimulation(scenario).then(setSimulation);
  }, [scenario]);

  if (!scenario) {
    return (
      <nav className="simulator scenario-list">
        {SCENARIOS.map((listed) => (
          <a key={listed.name} href={`?scenario=${listed.name}`}>
            {listed.name}
          </a>
        ))}
      </nav>
    );
  }
  return simulation && <SurfaceView surface={scenario.surface} simulation={simulation} />;
}
