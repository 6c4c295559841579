import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { PLACES } from '@test/fakes/FakeZipResolver';

import { MoonDisc } from './MoonDisc';

/** The side that each arc bulges to. The limb runs down and the terminator up, so their sweep flags differ. */
function getArcSides() {
  const [, ...arcs] = screen.UNSAFE_getByType(Path).props.d.split('A');
  // An arc is "rx,ry rotation largeArc sweep x,y".
  const [limbSweep, terminatorSweep] = arcs.map((arc) => arc.split(' ')[3]);
  return {
    limb: limbSweep === '1' ? 'right' : 'left',
    terminator: terminatorSweep === '1' ? 'left' : 'right',
  };
}

it.each([
  ['a waxing crescent', 0.125, PLACES.annapolis, { limb: 'right', terminator: 'right' }],
  ['a waxing gibbous moon', 0.375, PLACES.annapolis, { limb: 'right', terminator: 'left' }],
  ['a waning gibbous moon', 0.625, PLACES.annapolis, { limb: 'left', terminator: 'right' }],
  ['a waning crescent', 0.875, PLACES.annapolis, { limb: 'left', terminator: 'left' }],
  ['a waxing crescent in Pago Pago', 0.125, PLACES.pagoPago, { limb: 'left', terminator: 'left' }],
])('draws %s', (_, phase, place, expectedSides) => {
  render(<MoonDisc phase={phase} lat={place.lat} size={84} />);

  expect(getArcSides()).toEqual(expectedSides);
});
