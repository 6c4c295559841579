import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { AVOID_WIND, listDeliveredTitles, setWeather } from '../support/paddling';
import { advanceTime, listStripLabels, pressControl, pullToRefresh, renderApp } from '../support/renderApp';

it('acceptance check 9: a session with a 1 h timeout ends after 1 h with an "ended" notification', async () => {
  const { services } = await renderApp();
  await pressControl('Start paddling');
  await pressControl('Decrease time on the water');
  await pressControl('Decrease time on the water');
  await pressControl('Start');

  await advanceTime(59 * MINUTE_MS);
  expect(screen.getByText('1 min left')).toBeOnTheScreen();
  await advanceTime(MINUTE_MS);

  expect(screen.queryByText('Paddling mode on')).not.toBeOnTheScreen();
  expect(screen.getByText('Paddling mode ended')).toBeOnTheScreen();
  expect(listDeliveredTitles(services)).toEqual(['30 min left', 'Paddling mode ended']);
});

it('acceptance check 10: a refresh that makes the next hour Avoid notifies once, and an unchanged one does not', async () => {
  const { services } = await renderApp();
  await pressControl('Start paddling');
  await pressControl('Start');
  setWeather(services, { 10: AVOID_WIND });

  await pullToRefresh();
  expect(listStripLabels()[1]).toMatch(/^10 AM: Avoid/);
  expect(listDeliveredTitles(services)).toEqual(['Avoid from 10 AM']);

  await pullToRefresh();
  expect(listDeliveredTitles(services)).toHaveLength(1);
});
