import { formatQuantityInput, parseQuantityInput, type QuantityRange } from './quantityInput';
import { UNIT_SYSTEMS, type UnitSystem } from './units';

const SPEED: QuantityRange = { quantity: 'speed', minimum: 0, maximum: 60 };
const TEMPERATURE: QuantityRange = { quantity: 'temperature', minimum: -20, maximum: 130 };

function parseText(text: string, range = SPEED, units: UnitSystem = 'us') {
  const result = parseQuantityInput(text, range, units, null);
  return result.isValid ? result.value : result.message.replace(/\s/g, ' ');
}

it.each([
  [' 12 ', 12],
  ['12.0', 12],
  ['12.00', 12],
  ['12.', 12],
  ['12,5', 12.5],
  ['.5', 0.5],
  ['+12', 12],
  ['012', 12],
  ['-0', 0],
  ['１２', 12],
  ['12 MPH', 12],
])('reads the speed %j as %d', (text, expected) => {
  expect(parseText(text)).toBe(expected);
});

it.each(['-5', '−5', '–5', '-5°', '-5 °F', '-5f'])('reads the temperature %j as -5', (text) => {
  expect(parseText(text, TEMPERATURE)).toBe(-5);
});

it.each([
  ['', 'Enter a number from 0 to 60 mph.'],
  ['  ', 'Enter a number from 0 to 60 mph.'],
  ['-5', 'Too low. Enter a number from 0 to 60 mph.'],
  ['61', 'Too high. Enter a number from 0 to 60 mph.'],
  ['12.34', 'Use at most 1 decimal place.'],
])('names the problem with %j', (text, expected) => {
  expect(parseText(text)).toBe(expected);
});

it.each(['abc', '1 2', '1e1', '0x10', '1.2.3', '1,000', '-', 'Infinity', '12 km/h'])(
  'does not read %j as a speed',
  (text) => {
    expect(parseText(text)).toBe('Use digits only, from 0 to 60 mph.');
  },
);

it('gives the range in the units of the user', () => {
  expect(parseText('55', TEMPERATURE, 'metric')).toBe('Too high. Enter a number from -28.9 to 54.4°C.');
});

it.each([
  ['96.6', SPEED, 'metric', 60],
  ['52.1', SPEED, 'knots', 60],
  ['-28.9', TEMPERATURE, 'metric', -20],
  ['54.4', TEMPERATURE, 'metric', 130],
] as const)('accepts the displayed bound %s as the bound itself', (text, range, units, expected) => {
  expect(parseText(text, range, units)).toBe(expected);
});

it('keeps the stored value when the text reads the same', () => {
  expect(parseQuantityInput('12.4', SPEED, 'us', 12.427)).toEqual({ isValid: true, value: 12.427 });
});

it.each(UNIT_SYSTEMS)('reads every tenth from 0 to 50 back as entered, in %s units', (units) => {
  const texts = Array.from({ length: 501 }, (_, index) => String(index / 10));

  for (const range of [SPEED, TEMPERATURE])
    expect(
      texts.map((text) => formatQuantityInput(Number(parseText(text, range, units)), range.quantity, units)),
    ).toEqual(texts);
});
