import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { SCENARIOS } from '../../dev/scenarios';
import { createScenarioSimulation } from '../../dev/scenarios/scenario';
import { pressControl } from '../support/phoneActions';
import { renderPhone } from '../support/renderPhone';

/** A chart that responds to touch has the role `img`. */
const CONTROL_ROLE = /^(button|checkbox|img|radio|switch|tab|adjustable)$/;

const SCENARIO_NAMES = [
  'app-unreadable-data',
  'first-run-disclaimer',
  'first-run-watch-app-missing',
  'first-run-permissions-denied',
  'first-run-limit',
  'today-hysteresis',
  'today-permission-missing',
  'today-quiet-sheet-on',
  'settings-steps-missing',
  'settings-options-on',
  'settings-privacy',
  'service-health-refused',
  'service-tips-unavailable',
  'log-empty',
  'log-calendar',
  'log-calendar-months',
  'log-export-progress',
  'log-export-failed',
  'log-delete-failed',
  'annotations-tags-offered',
  'annotations-note',
  'trends-one-episode',
  'summary-empty',
];

async function renderScenario(name: string): Promise<void> {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) throw new Error(`name (${name}) matches no scenario`);
  const { phone } = await createScenarioSimulation(scenario);
  await renderPhone(phone);
  for (const controlName of scenario.presses ?? []) await pressControl(CONTROL_ROLE, controlName);
}

/** Matches a native view that handles touches and has not opted out of accessibility. */
function isControl(element: ReactTestInstance): boolean {
  const { onStartShouldSetResponder, accessible } = element.props;
  return (
    ['View', 'Text', 'RNCSlider'].includes(String(element.type)) &&
    onStartShouldSetResponder !== undefined &&
    accessible !== false &&
    !isHiddenFromAccessibility(element)
  );
}

function listMissingProps({ props }: ReactTestInstance): string[] {
  const { accessibilityState, accessibilityValue } = props;
  const name = props['aria-label'] ?? props.accessibilityLabel;
  const role = props.role ?? props.accessibilityRole;
  if (!CONTROL_ROLE.test(role)) return [`role of "${name}"`];
  if (!name) return [`name of the ${role}`];
  if (role === 'button' || role === 'img') return [];
  const value =
    accessibilityState?.checked ?? accessibilityState?.selected ?? accessibilityValue?.text;
  return value === undefined ? [`value of "${name}"`] : [];
}

it.each(SCENARIO_NAMES)('gives every control in %s a role, a name and a value', async (name) => {
  await renderScenario(name);

  const controls = screen.root.findAll(isControl);

  expect(controls).not.toHaveLength(0);
  expect(controls.flatMap(listMissingProps)).toEqual([]);
});
