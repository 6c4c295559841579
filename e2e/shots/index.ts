import { ALERT_SHOTS } from './alertShots';
import { FIRST_LAUNCH_SHOTS } from './firstLaunchShots';
import { LAUNCH_SHOTS } from './launchShots';
import { NOW_SHOTS } from './nowShots';
import { PLANNING_SHOTS } from './planningShots';
import { SETTINGS_SHOTS } from './settingsShots';

export const SHOTS = [
  ...FIRST_LAUNCH_SHOTS,
  ...NOW_SHOTS,
  ...ALERT_SHOTS,
  ...PLANNING_SHOTS,
  ...SETTINGS_SHOTS,
  ...LAUNCH_SHOTS,
];
