import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { advanceTime } from '@test/support/renderApp';

import { Stepper } from './Stepper';

const MAX_COUNT = 20;

function Counter() {
  const [count, setCount] = useState(0);
  return (
    <Stepper
      name="count"
      canDecrease={count > 0}
      canIncrease={count < MAX_COUNT}
      onStep={(direction) => setCount(count + direction)}
    >
      <Text testID="count">{count}</Text>
    </Stepper>
  );
}

function fireIncreaseEvent(eventName: string) {
  fireEvent(screen.getByRole('button', { name: 'Increase count' }), eventName);
}

/** In slices, so that React renders between repeats as it does on a phone. */
async function advanceTimeInSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await advanceTime(100);
}

function getCount(): number {
  return screen.getByTestId('count').props.children;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Counter />);
});

it('steps once for a tap', async () => {
  fireIncreaseEvent('press');
  await advanceTimeInSteps(10);

  expect(getCount()).toBe(1);
});

it('repeats while held', async () => {
  fireIncreaseEvent('longPress');
  await advanceTimeInSteps(10);

  expect(getCount()).toBeGreaterThan(5);
});

it('stops repeating on release', async () => {
  fireIncreaseEvent('longPress');
  await advanceTimeInSteps(5);
  fireIncreaseEvent('pressOut');
  const releasedCount = getCount();

  await advanceTimeInSteps(10);

  expect(getCount()).toBe(releasedCount);
});

it('stops repeating at the end of the range', async () => {
  fireIncreaseEvent('longPress');
  await advanceTimeInSteps(40);

  expect(getCount()).toBe(MAX_COUNT);
});
