import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { DEFAULT_LIMITS } from '@/domain/limits';
import * as rateHourModule from '@/domain/rateHour';
import { getCursorValue, HOUR_WIDTH, openDay } from '@test/support/openDay';
import { advanceTime, pressControl } from '@test/support/renderApp';

/** Moves a touch through `hourPositions`, where 14.5 is the middle of the 2 PM hour. */
async function fireGesture(testID: string, hourPositions: number[]) {
  const events = hourPositions.map((position) => ({ x: position * HOUR_WIDTH }));
  // The first event is the touch down, before the gesture activates.
  act(() => fireGestureHandler(getByGestureTestId(testID), [events[0], ...events]));
  await advanceTime();
}

function fireAccessibilityAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('the cursor', () => {
  it.each([
    ['Today', '9 AM'],
    ['Saturday', '12 PM'],
  ])('starts %s at %s', async (dayName, expectedTime) => {
    await openDay(dayName);

    expect(getCursorValue('Hourly ratings')).toBe(`${expectedTime}: Ideal. Within your limits`);
  });

  it.each(['hour-bar-drag', 'wind-chart-drag', 'temperature-chart-drag'])(
    'moves on the bar and both charts with %s',
    async (testID) => {
      await openDay('Today', { scenario: 'sample' });

      await fireGesture(testID, [10.5, 14.5]);

      expect(getCursorValue('Hourly ratings')).toBe('2 PM: Caution. Wind and gusts');
      expect(getCursorValue(/^Wind chart/)).toBe('2 PM: Wind 13, Gusts 20');
      expect(getCursorValue(/^Temperature chart/)).toBe('2 PM: Air 80°, Feels like 81°');
    },
  );

  it.each([
    [-5, /^12 AM: /],
    [40, /^11 PM: /],
  ])('stays within the day when dragged to hour %i', async (hourPosition, expectedPattern) => {
    await openDay('Saturday');

    await fireGesture('wind-chart-drag', [hourPosition]);

    expect(getCursorValue('Hourly ratings')).toMatch(expectedPattern);
  });

  it('moves to a tapped hour', async () => {
    await openDay('Today');

    await fireGesture('hour-bar-tap', [17.5]);

    expect(getCursorValue('Hourly ratings')).toMatch(/^5 PM: /);
  });

  it('plays one haptic for each hour that it enters', async () => {
    const { services } = await openDay('Today');
    services.device.selectionHapticCount = 0;

    await fireGesture('wind-chart-drag', [9.5, 10.1, 10.5, 10.9, 11.2]);

    expect(services.device.selectionHapticCount).toBe(2);
  });

  it.each([
    ['increment', /^10 AM: /],
    ['decrement', /^8 AM: /],
  ])("moves an hour on a screen reader's %s", async (actionName, expectedPattern) => {
    await openDay('Today');

    fireAccessibilityAction(/^Temperature chart/, actionName);

    expect(getCursorValue('Hourly ratings')).toMatch(expectedPattern);
  });

  it('names the zone of a repeated hour', async () => {
    await openDay('Sunday', { now: '2027-11-06T13:41:00Z' });

    await fireGesture('hour-bar-drag', [2.5]);

    expect(getCursorValue('Hourly ratings')).toMatch(/^1 AM EST: /);
  });

  it('sets the hour that Details opens', async () => {
    await openDay('Today');
    await fireGesture('hour-bar-drag', [16.5]);

    await pressControl(/^Details for 4\sPM$/);

    expect(screen.getByRole('heading', { name: /^4\sPM, Friday$/ })).toBeOnTheScreen();
  });
});

it('leaves a vertical swipe to the scroll view', async () => {
  await openDay('Today');

  expect(getByGestureTestId('wind-chart-drag').config).toMatchObject({
    failOffsetYStart: -8,
    failOffsetYEnd: 8,
  });
});

// An element gets a new props object each time that its parent renders.
describe('the work done', () => {
  const listPathProps = () =>
    screen
      .getAllByRole('adjustable', { name: /chart/ })
      .flatMap((chart) => chart.findAllByType(Path))
      .map((path) => path.props);
  const listRowProps = () => screen.getAllByRole('button', { name: /^\d+\s[AP]M: / }).map((row) => row.props);
  const countNewObjects = (before: object[], after: object[]) =>
    after.filter((props) => !before.includes(props)).length;

  async function measureWork(runAction: (store) => Promise<void>) {
    const { store } = await openDay('Saturday', { scenario: 'sample' });
    const rateHour = jest.spyOn(rateHourModule, 'rateHour');
    const [pathProps, rowProps] = [listPathProps(), listRowProps()];
    rateHour.mockClear();
    await runAction(store);
    return {
      ratedHourCount: rateHour.mock.calls.length,
      redrawnPathCount: countNewObjects(pathProps, listPathProps()),
      renderedRowCount: countNewObjects(rowProps, listRowProps()),
    };
  }

  it('by a drag is no rating, no chart path and no hour row', async () => {
    const work = await measureWork(() => fireGesture('wind-chart-drag', [3.5, 9.5, 20.5]));

    expect(getCursorValue('Hourly ratings')).toMatch(/^8 PM: /);
    expect(work).toEqual({ ratedHourCount: 0, redrawnPathCount: 0, renderedRowCount: 0 });
  });

  it('by a change of limits is all three', async () => {
    const work = await measureWork((store) =>
      act(() => store.actions.setLimits({ ...DEFAULT_LIMITS, windCaution: 6 })),
    );

    expect(work.ratedHourCount).toBeGreaterThan(0);
    expect(work.redrawnPathCount).toBeGreaterThan(0);
    expect(work.renderedRowCount).toBe(24);
  });
});
