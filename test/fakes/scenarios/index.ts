import { ALERT_SCENARIOS } from './alertScenarios';
import { FAILURE_SCENARIOS } from './failureScenarios';
import { LOCATION_SCENARIOS } from './locationScenarios';
import { PADDLER_SCENARIOS } from './paddlerScenarios';
import type { Scenario } from './scenario';
import { WEATHER_SCENARIOS } from './weatherScenarios';

export const SCENARIO_GROUPS: Record<string, Scenario[]> = {
  Weather: WEATHER_SCENARIOS,
  'Alerts and paddling mode': ALERT_SCENARIOS,
  'Launches and the water': PADDLER_SCENARIOS,
  Location: LOCATION_SCENARIOS,
  Failures: FAILURE_SCENARIOS,
};

export function listScenarios() {
  return Object.values(SCENARIO_GROUPS).flat();
}

export function getScenario(name: string) {
  const scenario = listScenarios().find((candidate) => candidate.name === name);
  if (!scenario) throw new Error(`No scenario is named "${name}"`);
  return scenario;
}
