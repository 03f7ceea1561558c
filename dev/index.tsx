import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ScenarioPage } from './scenarios/ScenarioPage';
import { Simulator } from './simulator/Simulator';
import './simulator/simulator.css';

const scenarioName = new URLSearchParams(location.search).get('scenario');

registerRootComponent(() =>
  scenarioName === null ? <Simulator /> : <ScenarioPage name={scenarioName} />,
);
