import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/theme';

import { advanceTime, openTab, pressControl, renderApp, RETRY_WAIT_MS } from '../support/renderApp';

const LAUNCH_NAME = /Change launch$/;
const LAUNCH_MENU = 'Edit or remove Jug Bay';

const SCREENS = [
  { name: 'the disclaimer', scenario: 'first-launch' },
  { name: 'ZIP entry', scenario: 'location-denied', buttons: ['Continue'] },
  { name: 'Now', scenario: 'alerts' },
  { name: 'Now with no forecast', scenario: 'no-cache' },
  { name: 'Now during a session', scenario: 'notifications-denied' },
  {
    name: 'the paddling sheet and its confirmation',
    scenario: 'avoid',
    buttons: ['Start paddling', 'Start'],
  },
  { name: 'Hour Detail', scenario: 'sample', buttons: [/^Now: /] },
  { name: 'Alerts', scenario: 'five-alerts', buttons: [/^1 Extreme/] },
  { name: 'Outlook', scenario: 'sample', tab: 'Outlook' },
  { name: 'Day view', scenario: 'sample', tab: 'Outlook', buttons: [/^Saturday/] },
  { name: 'Bite', scenario: 'sample', tab: 'Bite' },
  { name: 'Settings', scenario: 'sample', tab: 'Settings', buttons: ['Send Feedback'] },
  { name: 'the limits editor', scenario: 'sample', tab: 'Settings', buttons: [/^Your limits/] },
  { name: 'About', scenario: 'sample', tab: 'Settings', buttons: [/^About/] },
  { name: 'Launches and its menu', scenario: 'launches', buttons: [LAUNCH_NAME, LAUNCH_MENU] },
  { name: 'Add a launch', scenario: 'sample', buttons: [LAUNCH_NAME, 'Add a launch'] },
  { name: 'the launch editor', scenario: 'offshore-wind', buttons: [/^Water temperature/] },
];

// Pressable gives its host view `onClick`.
function listControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      type === 'TextInput' || (typeof type === 'string' && (props.onClick || props.onAccessibilityAction)),
  );
}

function listDefects({ type, props }) {
  const label = props.accessibilityLabel ?? props['aria-label'];
  const role = props.role ?? props.accessibilityRole;
  const state = props.accessibilityState ?? {};
  const { minHeight = 0, height = 0 } = StyleSheet.flatten(props.style) ?? {};
  const defects = [
    !label && 'no label',
    !role && type !== 'TextInput' && 'no role',
    ['switch', 'radio'].includes(role) && state.checked === undefined && 'no checked state',
    role === 'tab' && state.selected === undefined && 'no selected state',
    props.onClick && Math.max(minHeight, height) < SIZES.touchTarget && 'under 48 pt',
  ];
  return defects.filter(Boolean).map((defect) => `${role} "${label}": ${defect}`);
}

it.each(SCREENS)(
  'gives every control on $name a role, label, state and 48 pt height',
  async ({ scenario, tab, buttons = [] }) => {
    await renderApp({ scenario });
    await advanceTime(RETRY_WAIT_MS);
    if (tab) await openTab(tab);
    for (const name of buttons) await pressControl(name);

    const controls = listControls();

    expect(controls).not.toHaveLength(0);
    expect(controls.flatMap(listDefects)).toEqual([]);
  },
);

it('gives every control on the warning bar a role, label, state and 48 pt height', async () => {
  await renderApp({ scenario: 'worsening' });
  await advanceTime(RETRY_WAIT_MS);

  await pressControl('Refresh');

  expect(screen.getByRole('button', { name: /^Dismiss Avoid/ })).toBeOnTheScreen();
  expect(listControls().flatMap(listDefects)).toEqual([]);
});
